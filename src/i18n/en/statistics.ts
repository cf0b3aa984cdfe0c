export const statistics = {
  title: 'Department statistics',
  received: 'Received',
  resolved: 'Resolved',
  onTime: 'Resolved on time (of {{sampleSize}})',
  meanRating: 'Mean rating (of {{sampleSize}})',
  meanDays: 'Mean days to resolve (of {{sampleSize}})',
  method:
    'Updated on {{date}}. Averages and shares appear once there are at least 5 cases; the number in brackets is the sample size.',
  emptyTitle: 'No figures for this month',
  emptyMessage: 'Figures are updated once a day. Try another month.',
};
