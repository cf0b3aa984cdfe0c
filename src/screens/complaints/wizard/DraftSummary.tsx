import type { ReactNode } from 'react';
import { formatPhoneNumber } from '../../../../domain/auth/phoneNumber';
import PinDistrict from '../../../components/districts/PinDistrict';
import LabelledValue from '../../../components/LabelledValue';
import { formatCoordinates } from '../../../components/map/mapRegions';
import MapThumbnail from '../../../components/map/MapThumbnail';
import MetadataItem from '../../../components/MetadataItem';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type {
  ComplaintDraft,
  WizardStep,
} from '../../../stores/drafts/complaintDraft';
import DraftAttachmentList from './DraftAttachmentList';
import SummarySection from './SummarySection';

interface DraftSummaryProps {
  draft: ComplaintDraft;
  /** Adds an Edit link to each section. */
  onEdit?(step: WizardStep): void;
}

export default function DraftSummary({
  draft,
  onEdit,
}: DraftSummaryProps): ReactNode {
  const { t } = useLocale();
  const { getDepartmentName, getCategoryName } = useCatalogueNames();
  const fileCount = draft.storedAttachments.length + draft.attachments.length;
  return (
    <>
      <SummarySection
        step="category"
        label={t('common.category')}
        value={[
          getCategoryName(draft.categoryId),
          getDepartmentName(draft.departmentId),
        ]
          .filter(Boolean)
          .join(' · ')}
        onEdit={onEdit}
      />
      <SummarySection
        step="details"
        label={t('complaints.titleLabel')}
        value={draft.title}
        onEdit={onEdit}
      >
        <LabelledValue
          label={t('common.description')}
          value={draft.description}
        />
      </SummarySection>
      <SummarySection
        step="location"
        label={t('common.location')}
        value={draft.addressNote.trim() || t('wizard.pinOnly')}
        onEdit={onEdit}
      >
        <PinDistrict pin={draft.location} />
        {draft.location &&
          // A map would push the upload progress of a queued draft out of view.
          (draft.isQueued ? (
            <MetadataItem
              icon="location-outline"
              text={formatCoordinates(draft.location)}
            />
          ) : (
            <MapThumbnail {...draft.location} />
          ))}
      </SummarySection>
      <SummarySection
        step="attachments"
        label={t('media.attachments')}
        value={
          fileCount > 0
            ? t('wizard.fileCount', { count: fileCount })
            : t('wizard.noFiles')
        }
        onEdit={onEdit}
      >
        <DraftAttachmentList draft={draft} isReadOnly />
      </SummarySection>
      {draft.channel === 'staff' ? (
        <SummarySection
          step="visibility"
          label={t('telephone.caller')}
          value={draft.caller?.displayName ?? t('telephone.noOwner')}
          onEdit={onEdit}
        >
          {draft.caller && (
            <MetadataItem
              icon="phone-portrait-outline"
              text={formatPhoneNumber(draft.caller.phone)}
            />
          )}
          {draft.isCallAllowed && (
            <MetadataItem icon="call-outline" text={t('telephone.allowCall')} />
          )}
        </SummarySection>
      ) : (
        <SummarySection
          step="visibility"
          label={t('complaints.visibility')}
          value={t(draft.isPublic ? 'complaints.public' : 'complaints.private')}
          onEdit={onEdit}
        >
          {draft.isCallAllowed && (
            <MetadataItem icon="call-outline" text={t('wizard.allowCall')} />
          )}
        </SummarySection>
      )}
    </>
  );
}
