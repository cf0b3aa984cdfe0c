export const oversight = {
  unstaffedQueues: 'Complaints that no officer can see',
  openCount_one: '{{department}} has {{count}} open complaint',
  openCount_other: '{{department}} has {{count}} open complaints',
  staffingUnavailable:
    'We could not check for complaints that no officer can see.',
  unstaffed: 'It has no active officer.',
  notSignedIn: 'None of its officers has signed in yet.',
  lastOfficer:
    'This is its last officer, so no officer will see its complaints until you add one or transfer them.',
  deactivation:
    'Deactivating it closes nothing: its officers must still finish the work, unless you transfer it.',
  unstaffedDeactivation:
    'Deactivating it closes nothing, and it has no officer. Transfer its complaints to another department.',
  checking: 'Checking the open complaints of {{department}}…',
  checkFailed:
    'We could not check whether {{department}} has open complaints that this change affects.',
};
