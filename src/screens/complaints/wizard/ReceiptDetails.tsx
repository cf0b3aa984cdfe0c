import type { ReactNode } from 'react';
import LabelledValue from '../../../components/LabelledValue';
import Panel from '../../../components/Panel';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { formatDueDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createComplaintSource } from '../../../services/complaintService';

interface ReceiptDetailsProps {
  complaintId: string;
}

export default function ReceiptDetails({
  complaintId,
}: ReceiptDetailsProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { getDepartmentName } = useCatalogueNames();
  const complaint = useRemoteValue(
    createComplaintSource(firebase, complaintId),
  ).value;
  return (
    complaint && (
      <Panel color="background">
        <LabelledValue
          label={t('common.department')}
          value={getDepartmentName(complaint.departmentId)}
        />
        <LabelledValue
          label={t('wizard.expectedDate')}
          value={formatDueDate(complaint, 'fullDate', language)}
        />
      </Panel>
    )
  );
}
