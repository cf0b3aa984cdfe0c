export const duplicates = {
  similarTitle: 'Similar complaints nearby',
  similarHint:
    'Open, in the same category and within {{radius}}\u00A0m. Link those that report the same problem.',
  distance: '{{metres}} m',
  open: 'Open {{refNo}}',
  ownDueDate:
    'The due date is a linked complaint’s. This one’s owner sees {{date}}.',
  moreNearby: 'More may be nearby. They appear after you link these.',
  selectAll: 'Select all',
  clearSelection: 'Clear selection',
  showAll: 'Show all ({{total}})',
  link_one: 'Link {{count}} as a duplicate',
  link_other: 'Link {{count}} as duplicates',
  linkEffect:
    'The queue will show only {{refNo}}. The others will follow its status, and their owners will be notified of each change.',
  linked: 'Linked to {{refNo}}',
  groupTitle: 'Linked complaints',
  duplicateCount_one: '{{count}} linked complaint',
  duplicateCount_other: '{{count}} linked complaints',
  primaryHint:
    'They follow this complaint. Each owner sees only their own complaint.',
  emptyGroupTitle: 'No linked complaints',
  emptyGroupMessage: 'They have been unlinked, or follow another complaint.',
  duplicateTitle: 'Linked as a duplicate',
  duplicateHint:
    'It follows the main complaint and is not in the queue. Resolving, rejecting or transferring it here affects it alone, and unlinks it.',
  endedDuplicateHint: 'It was handled together with the main complaint.',
  awaitingAnswer: 'Awaiting an answer',
  unlink: 'Unlink',
  unlinkTitle: 'Unlink this complaint?',
  unlinkMessage:
    'It returns to the queue and no longer follows the main complaint.',
  unlinked: '{{refNo}} is back in the queue',
  share_one: 'Share with the linked complaint',
  share_other: 'Share with the {{count}} linked complaints',
  publicDuplicates_one:
    '{{count}} linked complaint is public, so everyone will see the note and photo.',
  publicDuplicates_other:
    '{{count}} linked complaints are public, so everyone will see the note and photo.',
  noPublicDuplicates:
    'No linked complaint is public, so only the owners and staff will see the note and photo.',
  unknownPublicDuplicates:
    'If a linked complaint is public, everyone will see the note and photo.',
  shared: {
    dueDate:
      'Their owners will also see this reason, so leave out anything about this owner.',
    reply:
      'Their owners will also see this reply and its photos, so leave out anything about this owner. It is never public.',
    resolution:
      'Their owners will also see the note and photo, so leave out anything about this owner.',
  },
  unshared: {
    dueDate: 'Their owners get the new date, without the reason.',
    reply: 'Their owners will not see this reply. It is never public.',
    resolution:
      'They are resolved too and their owners are notified, without the note and photo.',
  },
  rejectionScope: 'Which complaints are rejected?',
  rejectionScopeRequired: 'Choose which complaints are rejected',
  rejectOne: 'Only this one',
  rejectAll: 'All {{total}}',
  rejectionEffect: {
    one: 'The linked complaints stay open, and the oldest takes its place in the queue.',
    all: 'Every owner will see the reason. A complaint that is already in progress cannot be rejected, and returns to the queue.',
  },
  transferGroup_one:
    'The linked complaint moves with it. Its owner is notified, without the reason.',
  transferGroup_other:
    'The {{count}} linked complaints move with it. Their owners are notified, without the reason.',
  refusals: {
    'complaint-already-linked':
      'A complaint has just been linked to another one. Check it and try again.',
    'groups-too-large':
      'The selected complaints have more than 100 linked complaints between them. Select fewer.',
    'group-update-pending':
      'Some linked complaints are still being updated. Try again in a moment.',
  },
};
