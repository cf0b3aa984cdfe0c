import type { Callable } from '../../functions/src/runtime/callable';
import { createCallableFunctions } from '../../functions/src/runtime/callableFunctions';
import type { Logger } from '../../functions/src/runtime/logger';
import { fakeServerDependencies } from '../functions/fakeServerDependencies';
import { runCallable } from '../functions/runCallable';
import { createEmulatorContext } from '../seed/createEmulatorContext';
import type { CallMessage, ResponseMessage } from './messages';

function handleCall(
  callables: Callable[],
  logError: Logger['logError'],
  { callId, now, ...call }: CallMessage,
): Promise<ResponseMessage> {
  const functions = createCallableFunctions(
    {
      ...fakeServerDependencies,
      logger: { logInfo() {}, logError },
      getCurrentTime: () => new Date(now ?? Date.now()),
    },
    callables,
    {},
  );
  return runCallable(functions, call).then(
    result => ({ callId, result }),
    ({ message, details }) => ({ callId, error: { message, details } }),
  );
}

/** The body of a process that `startHandlerProcesses` forks. */
export async function serveCalls(
  callables: Callable[],
  logError: Logger['logError'] = console.error,
): Promise<void> {
  const [projectId] = process.argv.slice(2);
  const { firestore } = createEmulatorContext(projectId);
  // The SDK does not await a rollback. An exit before it is sent leaves the transaction's locks in the emulator.
  process.once('disconnect', () =>
    firestore.terminate().finally(() => process.exit()),
  );
  // Opens the connection, so that no call's duration includes it.
  await firestore.doc('settings/public').get();
  process.on('message', async (message: CallMessage) =>
    process.send?.(await handleCall(callables, logError, message)),
  );
  process.send?.('ready');
}
