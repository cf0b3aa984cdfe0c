import type { ReactNode } from 'react';
import type { Announcement } from '../../../domain/announcements/announcement';
import DepartmentMetadataItem from '../../components/DepartmentMetadataItem';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

interface AnnouncementTagsProps {
  announcement: Pick<Announcement, 'type' | 'departmentId' | 'publishedAt'>;
}

export default function AnnouncementTags({
  announcement: { type, departmentId, publishedAt },
}: AnnouncementTagsProps): ReactNode {
  const { t, language } = useLocale();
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
    </Row>
  );
}
