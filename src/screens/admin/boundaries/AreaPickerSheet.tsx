import { useMemo, type ReactNode } from 'react';
import AppButton from '../../../components/AppButton';
import ButtonRow from '../../../components/ButtonRow';
import MultiPickerSheet from '../../../components/dialogs/MultiPickerSheet';
import { useLocale } from '../../../i18n/useLocale';
import { formatAreaName } from './formatAreaName';
import type { AreaSelection } from './useBoundaryFile';

interface AreaPickerSheetProps {
  selection: AreaSelection;
  onChange(selection: AreaSelection): void;
  onConfirm(selection: AreaSelection): void;
  onClose(): void;
}

export default function AreaPickerSheet({
  selection,
  onChange,
  onConfirm,
  onClose,
}: AreaPickerSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { areas, selectedAreas } = selection;
  const options = useMemo(
    () =>
      areas.map(area => ({
        value: area.index,
        label: formatAreaName(area, language, t),
      })),
    [areas, language, t],
  );
  const areAllSelected = selectedAreas.length === areas.length;

  function selectIndexes(indexes: number[]): void {
    const indexSet = new Set(indexes);
    onChange({
      ...selection,
      selectedAreas: areas.filter(({ index }) => indexSet.has(index)),
    });
  }

  return (
    <MultiPickerSheet
      title={t('boundaries.areas')}
      description={t('boundaries.selectedOf', {
        selectedCount: selectedAreas.length,
        areaCount: areas.length,
      })}
      options={options}
      values={selectedAreas.map(({ index }) => index)}
      onChange={selectIndexes}
      onClose={onClose}
      footer={
        <ButtonRow>
          <AppButton
            variant="secondary"
            label={t(areAllSelected ? 'common.clear' : 'boundaries.selectAll')}
            onPress={() =>
              onChange({
                ...selection,
                selectedAreas: areAllSelected ? [] : areas,
              })
            }
          />
          <AppButton
            label={t('common.done')}
            isDisabled={selectedAreas.length === 0}
            onPress={() => onConfirm(selection)}
          />
        </ButtonRow>
      }
    />
  );
}
