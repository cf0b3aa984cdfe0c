export const threads = {
  title: 'Messages',
  write: 'Write a message',
  open: 'Open conversation',
  postOwner: 'Post owner',
  deletedPost: 'Deleted post',
  block: 'Block user',
  blockTitle: 'Block this person?',
  blockMessage:
    'Neither of you can message the other about any post until you unblock them.',
  unblock: 'Unblock',
  unblockTitle: 'Unblock this person?',
  unblockMessage: 'They will be able to message you again.',
  blockedUsers: 'Blocked people',
  blockedOn: 'Blocked on {{date}}',
  noBlocksTitle: 'Nobody is blocked',
  noBlocksMessage: 'You can block someone from your conversation with them.',
  postOutcome: {
    resolved: 'This post was resolved',
    expired: 'This post has expired',
    hidden: 'This post is no longer public',
    deleted: 'This post was deleted',
  },
  emptyTitle: 'No messages yet',
  emptyMessage: 'Private conversations about lost and found posts appear here.',
  refusals: {
    'message-quota-exceeded':
      'You can send up to 200 messages a day. Try again after {{retryAt}}.',
    'thread-closed': 'This conversation has ended.',
    'recipient-blocked': 'You have blocked this person.',
    'recipient-unavailable': 'This person cannot receive your messages.',
  },
};
