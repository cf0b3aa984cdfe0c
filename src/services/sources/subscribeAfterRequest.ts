import type { Unsubscribe } from '../../platform/device';

/** Calls `subscribe` with the result of `request`, unless the caller has unsubscribed by then. */
export function subscribeAfterRequest<Result>(
  request: Promise<Result>,
  subscribe: (result: Result) => Unsubscribe,
  onError: (error: unknown) => void,
): Unsubscribe {
  let isSubscribed = true;
  let unsubscribe: Unsubscribe | undefined;
  request
    .then(result => {
      if (isSubscribed) {
        unsubscribe = subscribe(result);
      }
    })
    .catch((error: unknown) => isSubscribed && onError(error));
  return () => {
    isSubscribed = false;
    unsubscribe?.();
  };
}
