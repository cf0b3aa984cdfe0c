import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  getAnnouncementText,
  isAnnouncementEdited,
  type Announcement,
} from '../../../domain/announcements/announcement';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import MediaImage from '../../components/attachments/MediaImage';
import Column from '../../components/Column';
import { useDepartmentAppearance } from '../../components/departmentAppearance';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import UserText from '../../components/UserText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import SlideGradient from './SlideGradient';

interface AnnouncementSlideProps {
  item: Announcement;
  style?: StyleProp<ViewStyle>;
}

export default function AnnouncementSlide({
  item: announcement,
  style,
}: AnnouncementSlideProps): ReactNode {
  const { t, language } = useLocale();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const getAppearance = useDepartmentAppearance();
  const { title, body } = getAnnouncementText(announcement, language);
  const [image] = announcement.attachments;
  const date = formatInstant(announcement.updatedAt, 'date', language);
  const titleText = (
    <UserText variant="screenTitle" color="textInverse" numberOfLines={2}>
      {title}
    </UserText>
  );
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
      <Row isWrapping style={styles.tags}>
        <View style={[styles.tag, styles.typeTag]}>
          <AppText variant="caption" color="onPrimary">
            {t(`announcements.type.${announcement.type}`)}
          </AppText>
        </View>
        <View style={styles.tag}>
          <AppText variant="caption" color="textInverse">
            {isAnnouncementEdited(announcement)
              ? t('announcements.updatedAt', { date })
              : date}
          </AppText>
        </View>
      </Row>
      {image ? (
        <View>
          <SlideGradient />
          <View style={styles.caption}>{titleText}</View>
        </View>
      ) : (
        <Row gap="md" style={styles.summary}>
          <Column isFlexible>
            {titleText}
            <UserText
              variant="secondary"
              color="textInverseSecondary"
              numberOfLines={2}
            >
              {body}
            </UserText>
          </Column>
          {!isLargeText && (
            <IconTile
              {...getAppearance(announcement.departmentId)}
              size={52}
              isRound
            />
          )}
        </Row>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  slide: {
    minHeight: 160,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceInverse,
  },
  tags: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
  },
  typeTag: { backgroundColor: colors.primary },
  caption: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.overlay,
  },
  summary: { padding: spacing.lg, paddingTop: spacing.sm },
});
