export const lostFound = {
  title: 'Lost & found',
  detailTitle: 'Post',
  myPosts: 'My posts',
  newPost: 'New post',
  editPost: 'Edit post',
  search: 'Search by keyword',
  tab: {
    lost: 'Lost',
    found: 'Found',
  },
  tag: {
    lost: 'Lost',
    found: 'Found',
  },
  choice: {
    lost: 'I lost something',
    found: 'I found something',
  },
  status: {
    resolved: 'Resolved',
    expired: 'Expired',
  },
  postTitle: 'Title',
  titlePlaceholder: 'Brown wallet',
  descriptionHint: 'Leave out one detail that only the owner would know.',
  itemCategory: 'Kind of item (optional)',
  itemCategoryHint: 'Helps people find it in both Arabic and English.',
  noCategory: 'Not specified',
  itemDate: 'Date lost or found',
  pinRequired: 'Move the pin to where it was lost or found',
  photos: 'Photos (up to 3)',
  photoWarning:
    'Photos are public. Do not show the details of a passport, ID or bank card.',
  contactNote:
    'People contact you by message in the app. Your phone number is never shown.',
  messageOwner: 'Message owner',
  enquiryHint:
    "Only the post's owner sees it, with your name and without your number.",
  resolve: 'Mark resolved',
  resolveTitle: 'Is it back with its owner?',
  resolveMessage: 'The post leaves the list and search. It stays in My posts.',
  renew: 'Renew for 60 days',
  renewed: 'Your post is back in the list',
  matchesTitle: {
    lost: 'Someone may have found it',
    found: 'Someone may be looking for it',
  },
  deleteMessage:
    'The post and its photos are deleted, and its conversations end.',
  emptyTitle: 'No posts yet',
  emptyMessage: 'Lost or found something? Post it so that others can help.',
  noMatchesMessage: 'Try fewer words or the other tab, or add your own post.',
  category: {
    passport: 'Passport',
    documents: 'Documents and cards',
    wallet: 'Wallet',
    keys: 'Keys',
    phone: 'Phone',
    electronics: 'Electronics',
    bag: 'Bag',
    jewellery: 'Jewellery',
    pet: 'Pet',
    other: 'Other',
  },
  refusals: {
    'post-quota-exceeded':
      'You can publish up to 5 posts a day. Try again after {{retryAt}}.',
    'post-not-open': 'This post is no longer open.',
    'post-not-renewable': 'A resolved or hidden post cannot be renewed.',
    'future-item-date': 'The date cannot be in the future',
    'own-post': 'This is your own post.',
  },
};
