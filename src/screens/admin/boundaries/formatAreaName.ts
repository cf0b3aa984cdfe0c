import type { TFunction } from 'i18next';
import type { NamedArea } from '../../../../domain/geography/namedAreas';
import { getLocalisedName, type Language } from '../../../../domain/language';

export function formatAreaName(
  area: NamedArea,
  language: Language,
  t: TFunction,
): string {
  return (
    getLocalisedName(area, language) ||
    area.nameAr ||
    area.nameEn ||
    t('boundaries.unnamedArea', { number: area.index + 1 })
  );
}
