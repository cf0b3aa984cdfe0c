import * as logger from 'firebase-functions/logger';
import { SECOND_MS } from '../../../domain/dateTime';
import type { SmsGateway } from '../runtime/serverDependencies';

/** Shorter than the app's request timeout, so that the app receives `sms-unavailable`. */
const SMS_TIMEOUT_MS = 10 * SECOND_MS;

export interface SmsConfiguration {
  url: string;
  /** The complete value of the Authorization header. */
  authorization: string;
  senderId: string;
}

/** `cause` excludes the response body and the fetch error, which can contain the message or the credentials. */
function reportFailure(cause: string): never {
  logger.error('SMS was not sent', { cause });
  throw new Error(`SMS was not sent: ${cause}`);
}

export function createSmsGateway(
  findConfiguration: () => SmsConfiguration | null,
  timeoutMs = SMS_TIMEOUT_MS,
): SmsGateway {
  return {
    async sendSms(phone, text): Promise<void> {
      const configuration = findConfiguration();
      if (!configuration) {
        reportFailure('SMS_GATEWAY_URL is not set to an https URL');
      }
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(configuration.url, {
        method: 'POST',
        headers: {
          Authorization: configuration.authorization,
          'Content-Type': 'application/json; charset=utf-8',
        },
        body: JSON.stringify({ from: configuration.senderId, to: phone, text }),
        // Following a redirect would send the code to an address that the operator did not configure.
        redirect: 'manual',
        signal,
      }).catch(() =>
        reportFailure(
          signal.aborted
            ? `no response within timeoutMs=${timeoutMs}`
            : 'the connection failed',
        ),
      );
      await response.body?.cancel();
      if (!response.ok) {
        reportFailure(`the gateway returned status=${response.status}`);
      }
    },
  };
}
