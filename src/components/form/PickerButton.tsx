import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import AppIcon, { type IconName } from '../AppIcon';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import IconTile from '../IconTile';
import type { ChipAppearance } from '../StatusChip';
import FieldLayout, { type FieldProps } from './FieldLayout';
import { inputStyles } from './inputStyles';

interface PickerButtonProps extends FieldProps {
  icon: IconName;
  valueText: string | null;
  valueAppearance?: ChipAppearance;
  isDisabled?: boolean;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
export default function PickerButton({
  icon,
  valueText,
  valueAppearance,
  isDisabled = false,
  onPress,
  ...fieldProps
}: PickerButtonProps): ReactNode {
  const { t } = useLocale();
  const displayedText = valueText ?? t('common.choose');
  return (
    <FieldLayout {...fieldProps}>
      <AppPressable
        aria-label={fieldProps.label}
        aria-valuetext={displayedText}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          inputStyles.outline,
          isDisabled && inputStyles.disabled,
          Boolean(fieldProps.errorText) && inputStyles.invalid,
        ]}
      >
        {valueAppearance && <IconTile {...valueAppearance} size={32} />}
        <AppText
          color={valueText === null ? 'textMuted' : 'textPrimary'}
          style={styles.value}
        >
          {displayedText}
        </AppText>
        <AppIcon name={icon} color="textMuted" />
      </AppPressable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
