import type { ServerContext } from '../runtime/context';

/** The gateway certainly did not accept the message. After any other error, it may have. */
export class SmsRejectedError extends Error {}

type SmsOutcome = 'accepted' | 'rejected' | 'unknown';

export async function attemptSms(
  { smsGateway }: Pick<ServerContext, 'smsGateway'>,
  phone: string,
  text: string,
): Promise<SmsOutcome> {
  try {
    await smsGateway.sendSms(phone, text);
    return 'accepted';
  } catch (error) {
    // The gateway adapter logs the cause.
    return error instanceof SmsRejectedError ? 'rejected' : 'unknown';
  }
}
