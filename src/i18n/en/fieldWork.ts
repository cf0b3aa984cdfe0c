export const fieldWork = {
  correctCategory: 'Correct the category',
  correctCategoryHint:
    'The complainant sees the change. An urgent category makes the complaint urgent.',
  correctPin: 'Correct the pin',
  correctPinHint: 'The complainant sees that the location was corrected.',
  categoryCorrected: 'Category corrected',
  pinCorrected: 'Location corrected',
  categoryAndPinCorrected: 'Category and location corrected',
  newCategory: 'New category: {{name}}',
  previousCategory: 'Previous category: {{name}}',
  previousPin: 'Previous location: {{coordinates}}',
  reviseDueDate: 'Give a revised date',
  revisedDueDate: 'New expected date',
  currentDueDate:
    'The current date is {{date}}. Statistics keep the first date.',
  revisionReasonHint: 'The complainant sees the new date and this reason.',
  dueDateRevised: 'Expected date changed to {{date}}',
  setUrgent: 'Mark as urgent',
  setUrgentMessage:
    'The officers who cover its location and the supervisors are alerted, and its due date may move earlier.',
  clearUrgent: 'Clear urgency',
  clearUrgentMessage: 'The complaint leaves the Urgent view.',
  shareSummary: 'Share a job summary',
  urgentJob: 'Urgent',
  callOwner: 'Call the complainant',
  callOwnerMessage:
    'They allowed calls about this complaint. The audit log records that you viewed their number.',
  call: 'Call',
  useTemplate: 'Use a template',
  searchTemplates: 'Search templates',
  addTemplate: 'New template',
  editTemplate: 'Edit template',
  deleteTemplateTitle: 'Delete this template?',
  templateText: 'Template text',
  templateHint: 'Everyone in your department can use it.',
  saveResolution: 'Save to send later',
  resolutionSaved: 'Saved, and not sent yet',
  resolutionOffline:
    'There is no connection. The note and photo stay on this phone until you send them.',
  resolutionUnsent:
    'Your resolution is saved on this phone and has not been sent.',
  resolutionUnconfirmed:
    'It is not confirmed that your resolution arrived. It is saved on this phone, and sending it again is safe.',
  resolutionObsolete:
    'You can no longer resolve this complaint. Your resolution stays on this phone until you discard it.',
  resolutionNotStored:
    'This phone could not save your resolution, so closing the app would lose it. Free some storage space.',
  reviewResolution: 'Review and send',
  discardResolution: 'Discard',
  discardResolutionTitle: 'Discard this resolution?',
  discardResolutionMessage: 'Its note and photo are deleted from this phone.',
  discardUnconfirmedMessage:
    'Its note and photo are deleted from this phone. If it did arrive, the complaint stays resolved.',
  hasPhoto: 'With a photo',
  unsentResolutions: 'Unsent resolutions',
  unsentResolutionCount_one:
    '{{count}} resolution is waiting for you to send it',
  unsentResolutionCount_other:
    '{{count}} resolutions are waiting for you to send them',
  unsentResolutionWarning_one:
    '{{count}} unsent resolution on this phone will be deleted.',
  unsentResolutionWarning_other:
    '{{count}} unsent resolutions on this phone will be deleted.',
  refusals: {
    'call-not-allowed':
      'The complainant has not allowed calls about this complaint.',
    'invalid-due-date': 'Choose a date between today and a year from now.',
    'same-due-date': 'This is already the expected date. Choose another.',
  },
};
