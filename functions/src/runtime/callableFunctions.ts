import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest as HttpsRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { hasOwnFunction } from '../../../domain/callableContract';
import { RefusalError, type RefusalReason } from '../../../domain/refusal';
import type { Callable } from './callable';
import { createServerContext } from './context';
import type { ServerDependencies } from './serverDependencies';

export type HttpsCallableFunction = CallableFunction<unknown, Promise<unknown>>;

const ERROR_CODE_BY_REASON: Partial<Record<RefusalReason, FunctionsErrorCode>> =
  {
    unauthenticated: 'unauthenticated',
    'permission-denied': 'permission-denied',
    'account-suspended': 'permission-denied',
    'invalid-input': 'invalid-argument',
    'not-found': 'not-found',
    'rate-limited': 'resource-exhausted',
  };

async function serveRequest(
  dependencies: ServerDependencies,
  { name: callableName, handleRequest }: Callable,
  request: HttpsRequest,
): Promise<unknown> {
  const context = createServerContext(dependencies, { callableName });
  const startTimeMs = performance.now();

  function logOutcome(outcome: RefusalReason | 'success'): void {
    const durationMs = Math.round(performance.now() - startTimeMs);
    context.logger.logInfo('call finished', { outcome, durationMs });
  }

  try {
    const result = await handleRequest(context, request);
    logOutcome('success');
    return result;
  } catch (error) {
    if (error instanceof RefusalError) {
      const { reason } = error.details;
      logOutcome(reason);
      const code = ERROR_CODE_BY_REASON[reason] ?? 'failed-precondition';
      throw new HttpsError(code, error.message, error.details);
    }
    context.logger.logError(error, { outcome: 'server-error' });
    // The error's own message can quote stored data, so only the log receives it.
    throw new HttpsError('internal', `callableName=${callableName} failed`, {
      reason: 'server-error',
    });
  }
}

function createApiFunction(
  dependencies: ServerDependencies,
  callables: Callable[],
  options: CallableOptions,
): HttpsCallableFunction {
  return onCall(options, async request => {
    // Only the last segment is compared, so that the result does not depend on a prefix added by the host.
    const name = request.rawRequest.path.split('/').at(-1);
    const callable = callables.find(candidate => candidate.name === name);
    if (!callable) {
      throw new HttpsError('not-found', 'the request path names no callable');
    }
    return serveRequest(dependencies, callable, request);
  });
}

/** Returns `api`, and a function for each callable that has its own. */
export function createCallableFunctions(
  dependencies: ServerDependencies,
  callables: Callable[],
  apiOptions: CallableOptions,
): Record<string, HttpsCallableFunction> {
  const functions: Record<string, HttpsCallableFunction> = {
    api: createApiFunction(
      dependencies,
      callables.filter(callable => !hasOwnFunction(callable)),
      apiOptions,
    ),
  };
  for (const callable of callables.filter(hasOwnFunction)) {
    functions[callable.name] = onCall(request =>
      serveRequest(dependencies, callable, request),
    );
  }
  return functions;
}
