import * as z from 'zod';
import { SECOND_MS } from '../../../domain/dateTime';
import type { Logger } from '../runtime/logger';
import type { SmsGateway } from '../runtime/serverDependencies';
import { SmsRejectedError } from './attemptSms';
import { buildGatewayRequest } from './buildGatewayRequest';
import {
  parseSmsConfiguration,
  type SmsConfiguration,
} from './smsConfiguration';

/** Longer than the connection timeout of `fetch` (10 s), and shorter than the app's request timeout. */
const SMS_TIMEOUT_MS = 15 * SECOND_MS;

/** Failures of name resolution, connection and certificate validation, which precede the request. */
const UNSENT_ERROR_CODE_PATTERN =
  /^(ENOTFOUND|EAI_AGAIN|ECONNREFUSED|UND_ERR_CONNECT_TIMEOUT|UNABLE_TO_VERIFY_LEAF_SIGNATURE)$|CERT/;

const fetchErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

interface GatewayResponse {
  status: number;
  body: string;
}

/** Keeps only the code of `error`, whose message can contain the credentials. */
function convertFetchError(error: unknown): Error {
  const code = fetchErrorSchema.safeParse(error).data?.cause.code ?? 'unknown';
  const message = `the connection failed with code=${code}`;
  return UNSENT_ERROR_CODE_PATTERN.test(code)
    ? new SmsRejectedError(message)
    : new Error(message);
}

export async function fetchGatewayResponse(
  request: Request,
  timeoutMs = SMS_TIMEOUT_MS,
): Promise<GatewayResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // Following a redirect would send the code to an address that the operator did not configure.
    const response = await fetch(request, { redirect: 'manual', signal });
    return { status: response.status, body: await response.text() };
  } catch (error) {
    throw signal.aborted
      ? new Error(`no response within timeoutMs=${timeoutMs}`)
      : convertFetchError(error);
  }
}

/** No error quotes `body`, in which a gateway can echo the number and the text. */
export function requireAcceptance(
  { successPattern }: SmsConfiguration,
  { status, body }: GatewayResponse,
): void {
  const message = `the gateway returned status=${status}`;
  // A server or its proxy can fail after the message has left. Only 503 declines the request.
  if (status >= 500 && status !== 503) {
    throw new Error(message);
  }
  if (status >= 300) {
    throw new SmsRejectedError(message);
  }
  if (!new RegExp(successPattern).test(body.trim())) {
    throw new SmsRejectedError(
      `${message} with a body that does not match successPattern`,
    );
  }
}

/** `getConfigurationJson` is called for each message, because secrets are readable only during a request. */
export function createSmsGateway(
  getConfigurationJson: () => string,
  logger: Logger,
  timeoutMs?: number,
): SmsGateway {
  return {
    async sendSms(phone, text): Promise<void> {
      try {
        const configuration = parseSmsConfiguration(getConfigurationJson());
        const request = buildGatewayRequest(configuration, phone, text);
        requireAcceptance(
          configuration,
          await fetchGatewayResponse(request, timeoutMs),
        );
      } catch (error) {
        logger.logError(
          error instanceof SmsRejectedError
            ? 'SMS was not sent'
            : 'SMS was not confirmed',
          { cause: (error as Error).message },
        );
        throw error;
      }
    },
  };
}
