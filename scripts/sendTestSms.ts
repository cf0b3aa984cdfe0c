import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseMobileNumber } from '../domain/auth/phoneNumber';
import { buildGatewayRequest } from '../functions/src/sms/buildGatewayRequest';
import {
  fetchGatewayResponse,
  requireAcceptance,
} from '../functions/src/sms/createSmsGateway';
import { parseSmsConfiguration } from '../functions/src/sms/smsConfiguration';
import { runScript, ScriptError } from './runScript';

const USAGE =
  'Usage: npm run send-test-sms -- --config <SMS_GATEWAY file> --phone <mobile number in international format>';

/** Contains the characters that a wrong encoding corrupts. */
const TEST_TEXT = 'جوار: رسالة تجريبية\nJiwar: "test" & 1+1=2';

async function sendTestSms(): Promise<void> {
  const { config, phone = '' } = parseArgs({
    options: { config: { type: 'string' }, phone: { type: 'string' } },
  }).values;
  const mobileNumber = parseMobileNumber(phone, null);
  if (!config || !mobileNumber) {
    throw new Error(USAGE);
  }
  const configuration = parseSmsConfiguration(await readFile(config, 'utf8'));
  const response = await fetchGatewayResponse(
    buildGatewayRequest(configuration, mobileNumber.e164, TEST_TEXT),
  );
  console.log(`Response with status=${response.status}:\n${response.body}\n`);
  requireAcceptance(configuration, response);
  console.log(`Accepted. The phone must show exactly:\n${TEST_TEXT}`);
}

runScript(() =>
  sendTestSms().catch((error: Error) => {
    throw new ScriptError(error.message);
  }),
);
