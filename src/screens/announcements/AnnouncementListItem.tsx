import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  getAnnouncementText,
  type Announcement,
} from '../../../domain/announcements/announcement';
import AdaptiveRow from '../../components/AdaptiveRow';
import ListThumbnail from '../../components/attachments/ListThumbnail';
import Card from '../../components/Card';
import Column from '../../components/Column';
import type { ListItemProps } from '../../components/list/PagedList';
import MetadataItem from '../../components/MetadataItem';
import UserText from '../../components/UserText';
import { useDistricts } from '../../hooks/useDistricts';
import { useLocale } from '../../i18n/useLocale';
import AnnouncementTags from './AnnouncementTags';

export default function AnnouncementListItem({
  item: announcement,
}: ListItemProps<Announcement>): ReactNode {
  const { language } = useLocale();
  const navigation = useNavigation();
  const { title, body } = getAnnouncementText(announcement, language);
  const districtNames = useDistricts().formatDistrictNames(
    announcement.districtIds,
  );
  const [image] = announcement.attachments;
  return (
    <Card
      onPress={() =>
        navigation.navigate('Announcement', { announcementId: announcement.id })
      }
    >
      <AdaptiveRow gap="md">
        <Column isFlexible>
          <UserText variant="title" numberOfLines={3}>
            {title}
          </UserText>
          <UserText variant="secondary" numberOfLines={2}>
            {body}
          </UserText>
        </Column>
        {image && <ListThumbnail photo={image} />}
      </AdaptiveRow>
      <AnnouncementTags announcement={announcement} />
      {districtNames !== '' && (
        <MetadataItem icon="map-outline" text={districtNames} />
      )}
    </Card>
  );
}
