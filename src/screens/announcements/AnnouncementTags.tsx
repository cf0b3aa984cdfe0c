import type { ReactNode } from 'react';
import {
  isAnnouncementEdited,
  type Announcement,
} from '../../../domain/announcements/announcement';
import DepartmentMetadataItem from '../../components/DepartmentMetadataItem';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

interface AnnouncementTagsProps {
  announcement: Pick<
    Announcement,
    'type' | 'departmentId' | 'publishedAt' | 'updatedAt'
  >;
}

export default function AnnouncementTags({
  announcement,
}: AnnouncementTagsProps): ReactNode {
  const { t, language } = useLocale();
  const { type, departmentId, publishedAt, updatedAt } = announcement;
  return (
    <Row isWrapping>
      <StatusChip
        tone={type === 'news' ? 'info' : 'primary'}
        label={t(`announcements.type.${type}`)}
      />
      <MetadataItem
        icon="calendar-outline"
        text={formatInstant(publishedAt, 'date', language)}
      />
      <DepartmentMetadataItem departmentId={departmentId} />
      {isAnnouncementEdited(announcement) && (
        <MetadataItem
          icon="refresh"
          color="primaryText"
          text={t('announcements.updatedAt', {
            date: formatInstant(updatedAt, 'dateTime', language),
          })}
        />
      )}
    </Row>
  );
}
