import type { ReactNode } from 'react';
import LabelledValue from '../../../components/LabelledValue';
import { formatCoordinates } from '../../../components/map/mapRegions';
import Panel from '../../../components/Panel';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type { ComplaintDraft } from '../../../stores/drafts/complaintDraft';
import DraftAttachmentList from './DraftAttachmentList';

interface DraftSummaryProps {
  draft: ComplaintDraft;
}

export default function DraftSummary({ draft }: DraftSummaryProps): ReactNode {
  const { t } = useLocale();
  const { getDepartmentName, getCategoryName } = useCatalogueNames();
  return (
    <>
      <Panel color="background">
        <LabelledValue
          label={t('common.department')}
          value={[
            getDepartmentName(draft.departmentId),
            getCategoryName(draft.categoryId),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
        <LabelledValue label={t('complaints.titleLabel')} value={draft.title} />
        <LabelledValue
          label={t('common.description')}
          value={draft.description}
        />
        {draft.location && (
          <LabelledValue
            label={t('common.location')}
            value={formatCoordinates(draft.location)}
          />
        )}
        {draft.addressNote.trim() !== '' && (
          <LabelledValue
            label={t('complaints.addressNote')}
            value={draft.addressNote}
          />
        )}
        <LabelledValue
          label={t('complaints.visibility')}
          value={t(draft.isPublic ? 'complaints.public' : 'complaints.private')}
        />
      </Panel>
      <DraftAttachmentList draft={draft} />
    </>
  );
}
