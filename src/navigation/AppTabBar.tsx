import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppPressable from '../components/AppPressable';
import AppText from '../components/AppText';
import FlashMessageInset from '../components/feedback/FlashMessageInset';
import UnreadDot from '../components/UnreadDot';
import { colors, type ColorName } from '../theme/colors';
import { iconSizes, sizes } from '../theme/metrics';
import { fontFamilies, maxFontScales } from '../theme/typography';

/** The width that five unscaled labels need. */
const MIN_BAR_WIDTH = 320;

interface TabLabelProps {
  title: string | undefined;
  color: ColorName;
}

function TabLabel({ title, color }: TabLabelProps): ReactNode {
  const { width } = useWindowDimensions();
  const maxFontScale = Math.min(
    Math.max(1, width / MIN_BAR_WIDTH),
    maxFontScales.barTitle,
  );
  return (
    <AppText
      variant="caption"
      color={color}
      isCentered
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.label}
    >
      {title}
    </AppText>
  );
}

/** Unlike the library's bar, it gives a long label more width instead of truncating it. */
export default function AppTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <FlashMessageInset role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const {
            title,
            tabBarAccessibilityLabel,
            tabBarBadge,
            tabBarIcon: renderIcon,
          } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'primaryText' : 'textMuted';
          return (
            <AppPressable
              key={route.key}
              role="tab"
              aria-label={tabBarAccessibilityLabel ?? title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              <View>
                {renderIcon?.({
                  focused: isSelected,
                  color: colors[color],
                  size: iconSizes.header,
                })}
                {tabBarBadge !== undefined && <UnreadDot />}
              </View>
              <TabLabel title={title} color={color} />
            </AppPressable>
          );
        })}
      </FlashMessageInset>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.regular },
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
