export const editConflict = {
  changed: {
    message:
      'Someone else changed this while you were editing. Load their changes before you save. What you entered stays.',
    action: 'Load their changes',
  },
  deleted: {
    message:
      'This was removed while you were editing. You can add what you entered as new.',
    action: 'Continue as new',
  },
  deletedPhotos_one:
    '{{count}} photo was removed with it and must be attached again.',
  deletedPhotos_other:
    '{{count}} photos were removed with it and must be attached again.',
  fieldChangedTo:
    'Someone else changed this to “{{value}}”. Saving replaces their version.',
  fieldCleared: 'Someone else cleared this. Saving replaces their version.',
  fieldChanged: 'Someone else changed this too. Saving replaces their version.',
  otherHours: 'The hours that they saved',
  otherBoundary: 'The boundary that they saved',
  refusals: {
    'edit-conflict':
      'Someone else has just changed or removed this, so your changes were not saved.',
  },
};
