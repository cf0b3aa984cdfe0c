export const apiKeys = {
  title: 'API keys',
  introduction:
    'A key lets another system, such as work orders or GIS, read and update complaints through Open311.',
  emptyTitle: 'No keys yet',
  add: 'New key',
  name: 'Name of the system',
  nameHint:
    'Staff see this name on its updates. Residents see only the department.',
  departmentAccess:
    "The system can read, file and update this department's complaints, private ones included, without their owners' names or numbers.",
  fullAccess:
    "The system can read, file and update every department's complaints, private ones included, without their owners' names or numbers.",
  create: 'Create key',
  createdTitle: 'Copy the key now',
  createdMessage:
    "It is shown only once. Give it to the system's team through a secure channel.",
  key: 'Key',
  endpointUrl: 'API address',
  copyKey: 'Copy key',
  keyCopied: 'Key copied',
  copyUrl: 'Copy address',
  urlCopied: 'Address copied',
  done: 'Done',
  uncopiedWarning: 'You have not copied the key, and it cannot be shown again.',
  closeWithoutCopying: 'Close without copying',
  createdOn: 'Created {{date}}',
  revokedOn: 'Revoked {{date}}',
  revoked: 'Revoked',
  revoke: 'Revoke key',
  revokeTitle: 'Revoke this key?',
  revokeMessage:
    'The system loses access at once, and the key cannot be restored. Its complaints and updates stay.',
  filedBySystem: 'Filed by another system',
};
