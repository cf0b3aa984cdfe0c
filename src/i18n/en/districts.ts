export const districts = {
  title: 'Districts',
  map: 'Boundaries on the map',
  emptyTitle: 'No districts yet',
  emptyMessage:
    'Once you import them, every complaint and post names its district.',
  importFile: 'Import from a file',
  importIntroduction:
    'Each area of the file becomes a district, up to 200. You check the names before anything is saved.',
  import: 'Import',
  imported: 'Districts imported',
  names: 'Names',
  showOnMap: 'Show on the map: {{name}}',
  replaced:
    'These get the new names and boundaries, and keep their followers and officers: {{names}}',
  removeOthers: 'Delete districts not in this import',
  removeOthersHint: 'Their followers and officers would lose them: {{names}}',
  someOutside: 'Areas far outside the service area: {{outsideCount}}',
  omitOutside: 'Leave them out',
  allOutside:
    'All of these are outside the service area. Check the file, and that longitude and latitude are not swapped.',
  edit: 'Edit district',
  deleteMessage:
    'Its complaints and posts move to the nearest district. Residents stop following it, and officers stop covering it.',
  deleteLastMessage:
    'Complaints and posts will no longer name a district, and residents stop following it.',
  backfillRunning:
    'Existing complaints and posts are being updated. You can leave this screen.',
  backfillComplete: 'Existing complaints and posts have been updated.',
  termAr: 'Word for a district, in Arabic',
  termEn: 'Word for a district, in English',
  termHint: 'Labels the filters, and the district on a complaint.',
  searchForMore: 'Search to see the rest.',
  refusals: {
    'too-many-districts':
      'There can be at most 200 districts. Select fewer areas, or delete some districts.',
    'duplicate-district-name': 'Another district has this name',
    'boundary-required': 'Choose a boundary file',
  },
};
