import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppIcon, { type IconName } from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import FlashMessageInset from '../../components/feedback/FlashMessageInset';
import InlineNotice from '../../components/feedback/InlineNotice';
import FontScaleLimit from '../../components/FontScaleLimit';
import IconButton from '../../components/IconButton';
import KeyboardPaddedView from '../../components/layout/KeyboardPaddedView';
import ScrollContent from '../../components/layout/ScrollContent';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import AmberBar from './AmberBar';

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  explanation: string;
  errorText: string | null;
  /** Pinned above the keyboard. */
  submitButton: ReactNode;
  children: ReactNode;
  onBack?(): void;
}

export default function SignInLayout({
  icon,
  title,
  explanation,
  errorText,
  submitButton,
  children,
  onBack,
}: SignInLayoutProps): ReactNode {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  return (
    <Column isFlexible>
      <KeyboardPaddedView style={[styles.page, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              label={t('common.goBack')}
              onPress={onBack}
            />
          )}
        </View>
        <ScrollContent style={styles.content}>
          {!isLargeText && (
            <View style={styles.iconFrame}>
              <AppIcon name={icon} size={32} color="primaryText" />
            </View>
          )}
          <Column gap="xs">
            <AppText role="heading" variant="display" isCentered>
              {title}
            </AppText>
            <AppText isCentered>{explanation}</AppText>
          </Column>
          {children}
        </ScrollContent>
        <FlashMessageInset style={styles.footer}>
          <FontScaleLimit>
            {errorText !== null && (
              <InlineNotice tone="danger" text={errorText} />
            )}
            {submitButton}
          </FontScaleLimit>
        </FlashMessageInset>
      </KeyboardPaddedView>
      <AmberBar />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  iconFrame: {
    alignSelf: 'center',
    width: 70,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: radii.control,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
});
