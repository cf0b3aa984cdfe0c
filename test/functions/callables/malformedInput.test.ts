import fc from 'fast-check';
import { seedSchedule } from '../../fixtures/appointments';
import { readDatabase } from '../../fixtures/databaseScan';
import { buildPhotoInput } from '../../fixtures/media';
import { buildTicketInput } from '../../fixtures/supportTickets';
import { setUpCallables } from './setUpCallables';
import { seedValidCalls } from './validCalls';

const { server, callableNames, getCallOutcome } = setUpCallables();

const SEED = 20270107;
const RUNS_PER_FIELD = 4;

const VALUES_BY_TYPE = {
  string: fc.string(),
  number: fc.double(),
  boolean: fc.boolean(),
  array: fc.array(fc.jsonValue({ maxDepth: 1 })),
  object: fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 1 })),
};

/** Text that some fields accept and others refuse. */
const EDGE_CASE_TEXT = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.constantFrom(
    '',
    '..',
    'a/b',
    '__name__',
    'constructor',
    'absent',
    'null\u0000byte',
    'unpaired \uD83D',
    '2027-02-30',
    '2999-12-31',
    'ع'.repeat(1000),
  ),
);

function getJsonType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns `value` itself and every value nested in it, each with its path. */
function listFields(value, path = []) {
  if (value === undefined || value === null) {
    return [];
  }
  const children = typeof value === 'object' ? Object.entries(value) : [];
  return [
    { path, value },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

function replaceField(parent, [key, ...remainingPath], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[key] = replaceField(parent[key], remainingPath, replacement);
  return copy;
}

function generateInvalidValue(validValue) {
  const validType = getJsonType(validValue);
  const otherTypes = Object.keys(VALUES_BY_TYPE).filter(
    type => type !== validType,
  );
  const oversizedValue = {
    string: fc
      .constantFrom('9', 'a', 'ع')
      .map(character => character.repeat(600_000)),
    number: fc.constantFrom(
      Number.MAX_SAFE_INTEGER,
      -1e9,
      1e300,
      Infinity,
      NaN,
    ),
    array: fc.constant(Array(1000).fill(validValue[0])),
  }[validType];
  const mistypedValue = fc.oneof(
    ...otherTypes.map(type => VALUES_BY_TYPE[type]),
  );
  return oversizedValue
    ? fc.oneof(mistypedValue, oversizedValue)
    : mistypedValue;
}

/** Sends the call with one of `fields` replaced, and passes each outcome to `isExpectedOutcome`. */
function assertWithReplacedFields(
  [uid, name, request],
  fields,
  generateValue,
  isExpectedOutcome,
) {
  const requests = fc
    .constantFrom(...fields)
    .chain(({ path, value }) =>
      generateValue(value).map(replacement =>
        replaceField(request, path, replacement),
      ),
    );
  return fc.assert(
    fc.asyncProperty(fc.constant(name), requests, async (callableName, data) =>
      isExpectedOutcome(await getCallOutcome(uid, callableName, data)),
    ),
    { seed: SEED, numRuns: fields.length * RUNS_PER_FIELD, endOnFailure: true },
  );
}

test('every callable has a valid request, which succeeds', async () => {
  const outcomes = {};

  for (const [uid, name, request] of await seedValidCalls(server)) {
    outcomes[name] = await getCallOutcome(uid, name, request);
  }

  expect(outcomes).toEqual(
    Object.fromEntries(callableNames.map(name => [name, 'fulfilled'])),
  );
});

test('a mistyped or oversized field is refused without a write', async () => {
  const calls = await seedValidCalls(server);
  const initialDocuments = await readDatabase(server);

  await Promise.all(
    calls.map(call =>
      assertWithReplacedFields(
        call,
        listFields(call[2]),
        generateInvalidValue,
        outcome => outcome.startsWith('invalid-'),
      ),
    ),
  );

  expect(await readDatabase(server)).toEqual(initialDocuments);
});

test('unusual text in any field gives a result or a typed refusal', async () => {
  for (const call of await seedValidCalls(server)) {
    const textFields = listFields(call[2]).filter(
      ({ value }) => typeof value === 'string',
    );
    if (textFields.length > 0) {
      await assertWithReplacedFields(
        call,
        textFields,
        () => EDGE_CASE_TEXT,
        outcome => typeof outcome === 'string',
      );
    }
  }
});

test.each(['0000-01-01T0000Z', '9999-12-31T2359Z'])(
  'a slot that starts at %s is unavailable',
  async start => {
    await seedSchedule(server);

    const outcome = await getCallOutcome('citizen-a', 'bookAppointment', {
      requestId: 'first',
      slotId: `roads-permit_${start}_30`,
    });

    expect(outcome).toBe('slot-unavailable');
  },
);

test.each([
  ['token', 'registerPushToken', { token: '\uD83D' }],
  [
    'requestId',
    'createSupportTicket',
    buildTicketInput({ requestId: '\uD83D' }),
  ],
  [
    'url',
    'createSupportTicket',
    buildTicketInput({
      attachments: [buildPhotoInput({ url: 'mem://\uD83D' })],
    }),
  ],
])('an unpaired surrogate in %s is refused', async (_, name, request) => {
  expect(await getCallOutcome('citizen-a', name, request)).toBe(
    'invalid-input',
  );
});
