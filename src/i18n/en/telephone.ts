export const telephone = {
  refusals: {
    'staff-complaint-quota-exceeded':
      'You can file up to 100 complaints in 24 hours. One that you file beyond that is saved, and will be sent after {{retryAt}}.',
    'owner-not-detachable':
      'Its owner filed this complaint, so their number cannot be detached.',
  },
};
