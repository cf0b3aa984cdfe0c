import type { Scenario } from '../scenario';

export const CONFIRMATION_SCENARIOS: Scenario[] = [
  {
    name: 'confirmation-appointment',
    uid: 'citizen-a',
    async run({ t, press, capture }) {
      await press(t('tabs.appointments'));
      await press(t('appointments.cancel'));
      await capture('confirmation-appointment');
    },
  },
];
