import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AdaptiveRow from '../../components/AdaptiveRow';
import Column from '../../components/Column';
import InlineNotice from '../../components/feedback/InlineNotice';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import Row from '../../components/Row';
import {
  isServiceOpen,
  useRemoteGovernorate,
} from '../../hooks/useGovernorate';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOptionalUser } from '../../hooks/useSession';
import { useStartBooking } from '../../hooks/useStartBooking';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import DraftStrips from './DraftStrips';
import FollowDistrictsOffer from './FollowDistrictsOffer';
import HomeBanner from './HomeBanner';
import HomeShortcut from './HomeShortcut';
import LatestAnnouncements from './LatestAnnouncements';
import NextAppointmentCard from './NextAppointmentCard';
import OpenComplaintsCard from './OpenComplaintsCard';
import OwnSuspensionNotice from './OwnSuspensionNotice';
import PinnedNotices from './PinnedNotices';

export default function CitizenHomeScreen(): ReactNode {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const user = useOptionalUser();
  const governorate = useRemoteGovernorate().value;
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <OfflineBanner />
      <ScrollView style={styles.scrollView} bounces={false}>
        <HomeBanner />
        <Column gap="lg" style={styles.content}>
          {governorate && !isServiceOpen(governorate) && (
            <InlineNotice
              tone="primary"
              icon="hourglass"
              text={t('refusals.service-not-open')}
            />
          )}
          <OwnSuspensionNotice />
          <DraftStrips />
          <PinnedNotices />
          <Row gap={isLargeText ? 'md' : 'xs'} isWrapping={isLargeText}>
            <HomeShortcut
              icon="people"
              color="primaryText"
              label={t('home.publicComplaints')}
              onPress={() =>
                navigation.navigate('CitizenTabs', {
                  screen: 'Complaints',
                  params: { section: 'public' },
                })
              }
            />
            <HomeShortcut
              icon="calendar"
              color="info"
              label={t('home.book')}
              onPress={startBooking}
            />
            <HomeShortcut
              icon="search"
              color="accent"
              label={t('tabs.lostFound')}
              onPress={() =>
                navigation.navigate('CitizenTabs', { screen: 'LostFound' })
              }
            />
            <HomeShortcut
              icon="headset"
              color="success"
              label={t('home.technicalSupport')}
              onPress={() => navigation.navigate('TechnicalSupport')}
            />
          </Row>
          {user && (
            <AdaptiveRow gap="md">
              <OpenComplaintsCard />
              <NextAppointmentCard />
            </AdaptiveRow>
          )}
          {user && <FollowDistrictsOffer />}
          <LatestAnnouncements />
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.bannerSurface },
  scrollView: { backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
