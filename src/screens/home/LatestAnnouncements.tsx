import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import AppText from '../../components/AppText';
import RemoteContent from '../../components/feedback/RemoteContent';
import SectionHeading from '../../components/SectionHeading';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createLatestAnnouncementsSource } from '../../services/announcementService';
import { spacing } from '../../theme/metrics';
import AnnouncementSlide from '../announcements/AnnouncementSlide';

export default function LatestAnnouncements(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const remoteAnnouncements = useRemoteValue(
    createLatestAnnouncementsSource(firebase),
  );
  // The visible edge of the next slide shows that the row scrolls.
  const width =
    remoteAnnouncements.value?.length === 1
      ? contentWidth
      : contentWidth - spacing.xxl;
  return (
    <View>
      <SectionHeading
        title={t('announcements.title')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('AnnouncementList'),
        }}
      />
      <RemoteContent remoteValue={remoteAnnouncements}>
        {announcements =>
          announcements.length === 0 ? (
            <AppText>{t('announcements.emptyMessage')}</AppText>
          ) : (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.carousel}
              contentContainerStyle={styles.slides}
            >
              {announcements.map(announcement => (
                <AnnouncementSlide
                  key={announcement.id}
                  item={announcement}
                  style={{ width }}
                />
              ))}
            </ScrollView>
          )
        }
      </RemoteContent>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg },
  slides: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
