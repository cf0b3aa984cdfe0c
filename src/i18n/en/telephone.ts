export const telephone = {
  title: 'File for a caller',
  explanation:
    "The complaint will belong to the caller's number, and its reference is texted to them. They do not need the app.",
  caller: 'Caller',
  phone: "Caller's mobile number",
  displayName: "Caller's name",
  confirmTitle: 'Read the number back',
  confirmMessage:
    'Check each digit with the caller. Whoever has this number gets the SMS and can see the details in the app.',
  confirmNumber: 'It is correct',
  withoutNumber: 'File without a number',
  withoutNumberHint:
    'For a problem that you found, or a caller with no mobile number.',
  addCaller: "Add the caller's number",
  noOwner: 'Filed by staff, with no owner',
  filedFor: '{{name}} · filed by staff',
  filedWithoutNumber: '{{name}} · filed by staff, with no number',
  privateNotice:
    'The complaint is private. Only the caller, the department and the administrators see it.',
  noOwnerNotice:
    'The complaint has no owner, so only staff see it and no resident is notified.',
  allowCall: 'The caller agrees to be called back',
  allowCallHint: "The department's officers can then see the number.",
  drafts: 'Not sent yet',
  draftCount_one: '{{count}} complaint is not sent yet',
  draftCount_other: '{{count}} complaints are not sent yet',
  draftSaved: 'Draft saved in “File for a caller”',
  sent: 'The complaint was sent. Reference number {{refNo}}',
  notSent: 'A complaint was not sent. Open its draft in File for a caller.',
  receiptMessage: 'The reference will be texted to {{phone}}.',
  fileAnother: 'File another',
  detachNumber: 'Detach a wrong number',
  detachTitle: 'Detach the number from this complaint?',
  detachMessage:
    'Whoever has that number will no longer see the complaint or be notified. The department keeps working on it, and you can then add the correct number.',
  detach: 'Detach',
  detached: 'Number detached',
  attachNumber: 'Add the correct number',
  attached: 'Number added. The reference will be texted to it.',
  refusals: {
    'owner-not-detached':
      'A number has already been added to this complaint. If it is wrong, detach it first.',
    'previous-owner-has-events':
      'The holder of the previous number wrote or acted on this complaint, so nobody else can be given it. File a new complaint for the caller.',
    'staff-complaint-quota-exceeded':
      'You can file up to 100 complaints in 24 hours. One that you file beyond that is saved, and will be sent after {{retryAt}}.',
    'owner-not-detachable':
      'Its owner filed this complaint, so their number cannot be detached.',
  },
};
