import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import AppText from '../AppText';
import FontScaleLimit from '../FontScaleLimit';
import IconButton from '../IconButton';

interface AppBarProps {
  title: string;
  action?: ReactNode;
  onBack?(): void;
}

export default function AppBar({
  title,
  action,
  onBack,
}: AppBarProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, minHeight: sizes.appBar + insets.top },
      ]}
    >
      <View style={styles.side}>
        <View style={styles.controls}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              label={t('common.goBack')}
              onPress={onBack}
            />
          )}
        </View>
      </View>
      <AppText
        role="heading"
        variant="screenTitle"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.barTitle}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.endSide]}>
        <View style={styles.controls}>
          <FontScaleLimit>{action}</FontScaleLimit>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  // A side never shrinks below its controls, so a second action cannot cover the title.
  side: { flexGrow: 1, flexDirection: 'row' },
  controls: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
