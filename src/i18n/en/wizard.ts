export const wizard = {
  saveAndClose: 'Save draft and close',
  draftSaved: 'Draft saved in My complaints',
  storageFailure:
    "Couldn't save the draft on this phone. Free some storage, and keep the app open until it is sent.",
  departmentHeading: 'Who should handle it?',
  categoryHeading: 'What kind of problem?',
  changeDepartment: 'Change department',
  emergency: 'In an emergency, call {{phone}}',
  detailsHeading: 'What is the problem?',
  titlePlaceholder: 'Deep pothole near the school',
  descriptionHint: 'Say what you saw, since when, and who it affects.',
  locationHeading: 'Where is it?',
  addressNote: 'Address note (optional)',
  addressNotePlaceholder: 'Street, building or landmark',
  defaultPinTitle: 'Is the pin in the right place?',
  defaultPinMessage:
    'It is still at the centre of the governorate. The crew will go where the pin is.',
  approximatePinMessage:
    'Your phone gave only an approximate location. The crew will go where the pin is.',
  keepPin: 'Yes, it is here',
  movePin: 'Move the pin',
  attachmentsHeading: 'Add evidence (optional)',
  attachmentLimits:
    'Up to 5 photos, one video of 60 seconds, and one voice recording of 2 minutes.',
  visibilityHeading: 'Who can see it?',
  privateExplanation: 'Only you, the department and the administrators see it.',
  publicExplanation:
    'Anyone can support it and see its reference number, title, description, department, category, exact pin, photos, status history and proof of the fix.',
  neverPublic:
    'Your name, phone number, address note, video, voice recording, replies and rating are never public.',
  reviewHeading: 'Review and submit',
  submit: 'Submit',
  sending: 'Sending your complaint. It continues if you leave this screen.',
  waiting:
    'Draft saved. It will be sent automatically when the connection allows.',
  uploadFailed_one:
    'A file did not upload, so your complaint has not been sent yet. The draft is saved.',
  uploadFailed_other:
    '{{count}} files did not upload, so your complaint has not been sent yet. The draft is saved.',
  submitWithoutFailedFiles_one: 'Submit without it',
  submitWithoutFailedFiles_other: 'Remove {{count}} files and submit',
  submittedTitle: 'Complaint submitted',
  submittedMessage: 'We will notify you each time its status changes.',
  viewComplaint: 'View complaint',
  duplicatesHeading: 'Already reported nearby',
  supportInstead: 'Support this instead',
  supportInsteadMessage:
    "Your support moves it up the department's queue, and you will be told when it is resolved. Your own draft will be deleted.",
};
