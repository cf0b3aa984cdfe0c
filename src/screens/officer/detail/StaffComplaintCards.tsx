import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import type { Attachment } from '../../../../domain/media/attachment';
import AttachmentGallery from '../../../components/attachments/AttachmentGallery';
import DistrictMetadataItem from '../../../components/districts/DistrictMetadataItem';
import InlineNotice from '../../../components/feedback/InlineNotice';
import LabelledValue from '../../../components/LabelledValue';
import MapThumbnail from '../../../components/map/MapThumbnail';
import OpenInMapsButton from '../../../components/map/OpenInMapsButton';
import SectionCard from '../../../components/SectionCard';
import UserText from '../../../components/UserText';
import { useLocale } from '../../../i18n/useLocale';
import StaffTimeline from '../assignment/StaffTimeline';
import SimilarComplaintsCard from '../duplicates/SimilarComplaintsCard';

interface StaffComplaintCardsProps {
  complaint: Complaint;
  renderPhotoAction(photo: Attachment): ReactNode;
}

export default function StaffComplaintCards({
  complaint,
  renderPhotoAction,
}: StaffComplaintCardsProps): ReactNode {
  const { t } = useLocale();
  const { attachments, lat, lng, addressNote } = complaint;
  return (
    <>
      {complaint.isAnonymised && (
        <InlineNotice
          tone="neutral"
          text={t(
            complaint.isPublic
              ? 'personalData.anonymisedPublicComplaint'
              : 'personalData.anonymisedPrivateComplaint',
          )}
        />
      )}
      {attachments.length > 0 && (
        <SectionCard icon="images-outline" title={t('media.attachments')}>
          <AttachmentGallery
            attachments={attachments}
            renderPhotoAction={renderPhotoAction}
          />
        </SectionCard>
      )}
      {complaint.description !== '' && (
        <SectionCard
          icon="document-text-outline"
          title={t('common.description')}
        >
          <UserText selectable>{complaint.description}</UserText>
        </SectionCard>
      )}
      <SectionCard icon="location-outline" title={t('common.location')}>
        <MapThumbnail lat={lat} lng={lng} />
        <DistrictMetadataItem districtId={complaint.districtId} />
        {addressNote ? (
          <LabelledValue
            label={t('complaints.addressNote')}
            value={addressNote}
          />
        ) : null}
        <OpenInMapsButton pin={{ lat, lng }} pinLabel={complaint.refNo} />
      </SectionCard>
      <SimilarComplaintsCard complaint={complaint} />
      <SectionCard icon="time-outline" title={t('complaints.timeline')}>
        <StaffTimeline complaint={complaint} />
      </SectionCard>
    </>
  );
}
