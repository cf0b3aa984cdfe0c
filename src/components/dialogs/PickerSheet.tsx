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
  onClose(): void;
}

export default function PickerSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(option =>
    includesSearchText(option.label, searchText),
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
        {matchingOptions.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            isChecked={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Column>
      {matchingOptions.length === 0 && (
        <AppText isCentered>{t('common.noMatches')}</AppText>
      )}
    </BottomSheet>
  );
}
