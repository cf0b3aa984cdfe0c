export const following = {
  progress: 'Progress: {{steps}}',
  latestReply: 'Latest reply from the department',
};
