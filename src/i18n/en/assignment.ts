export const assignment = {
  assignTo: 'Assign to',
  self: '{{name}} (you)',
  nobody: 'Nobody',
  unnamedOfficer: 'An officer',
  refusals: {
    'invalid-assignee':
      'This officer cannot take the complaint. Choose another colleague.',
    'already-assigned': 'A colleague has just taken this complaint.',
  },
};
