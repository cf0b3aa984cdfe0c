import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import FlashMessageInset from '../feedback/FlashMessageInset';
import OfflineBanner from '../feedback/OfflineBanner';
import FontScaleLimit from '../FontScaleLimit';
import AppBar from './AppBar';
import KeyboardPaddedView from './KeyboardPaddedView';

interface ScreenLayoutProps {
  title: string;
  /** Shown at the end of the app bar. */
  action?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  footerColor?: 'surface' | 'infoSurface';
  /** `background` for lists of cards, `surface` for forms and details. */
  color?: 'background' | 'surface';
  children: ReactNode;
}

export default function ScreenLayout({
  title,
  action,
  footer,
  footerColor = 'surface',
  color = 'surface',
  children,
}: ScreenLayoutProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors[footer ? footerColor : color],
          paddingBottom: bottomInset,
        },
      ]}
    >
      <KeyboardPaddedView style={styles.fill}>
        <AppBar
          title={title}
          action={action}
          onBack={isTab ? undefined : navigation.goBack}
        />
        <OfflineBanner />
        <View style={[styles.fill, { backgroundColor: colors[color] }]}>
          {children}
        </View>
        {footer ? (
          <FlashMessageInset style={styles.footer}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </FlashMessageInset>
        ) : null}
      </KeyboardPaddedView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
