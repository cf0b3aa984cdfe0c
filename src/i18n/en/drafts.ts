export const drafts = {
  status: {
    unfinished: 'Unfinished draft',
    waiting: 'Draft, waiting to send',
    sending: 'Sending',
    needsAttention: 'Needs attention',
  },
  untitled: 'Untitled complaint',
  open: 'Open draft',
  resume: 'Continue draft',
  delete: 'Delete draft',
  deleteTitle: 'Delete this draft?',
  deleteMessage: 'Its text and attachments will be removed from this phone.',
  deleteUnansweredMessage:
    'The department may already have this complaint. Deleting the draft from this phone will not withdraw it.',
  keptDrafts_one: '{{count}} draft stays on this phone.',
  keptDrafts_other: '{{count}} drafts stay on this phone.',
  formClosed:
    'A form was open. Anything in it that you had not sent must be entered again.',
  sessionEnded: {
    title: 'You were signed out',
    nextStep:
      'Nothing more is sent until you sign in again with the same number.',
  },
  roleChanged: {
    title: 'Your role has changed',
    nextStep:
      'Drafts from your previous role can no longer be sent. You can find them under More.',
  },
  formerRole: 'Drafts from your previous role',
  formerRoleMessage:
    'These can be sent only if that role is restored. They stay on this phone until you delete them or sign out.',
  staffDraft: 'A complaint that you began as staff',
  resolutionOf: 'Resolution of {{refNo}}',
  notSent:
    'Your complaint was not sent. Open its draft in Complaints to review it.',
  sent: 'Your complaint was sent. Reference number {{refNo}}',
};
