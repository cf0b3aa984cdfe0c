export const complaints = {
  newComplaint: 'New complaint',
  detailTitle: 'Complaint',
  refNo: 'Reference number',
  addressNote: 'Address note',
  visibility: 'Visibility',
  public: 'Public',
  private: 'Private',
  timeline: 'Timeline',
  reply: 'Reply',
  reopened: 'Reopened',
  transferredTo: 'Transferred to {{department}}',
  emptyTitle: 'No complaints yet',
  emptyMessage: 'Report a problem and follow it here until it is fixed.',
  guestMessage: 'Your complaints and their replies appear here.',
  status: {
    submitted: 'Submitted',
    received: 'Received',
    in_progress: 'In progress',
    resolved: 'Resolved',
    rejected: 'Rejected',
    closed: 'Closed',
    withdrawn: 'Withdrawn',
  },
  author: {
    citizen: 'Complainant',
    admin: 'Administrator',
    system: 'Automatic',
  },
  refusals: {
    'complaint-quota-exceeded':
      'You can submit up to 10 complaints in 24 hours. This one is saved and will be sent after {{retryAt}}.',
    'invalid-transition': 'This status change is not allowed.',
    'stale-status':
      'Someone has just changed this complaint. Check its new status.',
    'reply-required': 'Enter the reason',
    'reopen-deadline-exceeded':
      'The 14 days for reopening this complaint have passed.',
    'complaint-closed': 'This complaint is closed and takes no more replies.',
    'complaint-not-open': 'This complaint is no longer open.',
  },
};
