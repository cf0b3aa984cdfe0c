import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import OfflineBanner from '../../../components/feedback/OfflineBanner';
import FontScaleLimit from '../../../components/FontScaleLimit';
import IconTile from '../../../components/IconTile';
import InboxButton from '../../../components/InboxButton';
import Row from '../../../components/Row';
import StatusChip from '../../../components/StatusChip';
import UserText from '../../../components/UserText';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';

/** A narrower header needs the avatar's width for the role and `scopeName`. */
const MIN_WIDTH_WITH_AVATAR = 360;

interface OverviewLayoutProps {
  /** The name of the department or the governorate. */
  scopeName: string;
  children: ReactNode;
}

export default function OverviewLayout({
  scopeName,
  children,
}: OverviewLayoutProps): ReactNode {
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
