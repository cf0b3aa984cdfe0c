import {
  DEMO_PROJECT_ID,
  EMULATOR_HOST,
  EMULATOR_PORTS,
} from './emulatorConfig';

const DOCUMENTS_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}/v1/projects/${DEMO_PROJECT_ID}/databases/(default)/documents`;

export interface RestString {
  stringValue: string;
}

interface RestDocument<Fields> {
  /** The resource name, which ends with the document id. */
  name: string;
  fields: Fields;
}

/** Runs a query as the emulator's owner, so the security rules need no dev exception. */
export async function runOwnerQuery<Fields>(
  structuredQuery: object,
): Promise<RestDocument<Fields>[]> {
  const response = await fetch(`${DOCUMENTS_URL}:runQuery`, {
    method: 'POST',
    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ structuredQuery }),
  });
  if (!response.ok) {
    throw new Error(`runQuery failed with status=${response.status}`);
  }
  const rows = (await response.json()) as { document?: RestDocument<Fields> }[];
  return rows.flatMap(row => row.document ?? []);
}
