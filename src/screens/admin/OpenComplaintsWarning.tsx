import type { ReactNode } from 'react';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createDepartmentLoadSource } from '../../services/overviewService';

interface OpenComplaintsWarningProps {
  departmentId: string;
  /** The officer who leaves the department. Without it, the change is the department's deactivation. */
  leavingOfficerId?: string;
}

/** Says what a change does to a department's open complaints. Renders nothing once it is known to affect none. */
export default function OpenComplaintsWarning({
  departmentId,
  leavingOfficerId,
}: OpenComplaintsWarningProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const department = useCatalogueNames().getDepartmentName(departmentId);
  const { value, error } = useRemoteValue(
    createDepartmentLoadSource(firebase, departmentId),
  );
  if (!value) {
    return (
      <InlineNotice
        tone="neutral"
        text={t(error ? 'oversight.checkFailed' : 'oversight.checking', {
          department,
        })}
      />
    );
  }

  const { openCount, officerIds } = value;
  const hasRemainingOfficer = officerIds.some(id => id !== leavingOfficerId);
  if (openCount === 0 || (leavingOfficerId && hasRemainingOfficer)) {
    return null;
  }
  const deactivationText = t(
    hasRemainingOfficer
      ? 'oversight.deactivation'
      : 'oversight.unstaffedDeactivation',
  );
  return (
    <InlineNotice
      tone="danger"
      icon="warning"
      text={`${t('oversight.openCount', { department, count: openCount })}. ${leavingOfficerId ? t('oversight.lastOfficer') : deactivationText}`}
    />
  );
}
