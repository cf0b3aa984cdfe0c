import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  getAnnouncementText,
  type Announcement,
} from '../../../domain/announcements/announcement';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import MediaImage from '../../components/attachments/MediaImage';
import Row from '../../components/Row';
import UserText from '../../components/UserText';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

interface AnnouncementSlideProps {
  item: Announcement;
  style?: StyleProp<ViewStyle>;
}

export default function AnnouncementSlide({
  item: announcement,
  style,
}: AnnouncementSlideProps): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const [image] = announcement.attachments;
  return (
    <AppPressable
      onPress={() =>
        navigation.navigate('Announcement', { announcementId: announcement.id })
      }
      style={[styles.slide, style]}
    >
      {image && (
        <MediaImage
          url={image.thumbnailUrl ?? image.url}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.content}>
        <Row isWrapping>
          <View style={styles.tag}>
            <AppText variant="caption" color="onPrimary">
              {t(`announcements.type.${announcement.type}`)}
            </AppText>
          </View>
          <AppText variant="secondary" color="textInverse">
            {formatInstant(announcement.publishedAt, 'date', language)}
          </AppText>
        </Row>
        <UserText variant="screenTitle" color="textInverse" numberOfLines={2}>
          {getAnnouncementText(announcement, language).title}
        </UserText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  slide: {
    minHeight: 160,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceInverse,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.overlay,
  },
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
});
