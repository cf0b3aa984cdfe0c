import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLocalisedName } from '../../../domain/language';
import { isolateUserText } from '../../../domain/text/bidi';
import BannerArtwork from '../../assets/BannerArtwork';
import AppIcon from '../../components/AppIcon';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import FontScaleLimit from '../../components/FontScaleLimit';
import InboxButton from '../../components/InboxButton';
import Row from '../../components/Row';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useOptionalUser } from '../../hooks/useSession';
import { useStartComplaint } from '../../hooks/useStartComplaint';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';

const PILL_HEIGHT = 50;

export default function HomeBanner(): ReactNode {
  const { t, language } = useLocale();
  const user = useOptionalUser();
  const { settings } = useGovernorate();
  const startComplaint = useStartComplaint();
  return (
    <View>
      <View style={styles.banner}>
        <Row style={styles.greeting}>
          <FontScaleLimit>
            <Column isFlexible>
              <AppText role="heading" variant="headline" numberOfLines={2}>
                {user
                  ? t('home.greeting', {
                      name: isolateUserText(user.displayName),
                    })
                  : t('home.guestGreeting')}
              </AppText>
              <AppText variant="label" color="textBody">
                {settings ? getLocalisedName(settings, language) : ' '}
              </AppText>
            </Column>
          </FontScaleLimit>
          {user && <InboxButton />}
        </Row>
        <View style={styles.artwork}>
          <BannerArtwork />
        </View>
      </View>
      <AppPressable
        aria-label={t('complaints.newComplaint')}
        onPress={() => startComplaint()}
        style={styles.pill}
      >
        <AppIcon name="megaphone" color="onPrimary" />
        <AppText variant="title" color="onPrimary" style={styles.pillText}>
          {t('complaints.newComplaint')}
        </AppText>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 240,
    justifyContent: 'space-between',
    backgroundColor: colors.bannerSurface,
  },
  greeting: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  artwork: { aspectRatio: 390 / 170, marginTop: -spacing.lg },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: -PILL_HEIGHT / 2,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.circle,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  pillText: { flexShrink: 1 },
});
