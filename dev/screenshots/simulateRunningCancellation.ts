import { DEMO_PROJECT_ID } from '../emulators/emulatorConfig';
import { createEmulatorContext } from '../seed/createEmulatorContext';

/** The seed's cancellations end within a second, so the closure's is rewritten as a large one in progress. */
export async function simulateRunningCancellation(): Promise<void> {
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
