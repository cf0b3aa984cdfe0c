import { useState, type ReactNode } from 'react';
import { includesSearchText } from '../../../domain/text/searchText';
import { useLocale } from '../../i18n/useLocale';
import AppText from '../AppText';
import type { SingleChoiceProps } from '../ChoiceChips';
import Column from '../Column';
import SearchField from '../form/SearchField';
import ListRow from '../ListRow';
import BottomSheet from './BottomSheet';

export const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface PickerSheetProps<Value> extends SingleChoiceProps<Value> {
  title: string;
  /** A search finds the other options. */
  maxVisibleCount?: number;
  onClose(): void;
}

export default function PickerSheet<Value>({
  title,
  options,
  maxVisibleCount = options.length,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    includesSearchText(`${label} ${description}`, searchText),
  );

  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <Column role="radiogroup">
        {matchingOptions.slice(0, maxVisibleCount).map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            {...option.appearance}
            isChecked={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Column>
      {matchingOptions.length > maxVisibleCount && (
        <AppText isCentered>{t('districts.searchForMore')}</AppText>
      )}
      {matchingOptions.length === 0 && (
        <AppText isCentered>{t('common.noMatches')}</AppText>
      )}
    </BottomSheet>
  );
}
