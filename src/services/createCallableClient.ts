import { httpsCallable } from 'firebase/functions';
import {
  getCallablePath,
  type CallableContract,
  type CallableRequest,
  type CallableResult,
} from '../../domain/callableContract';
import type { FirebaseClients } from '../platform/AppDependencies';
import { awaitResponse, REQUEST_TIMEOUT_MS } from './errors';

type CallableClient<Contract extends CallableContract> = (
  firebase: FirebaseClients,
  request: CallableRequest<Contract>,
) => Promise<CallableResult<Contract>>;

/** Returns a function that calls the server. It rejects with `RefusalError` or `NetworkError`. */
export function createCallableClient<Contract extends CallableContract>(
  contract: Contract,
): CallableClient<Contract> {
  return async (firebase, request) => {
    const sendRequest = httpsCallable(
      firebase.functions,
      getCallablePath(contract),
      {
        timeout: REQUEST_TIMEOUT_MS,
      },
    );
    const response = await awaitResponse(sendRequest(request));
    return contract.resultSchema.parse(
      response.data,
    ) as CallableResult<Contract>;
  };
}
