export const publicComplaints = {
  detailTitle: 'Public complaint',
  support: 'Support',
  removeSupport: 'Remove support',
  yours: 'This is your complaint',
  notOpen: 'No longer open',
  open: 'Open',
  noneOpen: 'No open public complaints',
  metresAway: '{{distance}} m',
  kilometresAway: '{{distance}} km',
  showDistances: 'Show distances',
  distancesUnavailable:
    'Distances need your location. Turn it on, and allow it for Jiwar in your phone settings.',
  nearby: 'Within 5 km',
  showMap: 'Show map',
  showList: 'Show list',
  map: 'Map of public complaints',
  statusHistory: 'Status history',
  complaintCount_one: '{{count}} complaint',
  complaintCount_other: '{{count}} complaints',
  usingMapCentre:
    'Your location is unavailable, so this uses the centre of the map.',
  positionUnavailable:
    'Your location is unavailable. Move the map to the area you want.',
  truncatedList:
    'There are more complaints nearby than can be shown. Choose a department or status to see the rest.',
  truncatedMap:
    'Only some of the complaints here are shown. Zoom in to see the rest.',
  incompleteSearch: 'The search did not cover the whole area',
  noneNearby: 'No complaints within 5 km',
  noneInArea: 'No public complaints in this area.',
  emptyTitle: 'No public complaints',
  emptyMessage:
    'Complaints that people make public appear here for you to support.',
};
