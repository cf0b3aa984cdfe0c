import { DEMO_PROJECT_ID } from '../../emulators/emulatorConfig';
import { createEmulatorContext } from '../../seed/createEmulatorContext';
import type { Scenario } from '../scenario';

/** The seed's cancellations end within a second, so the closure's is rewritten as a large one in progress. */
async function simulateRunningCancellation(): Promise<void> {
  const { firestore } = createEmulatorContext(DEMO_PROJECT_ID);
  const {
    docs: [cancellation],
  } = await firestore
    .collection('bulkCancellations')
    .where('cause.type', '==', 'closure')
    .get();
  await cancellation.ref.update({
    expectedCount: 1000,
    cancelledCount: 600,
    isComplete: false,
  });
  const messages = await firestore
    .collection('queuedSms')
    .where('causeId', '==', cancellation.id)
    .get();
  await Promise.all(
    messages.docs.map(({ ref }) => ref.update({ status: 'failed' })),
  );
}

export const SCHEDULE_SCENARIOS: Scenario[] = [
  {
    name: 'admin-cancellations',
    uid: 'admin',
    async run({ t, press, waitForText, capture }) {
      await press(t('schedule.cancellations'));
      await waitForText(t('schedule.cancelledCount', { count: 3 }));
      await waitForText(t('schedule.noFailedSms'));
      await capture('admin-cancellations');
      await simulateRunningCancellation();
      await waitForText(t('schedule.failedSms', { count: 3 }));
      await capture('admin-cancellations-running', { waitForIdle: false });
    },
  },
];
