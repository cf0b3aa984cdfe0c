import type { CallableRequest as HttpsRequest } from 'firebase-functions/https';
import type {
  AuthenticatedCallableContract,
  CallableContract,
  CallableInput,
  CallableResult,
  PublicCallableContract,
} from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import { parseSession, type Session } from '../../../domain/users/session';
import type { Read } from '../database/prefetch';
import { authoriseCaller } from './authoriseCaller';
import type {
  CallerIdContext,
  PublicContext,
  ServerContext,
  SessionContext,
} from './context';
import { getSourceAddress } from './getSourceAddress';

/** A contract with its handler. */
export interface Callable {
  name: string;
  handleRequest(
    context: ServerContext,
    request: HttpsRequest,
  ): Promise<unknown>;
}

type Handler<Context, Contract extends CallableContract> = (
  context: Context,
  input: CallableInput<Contract>,
) => Promise<CallableResult<Contract>>;

/** Lists the handler's reads that depend only on the input and the caller's uid. */
type ListFirstReads<Contract extends CallableContract> = (
  context: CallerIdContext,
  input: CallableInput<Contract>,
) => Read[];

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

function findSession(auth: HttpsRequest['auth']): Session | null {
  return auth ? parseSession(auth.uid, auth.token) : null;
}

export function definePublicCallable<Contract extends PublicCallableContract>(
  contract: Contract,
  handler: Handler<PublicContext, Contract>,
): Callable {
  return {
    name: contract.name,
    handleRequest: (context, { auth, data, rawRequest }) =>
      handler(
        {
          ...context,
          session: findSession(auth),
          sourceAddress: getSourceAddress(rawRequest.headers),
        },
        parseInput(contract, data),
      ),
  };
}

/** Invalid input prefetches nothing. It is refused after the authorisation, whose refusal has precedence. */
function listReadsIfValid(listReads: () => Read[]): Read[] {
  try {
    return listReads();
  } catch (error) {
    if (error instanceof RefusalError) {
      return [];
    }
    throw error;
  }
}

/** A prefetch precedes the authorisation, so its duration could reveal a result to a role that is refused. */
function hasRefusedRoleClaim(
  { allowedRoles }: AuthenticatedCallableContract,
  auth: HttpsRequest['auth'],
): boolean {
  const role = auth?.token.role;
  return role !== undefined && !allowedRoles.includes(role);
}

/** The result of `listFirstReads` is prefetched with the caller's account, which saves a round trip. */
export function defineCallable<Contract extends AuthenticatedCallableContract>(
  contract: Contract,
  handler: Handler<SessionContext, Contract>,
  listFirstReads?: ListFirstReads<Contract>,
): Callable {
  return {
    name: contract.name,
    async handleRequest(context, { auth, data }) {
      const session = findSession(auth);
      const firstReads =
        session && listFirstReads && !hasRefusedRoleClaim(contract, auth)
          ? listReadsIfValid(() =>
              listFirstReads(
                { ...context, caller: { id: session.uid } },
                parseInput(contract, data),
              ),
            )
          : [];
      const callerContext = await authoriseCaller(
        context,
        contract,
        session,
        firstReads,
      );
      return handler(callerContext, parseInput(contract, data));
    },
  };
}
