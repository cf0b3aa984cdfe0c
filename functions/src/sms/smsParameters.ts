import { defineSecret, defineString } from 'firebase-functions/params';
import type { SmsConfiguration } from './createSmsGateway';

const SMS_GATEWAY_URL = defineString('SMS_GATEWAY_URL', { default: '' });
const SMS_SENDER_ID = defineString('SMS_SENDER_ID', { default: 'Jiwar' });
export const SMS_GATEWAY_AUTHORIZATION = defineSecret(
  'SMS_GATEWAY_AUTHORIZATION',
);

/** Returns null unless the URL uses HTTPS. Parameters are readable only during a request. */
export function findSmsConfiguration(): SmsConfiguration | null {
  const url = SMS_GATEWAY_URL.value();
  if (!url.startsWith('https://')) {
    return null;
  }
  return {
    url,
    authorization: SMS_GATEWAY_AUTHORIZATION.value().trim(),
    senderId: SMS_SENDER_ID.value(),
  };
}
