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
  notSent:
    'Your complaint was not sent. Open its draft in Complaints to review it.',
  sent: 'Your complaint was sent. Reference number {{refNo}}',
};
