import type { ReactNode } from 'react';
import type { Coordinates } from '../../../domain/geography/coordinates';
import type { Attachment } from '../../../domain/media/attachment';
import { useLocale } from '../../i18n/useLocale';
import AttachmentGallery from '../attachments/AttachmentGallery';
import LabelledValue from '../LabelledValue';
import MapThumbnail from '../map/MapThumbnail';
import SectionHeading from '../SectionHeading';

interface ComplaintEvidenceProps {
  location: Coordinates;
  addressNote?: string | null;
  attachments: Attachment[];
}

export default function ComplaintEvidence({
  location,
  addressNote,
  attachments,
}: ComplaintEvidenceProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {attachments.length > 0 && (
        <>
          <SectionHeading title={t('media.attachments')} />
          <AttachmentGallery attachments={attachments} />
        </>
      )}
      <SectionHeading title={t('common.location')} />
      <MapThumbnail lat={location.lat} lng={location.lng} />
      {addressNote ? (
        <LabelledValue
          label={t('complaints.addressNote')}
          value={addressNote}
        />
      ) : null}
    </>
  );
}
