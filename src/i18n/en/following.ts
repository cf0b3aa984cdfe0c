export const following = {
  progress: 'Progress: {{steps}}',
  latestReply: 'Latest reply from the department',
  unreadMark: 'New update',
  overdueMark: 'Overdue',
  unpublishedEventTitle: 'Removed from the public list',
  escalation: {
    offer: 'This complaint is late. You can ask a supervisor to look into it.',
    action: 'Escalate to a supervisor',
    explanation:
      'The supervisors are told at once, and their answer appears here. You can escalate a complaint only once.',
    textLabel: 'Message to the supervisor (optional)',
    submit: 'Escalate',
    escalatedOn: 'You escalated this complaint on {{date}}.',
    eventTitle: 'Escalated to a supervisor',
    adminHint:
      "Only the department's officers can answer the owner. Assign the complaint or add an internal note, and they are notified.",
    unstaffedHint:
      'This department has no officer to answer the owner. Add one, or transfer the complaint.',
    addOfficer: 'Add an officer',
  },
  supported: {
    filter: 'Supported',
    emptyTitle: 'No supported complaints',
    emptyMessage:
      'Support a public complaint to move it up the queue and follow it here.',
    browse: 'Browse public complaints',
    unpublishedTitle: 'This complaint is no longer public',
    unpublishedMessage:
      'You will get no more updates about it. If the problem is still there, file your own complaint.',
    rejectedMessage:
      'This complaint was rejected. If the problem affects you, you can file your own with more detail.',
    draftKept: 'Your earlier draft is ready to continue.',
    fileOwn: 'File your own complaint',
  },
  overdueSummary: {
    title: 'Overdue complaints',
    assigned: 'Assigned to you and overdue on {{date}}.',
    supervised:
      'Overdue on {{date}}, and unassigned or more than 3 working days late.',
    transferred: 'This complaint is no longer with your department.',
    unavailable: 'This complaint has not loaded.',
  },
  refusals: {
    'complaint-not-overdue':
      'This complaint is not overdue, so it cannot be escalated.',
    'complaint-already-escalated':
      'You have already escalated this complaint. Send anything more as a reply.',
  },
};
