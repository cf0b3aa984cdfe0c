import example from '../../../docs/sms-gateways/twilio.json';
import { parseSmsConfiguration } from '../../../functions/src/sms/smsConfiguration';

test('accepts a file with a byte order mark and a final newline', () => {
  expect(parseSmsConfiguration(`\uFEFF${JSON.stringify(example)}\r\n`)).toEqual(
    example,
  );
});

test('does not quote malformed JSON', () => {
  expect(() => parseSmsConfiguration('{"password": secret}')).toThrow(
    /^SMS_GATEWAY is not valid JSON$/,
  );
});

test.each([
  ['SMS_GATEWAY.url', { url: 'http://sms.example/send' }],
  ['SMS_GATEWAY.url', { url: 'http://127.0.0.1.sms.example/send' }],
  ['SMS_GATEWAY.url', { url: 'https://user:secret@sms.example/send' }],
  [
    'SMS_GATEWAY.headers.Authorization',
    { headers: { Authorization: 'Basic YWJj\nZGVm' } },
  ],
  ['SMS_GATEWAY.encoding', { method: 'GET' }],
  ['SMS_GATEWAY.parameters', { parameters: { Body: '{{text}}' } }],
  ['SMS_GATEWAY.parameters', { parameters: { To: '{{phone}}' } }],
  [
    'SMS_GATEWAY.parameters',
    { parameters: { ...example.parameters, From: '{{sender}}' } },
  ],
  [
    'SMS_GATEWAY.parameters',
    { parameters: { ...example.parameters, From: ['Jiwar'] } },
  ],
  ['SMS_GATEWAY.successPattern', { successPattern: '(' }],
  ['SMS_GATEWAY.successPattern', { successPattern: undefined }],
  ['"header"', { header: {} }],
])('names %s for the change %j', (expectedName, changes) => {
  expect(() =>
    parseSmsConfiguration(JSON.stringify({ ...example, ...changes })),
  ).toThrow(expectedName);
});
