export const moderation = {
  section: {
    reported: 'Reported',
    complaints: 'Public complaints',
    posts: 'Lost & found',
  },
  visible: 'Visible',
  hidden: 'Hidden',
  hide: 'Hide',
  hideTitle: 'Hide from the public',
  hideHint: 'Its owner sees this reason.',
  restore: 'Restore',
  wasHidden: 'Hidden from the public',
  wasRestored: 'Visible to the public again',
  hidePhoto: 'Hide photo',
  restorePhoto: 'Restore photo',
  hiddenNotice:
    'An administrator has hidden this from the public. Reason: {{reason}}',
  defaultReason: 'it breaks the terms of use',
  report: 'Report',
  sendReport: 'Send report',
  reportHint:
    'An administrator will review it. Its author is not told who reported it.',
  messageReportHint:
    'An administrator will see this one message, not the conversation.',
  reportSent: 'Thank you. Your report was sent.',
  category: {
    offensive: 'Offensive',
    personal_data: 'Personal information',
    fraud: 'Fraud',
    spam: 'Spam',
    other: 'Something else',
  },
  review: 'Review',
  dismiss: 'Mark as reviewed',
  suspendAuthor: 'Suspend author',
  suspend: 'Suspend',
  suspendTitle: 'Suspend this account?',
  suspendMessage:
    'They can still read, but cannot send or change anything. You can lift it under Staff and accounts.',
  wasSuspended: 'Account suspended',
  noReportsTitle: 'No reports',
  noReportsMessage: 'Content that people report appears here.',
  emptyTitle: 'Nothing here',
  noVisibleMessage: 'Public content appears here as people publish it.',
  noHiddenMessage: 'Content that you hide appears here, and can be restored.',
  refusals: {
    'cannot-suspend-admin':
      'An administrator cannot be suspended. Revoke the role first.',
    'own-content': 'You cannot report your own content.',
    'report-quota-exceeded':
      'You can send up to 20 reports a day. Try again after {{retryAt}}.',
    'moderation-reason-required': 'Enter the reason for hiding it',
  },
};
