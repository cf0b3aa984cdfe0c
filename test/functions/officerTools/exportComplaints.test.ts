import Papa from 'papaparse';
import { MAX_EXPORT_ROW_COUNT } from '../../../domain/complaints/complaintLimits';
import { COMPLAINT_EXPORT_PAGE_SIZE } from '../../../functions/src/officerTools/exportComplaints';
import {
  buildRefNo,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { seedComplaint } from '../../fixtures/complaints';
import { writeGroup } from '../../fixtures/duplicates';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const SUBMITTED_AT = new Date('2027-03-10T08:00:00Z');

function exportMarch(uid = 'admin', input = {}) {
  return server.callFunction(uid, 'exportComplaints', {
    fromDate: '2027-03-01',
    toDate: '2027-03-31',
    ...input,
  });
}

async function exportRows() {
  return Papa.parse((await exportMarch()).csv, { header: true }).data;
}

beforeEach(() =>
  server.firestore.doc('users/admin').update({ language: 'en' }),
);

test('a row has no personal field', async () => {
  await seedComplaint(server, { now: SUBMITTED_AT, addressNote: 'Villa 12' });

  expect(await exportRows()).toEqual([
    {
      Reference: 'C-2027-000001',
      Department: 'Roads',
      Category: 'Pothole',
      Title: 'Deep pothole by the market',
      Status: 'Submitted',
      Supporters: '0',
      Submitted: '2027-03-10',
      Due: '2027-03-17',
      Resolved: '',
      Rating: '',
      Latitude: '23.599',
      Longitude: '58.431',
      Channel: 'App',
      Urgent: 'No',
      'Primary reference': '',
      Public: 'No',
    },
  ]);
});

test("a duplicate's row has the reference of a primary outside the period", async () => {
  await writeGroup(server, [{ createdAt: SUBMITTED_AT }], {
    createdAt: new Date('2027-02-01'),
  });

  expect(await exportRows()).toMatchObject([
    { Reference: buildRefNo(2), 'Primary reference': buildRefNo(1) },
  ]);
});

test.each([
  [{ channel: 'open311' }, { Channel: 'Open311' }],
  [{ isUrgent: true }, { Urgent: 'Yes' }],
  [{ isPublic: true }, { Public: 'Yes' }],
  [{ isPublic: true, hidden: true }, { Public: 'No' }],
  [{ lng: -6.84 }, { Longitude: '-6.84' }],
])('%j is exported as %j', async (fields, expected) => {
  await writeComplaint(server, { ...fields, createdAt: SUBMITTED_AT });

  expect(await exportRows()).toMatchObject([expected]);
});

test('an Arabic file starts with the byte order mark that Excel needs', async () => {
  expect((await exportMarch('officer-roads')).csv).toMatch(
    /^\uFEFF"الرقم المرجعي"/,
  );
});

test.each([
  ['=1+1+1', "'=1+1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['＝1+1+1', "'＝1+1+1"],
  ['حفرة "عميقة", جدًا', 'حفرة "عميقة", جدًا'],
])('the title %s is exported as the text %s', async (title, expected) => {
  await seedComplaint(server, { now: SUBMITTED_AT, title });

  expect(await exportRows()).toMatchObject([{ Title: expected }]);
});

test.each([
  ['officer-roads', 1],
  ['officer-water', 0],
  ['admin', 1],
])('%s exports %i rows for a roads complaint', async (uid, expected) => {
  await seedComplaint(server, { now: SUBMITTED_AT });

  expect((await exportMarch(uid)).rowCount).toBe(expected);
});

test('the range includes both of its dates in local time', async () => {
  for (const localTime of [
    '02-28T23:59',
    '03-01T00:00',
    '03-31T23:59',
    '04-01T00:00',
  ]) {
    await seedComplaint(server, { now: new Date(`2027-${localTime}+04:00`) });
  }

  expect(await exportRows()).toMatchObject([
    { Submitted: '2027-03-01' },
    { Submitted: '2027-03-31' },
  ]);
});

describe('more than a page of complaints with the same time', () => {
  beforeEach(() =>
    writeComplaints(
      server,
      Array(COMPLAINT_EXPORT_PAGE_SIZE + 1).fill({
        createdAt: SUBMITTED_AT,
        isPublic: false,
      }),
    ),
  );

  async function exportPages() {
    const firstPage = await exportMarch('admin', { page: { cursor: null } });
    const page = { cursor: firstPage.nextCursor };
    return [firstPage, await exportMarch('admin', { page })];
  }

  test('the pages concatenate to the file of a call without pages', async () => {
    const [firstPage, lastPage] = await exportPages();

    expect(lastPage).toMatchObject({ rowCount: 1, nextCursor: null });
    expect(firstPage.csv + lastPage.csv).toBe((await exportMarch()).csv);
  });

  test('each page is audited', async () => {
    await exportPages();

    const { docs } = await server.firestore.collection('auditLog').get();
    expect(docs.map(entry => entry.get('details.rowCount')).sort()).toEqual([
      1,
      COMPLAINT_EXPORT_PAGE_SIZE,
    ]);
  });
});

test('refuses a range beyond the row limit', async () => {
  const batch = server.firestore.batch();
  for (let index = 0; index <= MAX_EXPORT_ROW_COUNT; index += 1) {
    batch.set(server.firestore.doc(`complaints/${index}`), {
      createdAt: SUBMITTED_AT,
    });
  }
  await batch.commit();

  await expect(exportMarch()).rejects.toMatchObject(
    buildRefusal('export-too-large'),
  );
});
