import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import AppText from '../AppText';
import Column from '../Column';
import OfflineBanner from '../feedback/OfflineBanner';
import FontScaleLimit from '../FontScaleLimit';
import IconTile from '../IconTile';
import InboxButton from '../InboxButton';
import Row from '../Row';
import StatusChip from '../StatusChip';
import UserText from '../UserText';

/** A narrower header needs the avatar's width for the role and `scopeName`. */
const MIN_WIDTH_WITH_AVATAR = 360;

interface StaffHomeLayoutProps {
  /** The name of the department or the governorate. */
  scopeName: string;
  children: ReactNode;
}

export default function StaffHomeLayout({
  scopeName,
  children,
}: StaffHomeLayoutProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const user = useSignedInUser();
  return (
    <View style={styles.page}>
      <Row
        gap="md"
        style={[styles.header, { paddingTop: insets.top + spacing.md }]}
      >
        {width / fontScale >= MIN_WIDTH_WITH_AVATAR && (
          <IconTile icon="person" size={sizes.touchTarget} isRound />
        )}
        <FontScaleLimit>
          <Column isFlexible>
            <UserText
              role="heading"
              variant="screenTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.barTitle}
            >
              {user.displayName}
            </UserText>
            <Row isWrapping>
              <StatusChip tone="primary" label={t(`staff.role.${user.role}`)} />
              <AppText variant="secondary" numberOfLines={1}>
                {scopeName}
              </AppText>
            </Row>
          </Column>
        </FontScaleLimit>
        <InboxButton />
      </Row>
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
});
