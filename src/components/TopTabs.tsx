import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import AppPressable from './AppPressable';
import AppText from './AppText';
import type { SingleChoiceProps } from './ChoiceChips';

/** A third of the bar can be narrower than a word, so three tabs follow their labels, and only a label that can wrap shrinks. */
function getTabWidthStyle(label: string, tabCount: number): ViewStyle {
  return tabCount < 3
    ? { flex: 1 }
    : { flexGrow: 1, flexShrink: label.includes(' ') ? 1 : 0 };
}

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
            style={[
              styles.tab,
              getTabWidthStyle(option.label, options.length),
              isSelected && styles.selected,
            ]}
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
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.primary },
});
