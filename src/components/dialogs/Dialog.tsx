import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Column from '../Column';
import FontScaleLimit from '../FontScaleLimit';
import UserText from '../UserText';
import ModalOverlay from './ModalOverlay';

const BADGE_SIZE = 80;

interface DialogProps {
  title: string;
  /** The person or item that the dialog is about. */
  subject?: string;
  message?: string;
  hasSuccessBadge?: boolean;
  /** Limits the content like the footer, for a footer that takes much of the height. */
  hasFontScaleLimit?: boolean;
  /** Does not apply to `footer`. */
  isIgnoringTouches?: boolean;
  children?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  onClose(): void;
}

export default function Dialog({
  title,
  subject,
  message,
  hasSuccessBadge = false,
  hasFontScaleLimit = false,
  isIgnoringTouches = false,
  children,
  footer,
  onClose,
}: DialogProps): ReactNode {
  const isLargeText = useIsLargeText();
  const ContentWrapper = hasFontScaleLimit ? FontScaleLimit : Fragment;
  return (
    <ModalOverlay alignment="center" onClose={onClose}>
      <View style={styles.dialog}>
        {hasSuccessBadge && (
          <View style={styles.badge}>
            <AppIcon name="checkmark" size={40} color="textInverse" />
          </View>
        )}
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            isLargeText && styles.narrowPadding,
            Boolean(footer) && styles.contentAboveFooter,
          ]}
        >
          <ContentWrapper>
            <Column
              gap="md"
              style={isIgnoringTouches && styles.ignoringTouches}
            >
              <AppText role="heading" variant="screenTitle" isCentered>
                {title}
              </AppText>
              {Boolean(subject) && (
                <View style={styles.subject}>
                  {/* At full scale, it pushes the consequence in `message` out of view. */}
                  <FontScaleLimit>
                    <UserText variant="label" isCentered numberOfLines={6}>
                      {subject}
                    </UserText>
                  </FontScaleLimit>
                </View>
              )}
              {Boolean(message) && <AppText isCentered>{message}</AppText>}
              {children}
            </Column>
          </ContentWrapper>
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, isLargeText && styles.narrowPadding]}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </View>
        ) : null}
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 340,
    maxHeight: '85%',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xxl },
  ignoringTouches: { pointerEvents: 'none' },
  contentAboveFooter: { paddingBottom: 0 },
  footer: { gap: spacing.md, padding: spacing.xxl, paddingTop: spacing.lg },
  narrowPadding: { paddingHorizontal: spacing.md },
  subject: {
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginTop: -BADGE_SIZE / 2,
    marginBottom: -spacing.md,
    borderRadius: radii.circle,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
});
