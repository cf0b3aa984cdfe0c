import { useState } from 'react';
import { RefusalError } from '../../../../domain/refusal';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createDepartmentStaffingSource,
  getDepartmentStaffing,
} from '../../../services/assignmentService';

interface StaffingCheck {
  isUnstaffed: boolean;
  /** Refuses once if the department has no officer and `isUnstaffed` is not yet true. */
  requireWarningShown(): Promise<void>;
}

/** `departmentId` is empty until one is chosen. */
export function useStaffingCheck(departmentId: string): StaffingCheck {
  const { firebase } = useDependencies();
  const [refusedDepartmentId, setRefusedDepartmentId] = useState<string>();
  const staffing = useRemoteValue(
    departmentId
      ? createDepartmentStaffingSource(firebase, departmentId)
      : null,
  ).value;
  const isUnstaffed = staffing
    ? !staffing.hasOfficer
    : refusedDepartmentId === departmentId;

  async function requireWarningShown(): Promise<void> {
    if (staffing || isUnstaffed) {
      return;
    }
    const { hasOfficer } = await getDepartmentStaffing(firebase, {
      departmentId,
    });
    if (!hasOfficer) {
      setRefusedDepartmentId(departmentId);
      throw new RefusalError(
        'department-unstaffed',
        `departmentId=${departmentId} has no officer`,
      );
    }
  }

  return { isUnstaffed, requireWarningShown };
}
