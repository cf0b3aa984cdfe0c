import type { Scenario } from '../scenario';

export const CONFIRMATION_SCENARIOS: Scenario[] = [
  {
    name: 'confirmation-appointment',
    uid: 'citizen-a',
    async run({ t, pressControl, capture }) {
      await pressControl(t('tabs.appointments'));
      await pressControl(t('appointments.cancel'));
      await capture('confirmation-appointment');
    },
  },
];
