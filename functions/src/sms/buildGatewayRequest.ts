import {
  PLACEHOLDER_PATTERN,
  type Placeholder,
  type SmsConfiguration,
} from './smsConfiguration';

/** Substitutes in decoded strings and in one pass, so that `text` is never read as syntax or as a placeholder. */
function fillPlaceholders(
  parameters: SmsConfiguration['parameters'],
  phone: string,
  text: string,
): SmsConfiguration['parameters'] {
  const values: Record<Placeholder, string> = {
    phone,
    phoneDigits: phone.replace('+', ''),
    text,
    textUtf16Hex: Buffer.from(text, 'utf16le').swap16().toString('hex'),
  };
  return JSON.parse(JSON.stringify(parameters), (_key, value: unknown) =>
    typeof value === 'string'
      ? value.replace(
          PLACEHOLDER_PATTERN,
          (_match, name: Placeholder) => values[name],
        )
      : value,
  );
}

function encodeForm(parameters: SmsConfiguration['parameters']): string {
  return new URLSearchParams(
    Object.entries(parameters).map(([name, value]): [string, string] => [
      name,
      String(value),
    ]),
  ).toString();
}

export function buildGatewayRequest(
  configuration: SmsConfiguration,
  phone: string,
  text: string,
): Request {
  const { method, url, encoding } = configuration;
  const parameters = fillPlaceholders(configuration.parameters, phone, text);
  const headers = new Headers(configuration.headers);
  if (encoding === 'query') {
    const separator = url.includes('?') ? '&' : '?';
    return new Request(url + separator + encodeForm(parameters), {
      method,
      headers,
    });
  }
  const [contentType, body] =
    encoding === 'json'
      ? ['application/json; charset=utf-8', JSON.stringify(parameters)]
      : ['application/x-www-form-urlencoded', encodeForm(parameters)];
  if (!headers.has('Content-Type')) {
    headers.set('Content-Type', contentType);
  }
  return new Request(url, { method, headers, body });
}
