import {
  HttpsError,
  onCall,
  type CallableFunction,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type {
  AuthenticatedCallableContract,
  CallableContract,
  CallableInput,
  CallableResult,
  PublicCallableContract,
} from '../../../domain/callableContract';
import { RefusalError, type RefusalReason } from '../../../domain/refusal';
import { authoriseCaller } from './authoriseCaller';
import {
  createServerContext,
  type CallerContext,
  type PublicContext,
} from './context';
import type { ServerDependencies } from './serverDependencies';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

type Handler<Context, Contract extends CallableContract> = (
  context: Context,
  input: CallableInput<Contract>,
) => Promise<CallableResult<Contract>>;

const ERROR_CODE_BY_REASON: Partial<Record<RefusalReason, FunctionsErrorCode>> =
  {
    unauthenticated: 'unauthenticated',
    'permission-denied': 'permission-denied',
    'account-suspended': 'permission-denied',
    'invalid-input': 'invalid-argument',
    'not-found': 'not-found',
    'rate-limited': 'resource-exhausted',
  };

function parseInput<Contract extends CallableContract>(
  contract: Contract,
  data: unknown,
): CallableInput<Contract> {
  const result = contract.inputSchema.safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    const field = issue.path.join('.');
    throw new RefusalError(
      'invalid-input',
      `field=${field} is invalid: ${issue.code}`,
      { field },
    );
  }
  return result.data as CallableInput<Contract>;
}

function createHttpsCallable(
  handleRequest: (data: unknown, uid: string | null) => Promise<unknown>,
): Callable {
  return onCall(async request => {
    try {
      return await handleRequest(request.data, request.auth?.uid ?? null);
    } catch (error) {
      if (error instanceof RefusalError) {
        const code =
          ERROR_CODE_BY_REASON[error.details.reason] ?? 'failed-precondition';
        throw new HttpsError(code, error.message, error.details);
      }
      throw error;
    }
  });
}

export function createPublicCallable<Contract extends PublicCallableContract>(
  dependencies: ServerDependencies,
  contract: Contract,
  handler: Handler<PublicContext, Contract>,
): Callable {
  return createHttpsCallable((data, callerId) =>
    handler(
      { ...createServerContext(dependencies), callerId },
      parseInput(contract, data),
    ),
  );
}

export function createCallable<Contract extends AuthenticatedCallableContract>(
  dependencies: ServerDependencies,
  contract: Contract,
  handler: Handler<CallerContext, Contract>,
): Callable {
  return createHttpsCallable(async (data, uid) => {
    const context = createServerContext(dependencies);
    const caller = await authoriseCaller(context, contract, uid);
    return handler({ ...context, caller }, parseInput(contract, data));
  });
}
