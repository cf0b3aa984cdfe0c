export const districts = {
  nameSeparator: ', ',
  labelledName: '{{term}}: {{name}}',
  done: 'Done',
};
