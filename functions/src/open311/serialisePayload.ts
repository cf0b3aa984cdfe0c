import xmlbuilder, { type XMLElement } from 'xmlbuilder';

export type Payload =
  string | number | boolean | null | Payload[] | { [name: string]: Payload };

export const MEDIA_TYPES = {
  xml: 'text/xml',
  json: 'application/json',
  geojson: 'application/geo+json',
};

export type ResponseFormat = keyof typeof MEDIA_TYPES;

/** JSON has bare arrays, where XML names each item. */
const ITEM_NAME_BY_LIST_NAME: Record<string, string> = {
  attributes: 'attribute',
  endpoints: 'endpoint',
  errors: 'error',
  formats: 'format',
  service_request_updates: 'request_update',
  service_requests: 'request',
  services: 'service',
};

function appendPayload(element: XMLElement, payload: Payload): void {
  if (payload === null) {
    return;
  }
  if (Array.isArray(payload)) {
    const itemName = ITEM_NAME_BY_LIST_NAME[element.name];
    payload.forEach(item => appendPayload(element.element(itemName), item));
  } else if (typeof payload === 'object') {
    for (const [name, value] of Object.entries(payload)) {
      appendPayload(element.element(name), value);
    }
  } else {
    element.text(String(payload));
  }
}

export function serialisePayload(
  payload: Payload,
  format: ResponseFormat,
  rootName: string,
): string {
  if (format !== 'xml') {
    return JSON.stringify(payload);
  }
  const root = xmlbuilder.create(rootName, {
    encoding: 'UTF-8',
    // Otherwise one stored character that XML forbids would fail the whole list.
    invalidCharReplacement: '\uFFFD',
  });
  appendPayload(root, payload);
  return root.end();
}
