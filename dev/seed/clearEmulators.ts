import { setTimeout as waitForDelay } from 'node:timers/promises';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulators/emulatorConfig';

/**
 * The Firestore emulator can fail a deletion that overlaps a closing listener or a trigger's
 * transaction. It can also keep an abandoned lock, which expires after a minute.
 */
export const CLEAR_TIMEOUT_MS = 90_000;
const RETRY_DELAY_MS = 100;

async function deleteEmulatorResource(
  port: number,
  path: string,
): Promise<void> {
  const deadlineMs = Date.now() + CLEAR_TIMEOUT_MS;
  for (;;) {
    const response = await fetch(
      `http://${EMULATOR_HOST}:${port}/emulator/v1/${path}`,
      {
        method: 'DELETE',
        // The Auth emulator closes an idle connection after 5 s, which fails a request that reuses it.
        headers: { Authorization: 'Bearer owner', Connection: 'close' },
      },
    );
    const responseText = await response.text();
    if (response.ok) {
      return;
    }
    if (Date.now() >= deadlineMs) {
      throw new Error(
        `DELETE path=${path} returned status=${response.status}: ${responseText}`,
      );
    }
    await waitForDelay(RETRY_DELAY_MS);
  }
}

/** Deletes every document and auth user of `projectId` in the emulators. */
export async function clearEmulators(projectId: string): Promise<void> {
  await Promise.all([
    deleteEmulatorResource(
      EMULATOR_PORTS.firestore,
      `projects/${projectId}/databases/(default)/documents`,
    ),
    deleteEmulatorResource(
      EMULATOR_PORTS.auth,
      `projects/${projectId}/accounts`,
    ),
  ]);
}
