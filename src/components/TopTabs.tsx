import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import AppPressable from './AppPressable';
import AppText from './AppText';
import type { SingleChoiceProps } from './ChoiceChips';

export default function TopTabs<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primaryText' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={maxFontScales.barTitle}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.primary },
});
