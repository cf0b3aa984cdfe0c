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
  districtId?: string | null;
  attachments: Attachment[];
  /** Shown between the attachments and the location. */
  children?: ReactNode;
}

export default function ComplaintEvidence({
  location,
  addressNote,
  districtId,
  attachments,
  children,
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
      {children}
      <SectionHeading title={t('common.location')} />
      <MapThumbnail
        lat={location.lat}
        lng={location.lng}
        districtId={districtId}
      />
      {addressNote ? (
        <LabelledValue
          label={t('complaints.addressNote')}
          value={addressNote}
        />
      ) : null}
    </>
  );
}
