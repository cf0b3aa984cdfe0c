import { DEMO_SETTINGS } from '../../../dev/seed/governorate';
import { OUTSIDE_SERVICE_AREA, seedComplaint } from '../../fixtures/complaints';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const FIRST_REVISION = { revision: 1, lastEditId: null };

function updateSettings(changes) {
  return server.callFunction('admin', 'updateSettings', changes);
}

test.each([
  [{ nameEn: ' Muscat ' }, { nameEn: 'Muscat' }],
  [{ timeZone: 'asia/riyadh' }, { timeZone: 'Asia/Riyadh' }],
  [{ defaultPhoneRegion: 'ae' }, { defaultPhoneRegion: 'AE' }],
  [{ contactPhone: '٢٤٠٠-١١ ٢٢' }, { contactPhone: '24001122' }],
  [{ contactEmail: '' }, { contactEmail: null }],
  [{ domesticSmsDailyBudget: 500 }, {}],
])(
  'the change %j alters only %j in the public settings',
  async (changes, expected) => {
    await updateSettings(changes);

    expect(await server.readDocument('settings/public')).toEqual({
      ...DEMO_SETTINGS,
      ...expected,
      ...FIRST_REVISION,
    });
  },
);

test('a change of one SMS budget keeps the other', async () => {
  await updateSettings({ foreignSmsDailyBudget: 0 });

  await updateSettings({ domesticSmsDailyBudget: 500 });

  expect(await server.readDocument('settings/private')).toEqual({
    domesticSmsDailyBudget: 500,
    foreignSmsDailyBudget: 0,
    reservedSmsDailyBudget: 500,
    queuedSmsDailyBudget: 5000,
    hourlyCodesPerAddress: 200,
  });
});

test('a Feature is stored as its geometry', async () => {
  await updateSettings({
    serviceArea: `\uFEFF{"type":"Feature","geometry":${DEMO_SETTINGS.serviceArea}}`,
  });

  expect(await server.readDocument('settings/public')).toEqual({
    ...DEMO_SETTINGS,
    ...FIRST_REVISION,
  });
});

test.each([
  [
    { center: OUTSIDE_SERVICE_AREA },
    'invalid-service-area',
    { defect: 'center-outside' },
  ],
  [
    { serviceArea: '{"type":"Polygon","coordinates":[[[0,0],[1,0],[1,1]]]}' },
    'invalid-service-area',
    { defect: 'center-outside' },
  ],
  [
    { serviceArea: '{"type":' },
    'invalid-service-area',
    { defect: 'malformed' },
  ],
  [{ timeZone: 'Muscat' }, 'invalid-time-zone', { field: 'timeZone' }],
  [
    { defaultPhoneRegion: 'Oman' },
    'invalid-input',
    { field: 'defaultPhoneRegion' },
  ],
  [{ workingDays: [] }, 'invalid-input', { field: 'workingDays' }],
])('the change %j is refused with %s', async (changes, reason, details) => {
  await expect(updateSettings(changes)).rejects.toMatchObject(
    buildRefusal(reason, details),
  );
});

describe('without settings', () => {
  beforeEach(() => server.firestore.doc('settings/public').delete());

  test('a subset leaves the service closed', async () => {
    await updateSettings({ nameEn: 'Muscat' });

    await expect(seedComplaint(server)).rejects.toMatchObject(
      buildRefusal('service-not-open'),
    );
  });

  test('complete settings open the service', async () => {
    await updateSettings(DEMO_SETTINGS);

    await expect(seedComplaint(server)).resolves.toHaveProperty('refNo');
  });
});
