import {
  assignComplaintContract,
  getDepartmentStaffingContract,
  listColleaguesContract,
} from '../../../domain/assignments/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { assignComplaint, listAssignmentReads } from './assignComplaint';
import { getDepartmentStaffing, listColleagues } from './departmentStaff';

export const assignmentFeature: ServerFeature = {
  callables: [
    defineCallable(
      assignComplaintContract,
      assignComplaint,
      listAssignmentReads,
    ),
    defineCallable(listColleaguesContract, listColleagues),
    defineCallable(getDepartmentStaffingContract, getDepartmentStaffing),
  ],
};
