export const officer = {
  unansweredReply: 'Reply awaiting an answer',
  reply: 'Reply',
  replyHint:
    "Only the complainant and staff see it, under the department's name.",
  rejectionReason: 'Reason for rejection',
  rejectionReasonRequired: 'Enter the reason for rejection',
  resolutionNote: 'Resolution note (optional)',
  resolutionPhoto: 'Photo of the fix (optional)',
  proofIsPublic: 'Public: everyone will see the resolution note and the photo.',
  proofIsPrivate:
    'Private: only its owner and staff will see the note and the photo.',
  proofIsHidden:
    'Hidden: the note and the photo become public only if an administrator restores it.',
  transfer: 'Transfer',
  transferTitle: 'Transfer to another department',
  transferHint: 'The complainant and the new department see this reason.',
  internalNotes: 'Internal notes',
  internalNotesHint: 'The complainant never sees these.',
  addNote: 'Add a note',
  complaintUnavailable:
    'This complaint is no longer with your department. Your text is still here to copy.',
  noteUnavailable:
    'You can no longer add notes to this complaint. Your text is still here to copy.',
  templates: 'Reply templates',
  saveTemplate: 'Save as a template',
  noTemplatesTitle: 'No templates yet',
  noTemplatesMessage:
    'While writing a reply, save it as a template for everyone in your department.',
  deleteTemplateMessage:
    'The template is removed for everyone in your department.',
  export: 'Export complaints',
  exportCsv: 'Export as CSV',
  exportWarning:
    'The file includes private complaints, with their titles and exact locations.',
  exportExplanation:
    'Exports up to 5,000 complaints submitted in this period, without names, phone numbers or descriptions.',
  exportEmpty: 'No complaints were submitted in this period.',
  refusals: {
    'too-many-templates':
      'A department can keep up to 30 templates. Delete one first.',
    'export-too-large':
      'This period has more than 5,000 complaints. Choose a shorter one, or fetch them through the Open311 API with a key from an administrator.',
  },
};
