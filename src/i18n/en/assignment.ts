export const assignment = {
  assignTo: 'Assign to',
  self: '{{name}} (you)',
  nobody: 'Nobody',
  unnamedOfficer: 'An officer',
  unassigned: 'Unassigned',
  assignedTo: 'Assigned to {{name}}',
  assignedToYou: 'Assigned to you',
  take: 'Take',
  assign: 'Assign',
  reassign: 'Reassign',
  urgent: 'Urgent',
  event: {
    assigned: 'Assigned to {{name}}',
    taken: 'Taken by {{name}}',
    unassigned: 'No longer assigned to {{name}}',
    urgency_set: 'Marked as urgent',
    urgency_cleared: 'No longer urgent',
    linked: 'Linked to a main complaint',
    unlinked: 'Unlinked',
  },
  dueDateMovedByClosure:
    'Expected date moved to {{date}} after a change in office closures',
  unstaffedWarning:
    '{{department}} has no officer, so nobody will work on this complaint until one is added. The administrators will be told.',
  transferAnyway: 'Transfer anyway',
  supervisor: 'Supervisor',
  supervisorHint:
    "Sees each colleague's workload, and gets an SMS about urgent complaints.",
  coverage: 'Areas covered',
  coverageHint: 'The officer is alerted to urgent complaints there.',
  releaseNotice:
    'Complaints assigned to this officer will return to the queue of {{department}}, unassigned.',
  team: 'Team workload',
  view: { open: 'Open', unassigned: 'Unassigned', overdue: 'Overdue' },
  noColleagues: 'An administrator can add officers to your department.',
  countLabel: '{{name}}, {{view}}: {{number}}',
  supervisorsOnlyTitle: 'For supervisors',
  supervisorsOnlyMessage: 'An administrator can make you a supervisor.',
  refusals: {
    'department-unstaffed': 'Not transferred: this department has no officer.',
    'invalid-assignee':
      'This officer cannot take the complaint. Choose another colleague.',
    'already-assigned': 'A colleague has just taken this complaint.',
  },
};
