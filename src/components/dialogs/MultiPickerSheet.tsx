import { useMemo, type ReactNode } from 'react';
import { includesSearchText } from '../../../domain/text/searchText';
import { useSearchText } from '../../hooks/useSearchText';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import AppText from '../AppText';
import type { ChoiceOption } from '../ChoiceChips';
import Column from '../Column';
import SearchField from '../form/SearchField';
import ListRow from '../ListRow';
import BottomSheet from './BottomSheet';
import { MIN_SEARCHABLE_OPTION_COUNT } from './PickerSheet';

/** The rows are not virtualised. */
const MAX_ROW_COUNT = 200;

interface MultiPickerSheetProps<Value> {
  title: string;
  description?: string;
  options: ChoiceOption<Value>[];
  values: Value[];
  /** Replaces the Done button. */
  footer?: ReactNode;
  onChange(values: Value[]): void;
  onClose(): void;
}

export default function MultiPickerSheet<Value>({
  title,
  description,
  options,
  values,
  footer,
  onChange,
  onClose,
}: MultiPickerSheetProps<Value>): ReactNode {
  const { t } = useLocale();
  const { typedText, setTypedText, searchText } = useSearchText();
  const matchingOptions = useMemo(
    () =>
      options.filter(option => includesSearchText(option.label, searchText)),
    [options, searchText],
  );

  function toggleValue(toggledValue: Value): void {
    onChange(
      values.includes(toggledValue)
        ? values.filter(value => value !== toggledValue)
        : [...values, toggledValue],
    );
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        footer ?? <AppButton label={t('common.done')} onPress={onClose} />
      }
    >
      {description ? <AppText>{description}</AppText> : null}
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label={t('common.search')}
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
      <Column>
        {matchingOptions.slice(0, MAX_ROW_COUNT).map(option => (
          <ListRow
            key={String(option.value)}
            role="checkbox"
            title={option.label}
            isChecked={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Column>
      {matchingOptions.length > MAX_ROW_COUNT && (
        <AppText isCentered>{t('districts.searchForMore')}</AppText>
      )}
      {matchingOptions.length === 0 && (
        <AppText isCentered>{t('common.noMatches')}</AppText>
      )}
    </BottomSheet>
  );
}
