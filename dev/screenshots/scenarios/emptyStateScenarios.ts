import type { ParseKeys } from 'i18next';
import type { Scenario } from '../scenario';

/** Captures the first screen, and the screen after each press. */
function buildNavigationScenario(
  uid: string,
  labelKeys: ParseKeys[],
): Scenario {
  return {
    name: uid,
    uid,
    async run({ t, pressControl, capture }) {
      await capture(uid);
      for (const labelKey of labelKeys) {
        await pressControl(t(labelKey));
        if (labelKey !== 'common.goBack' && labelKey !== 'tabs.more') {
          await capture(`${uid}-${labelKey}`);
        }
      }
    },
  };
}

export const EMPTY_STATE_SCENARIOS: Scenario[] = [
  buildNavigationScenario('citizen-a', [
    'inbox.title',
    'common.goBack',
    'home.technicalSupport',
    'common.goBack',
    'home.book',
    'common.goBack',
    'tabs.appointments',
    'tabs.lostFound',
    'threads.title',
    'common.goBack',
    'tabs.complaints',
    'complaints.section.public',
    'statistics.title',
  ]),
  buildNavigationScenario('officer-roads', [
    'tabs.appointments',
    'tabs.announcements',
    'tabs.more',
    'officer.templates',
  ]),
  buildNavigationScenario('admin', [
    'schedule.services',
    'common.goBack',
    'schedule.closures',
    'common.goBack',
    'audit.title',
    'common.goBack',
    'tabs.moderation',
    'tabs.tickets',
  ]),
];
