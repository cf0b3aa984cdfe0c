import { createHmac } from 'node:crypto';
import type { ServerContext } from '../runtime/context';

/** A keyed hash, because phone numbers, codes and addresses are few enough to enumerate. */
export function computeHmac(
  context: Pick<ServerContext, 'getSignInCodeKey'>,
  ...parts: string[]
): string {
  return createHmac('sha256', context.getSignInCodeKey())
    .update(parts.join(':'))
    .digest('hex');
}
