import {
  getLocalisedName,
  type BilingualName,
  type Language,
} from '../../domain/language';
import type { ChoiceOption } from './ChoiceChips';

export function getNameOptions(
  entities: (BilingualName & { id: string })[],
  language: Language,
): ChoiceOption<string>[] {
  return entities.map(entity => ({
    value: entity.id,
    label: getLocalisedName(entity, language),
  }));
}
