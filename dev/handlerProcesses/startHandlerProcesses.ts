import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import type { RequestOptions } from '../functions/runCallable';
import type { CallMessage, ResponseMessage } from './messages';

export const HANDLER_PROCESS_COUNT = 6;

export interface HandlerProcesses {
  /** Uses the processes in rotation. A refusal rejects with its `details`. */
  callFunction<Result = unknown>(
    uid: string | null,
    name: string,
    data: unknown,
    options?: RequestOptions & Pick<CallMessage, 'now'>,
  ): Promise<Result>;
  stop(): Promise<void>;
}

interface HandlerProcess {
  sendCall(message: CallMessage): Promise<ResponseMessage>;
  stop(): Promise<unknown>;
}

async function startHandlerProcess(
  projectId: string,
  entryPath: string,
): Promise<HandlerProcess> {
  const child = fork(entryPath, [projectId], {
    env: process.env,
    execArgv: ['--require', 'tsx/cjs'],
  });
  const exit = once(child, 'exit');
  // Each pending call adds an `error` listener.
  const responses = new EventEmitter().setMaxListeners(0);

  function rejectOnExit<Value>(promise: Promise<Value>): Promise<Value> {
    const failure = exit.then(([exitCode]) => {
      throw new Error(`pid=${child.pid} ended with exitCode=${exitCode}`);
    });
    return Promise.race([promise, failure]);
  }

  await rejectOnExit(once(child, 'message'));
  child.on('message', (response: ResponseMessage) =>
    responses.emit(String(response.callId), response),
  );
  return {
    async sendCall(message) {
      child.send(message);
      const [response] = await rejectOnExit(
        once(responses, String(message.callId)),
      );
      return response;
    },
    stop() {
      if (child.connected) {
        child.disconnect();
      }
      return exit;
    },
  };
}

/**
 * Serves the callables from separate processes, as Cloud Functions does from separate instances,
 * so that no in-process state hides contention. The module at `entryPath` calls `serveCalls`.
 */
export async function startHandlerProcesses(
  projectId: string,
  entryPath = path.join(__dirname, 'processEntry.ts'),
): Promise<HandlerProcesses> {
  const processes = await Promise.all(
    Array.from({ length: HANDLER_PROCESS_COUNT }, () =>
      startHandlerProcess(projectId, entryPath),
    ),
  );
  let callId = 0;
  return {
    async callFunction(uid, name, data, options) {
      callId += 1;
      const { result, error } = await processes[
        callId % HANDLER_PROCESS_COUNT
      ].sendCall({ callId, uid, name, data, ...options });
      if (error) {
        throw Object.assign(new Error(), error);
      }
      return result as never;
    },
    async stop() {
      await Promise.all(processes.map(({ stop }) => stop()));
    },
  };
}
