import { DEMO_PROJECT_ID } from '../emulators/emulatorConfig';
import { createEmulatorContext } from '../seed/createEmulatorContext';

/** Suspends the department's staff while `runSteps` runs. Concurrent scenarios need different departments. */
export async function runWithoutStaff(
  departmentId: string,
  runSteps: () => Promise<void>,
): Promise<void> {
  const { docs } = await createEmulatorContext(DEMO_PROJECT_ID)
    .firestore.collection('users')
    .where('departmentId', '==', departmentId)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.update({ suspended: true })));
  try {
    await runSteps();
  } finally {
    await Promise.all(docs.map(({ ref }) => ref.update({ suspended: false })));
  }
}
