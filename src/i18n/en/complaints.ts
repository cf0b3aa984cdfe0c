import { COMPLAINT_STATUS_NAMES } from '../../../domain/complaints/complaintStatusNames';

export const complaints = {
  newComplaint: 'New complaint',
  detailTitle: 'Complaint',
  refNo: 'Reference number',
  titleLabel: 'Title',
  addressNote: 'Address note',
  visibility: 'Visibility',
  public: 'Public',
  private: 'Private',
  hiddenFromPublic: 'Hidden from the public',
  noLongerPublic: 'No longer public',
  timeline: 'Timeline',
  reply: 'Reply',
  unknownEvent: 'Complaint updated',
  reopened: 'Reopened',
  transferredTo: 'Transferred to {{department}}',
  emptyTitle: 'No complaints yet',
  emptyMessage: 'Report a problem and follow it here until it is fixed.',
  guestMessage: 'Your complaints and their replies appear here.',
  status: COMPLAINT_STATUS_NAMES.en,
  author: {
    citizen: 'Complainant',
    admin: 'Administrator',
    system: 'Automatic',
  },
  refusals: {
    'draft-recovered':
      'Part of this draft could not be read. Check each step before you send it.',
    'recording-removed':
      'The recording was your description. Record again, or type what the problem is.',
    'complaint-quota-exceeded':
      'You can submit up to 10 complaints in 24 hours. One that you submit beyond that is saved, and will be sent after {{retryAt}}.',
    'invalid-transition': 'This status change is not allowed.',
    'stale-status':
      'Someone has just changed this complaint. Check its new status.',
    'change-already-saved':
      'Your earlier attempt was saved, without the changes you made since. They are still here to copy.',
    'reply-required': 'Enter the reason',
    'reopen-deadline-exceeded':
      'The 14 days for reopening this complaint have passed.',
    'complaint-closed': 'This complaint is closed and takes no more replies.',
    'complaint-not-open': 'This complaint is no longer open.',
    'same-department': 'The complaint is already with this department.',
    'complaint-support-quota-exceeded':
      'You can add your support up to 50 times a day. Try again after {{retryAt}}.',
    'own-complaint': 'You cannot support your own complaint.',
  },
  section: {
    own: 'My complaints',
    public: 'Public complaints',
  },
  expectedBy: 'Expected by {{date}}',
  overdueSince: 'Overdue: was expected by {{date}}',
  supporterCount_one: '{{count}} supporter',
  supporterCount_other: '{{count}} supporters',
  ratingOf: '{{rating}} out of 5',
  ratingPrompt: 'How well was it handled?',
  resolutionHeading: 'Proof of fix',
  before: 'Before',
  after: 'After',
  writeReply: 'Write a reply',
  wasRated: 'Thank you for your rating',
  wasReopened: 'Complaint reopened',
  replySent: 'Reply sent',
  submitAgain: 'Submit again',
  reopenHint: 'Tell the department what is still wrong.',
  reopenUntil:
    'You can reopen it until {{deadline}}. After that it closes automatically.',
  withdrawTitle: 'Withdraw this complaint?',
  withdrawMessage:
    'The department will not work on it. You can submit it again later.',
  makePrivate: 'Make private',
  makePrivateTitle: 'Make this complaint private?',
  makePrivateMessage:
    'It leaves the public list and map, and cannot be made public again. The department keeps working on it.',
  transition: {
    receive: 'Mark received',
    start: 'Start work',
    resolve: 'Mark resolved',
    reject: 'Reject',
    withdraw: 'Withdraw complaint',
    close: 'Rate and close',
    reopen: 'Reopen complaint',
  },
};
