import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isPubliclyVisible } from '../../../domain/complaints/publicComplaint';
import { listHiddenPhotos } from '../../../domain/moderation/matchingPhotos';
import AppText from '../../components/AppText';
import ListThumbnail from '../../components/attachments/ListThumbnail';
import { COMPACT_THUMBNAIL_SIZE } from '../../components/list/CompactRow';
import Panel from '../../components/Panel';
import Row from '../../components/Row';
import { useLocale } from '../../i18n/useLocale';

interface HiddenPhotosNoticeProps {
  complaint: Complaint;
}

export default function HiddenPhotosNotice({
  complaint,
}: HiddenPhotosNoticeProps): ReactNode {
  const { t } = useLocale();
  const photos = listHiddenPhotos(complaint);
  return (
    isPubliclyVisible(complaint) &&
    photos.length > 0 && (
      <Panel color="surfaceMuted">
        <AppText variant="secondary">
          {t('moderation.hiddenPhotosNotice', { count: photos.length })}
        </AppText>
        <Row isWrapping>
          {photos.map(photo => (
            <ListThumbnail
              key={photo.id}
              photo={photo}
              size={COMPACT_THUMBNAIL_SIZE}
            />
          ))}
        </Row>
      </Panel>
    )
  );
}
