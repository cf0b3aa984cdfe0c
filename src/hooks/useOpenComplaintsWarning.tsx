import type { ReactNode } from 'react';
import InlineNotice from '../components/feedback/InlineNotice';
import { useLocale } from '../i18n/useLocale';
import { useDependencies } from '../platform/DependenciesContext';
import { createDepartmentLoadSource } from '../services/overviewService';
import { useCatalogueNames } from './useGovernorate';
import { useRemoteValue } from './useRemoteValue';

export interface OpenComplaintsWarning {
  /** Null once the change is known to affect no complaint. */
  notice: ReactNode;
  /** The change must not be saved yet. False after a failed check, which `notice` reports. */
  isLoading: boolean;
}

const NO_WARNING: OpenComplaintsWarning = { notice: null, isLoading: false };

/**
 * Describes the effect on a department's open complaints of removing `leavingOfficerId`, or
 * without it, of deactivating the department. A null `departmentId` loads nothing.
 */
export function useOpenComplaintsWarning(
  departmentId: string | null,
  leavingOfficerId?: string,
): OpenComplaintsWarning {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const department = useCatalogueNames().getDepartmentName(departmentId);
  const { value, error } = useRemoteValue(
    departmentId === null
      ? null
      : createDepartmentLoadSource(firebase, departmentId),
  );
  if (departmentId === null) {
    return NO_WARNING;
  }
  if (!value) {
    const text = t(error ? 'oversight.checkFailed' : 'oversight.checking', {
      department,
    });
    return {
      notice: <InlineNotice tone="neutral" text={text} />,
      isLoading: !error,
    };
  }

  const { openCount, officerIds } = value;
  const hasRemainingOfficer = officerIds.some(id => id !== leavingOfficerId);
  if (openCount === 0 || (leavingOfficerId && hasRemainingOfficer)) {
    return NO_WARNING;
  }
  const deactivationText = t(
    hasRemainingOfficer
      ? 'oversight.deactivation'
      : 'oversight.unstaffedDeactivation',
  );
  const text = `${t('oversight.openCount', { department, count: openCount })}. ${leavingOfficerId ? t('oversight.lastOfficer') : deactivationText}`;
  return {
    notice: <InlineNotice tone="danger" icon="warning" text={text} />,
    isLoading: false,
  };
}
