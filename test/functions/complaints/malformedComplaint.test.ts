import { subDays } from 'date-fns';
import Papa from 'papaparse';
import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import { closeResolvedComplaints } from '../../../functions/src/complaints/closeResolvedComplaints';
import { JOB_PAGE_SIZE } from '../../../functions/src/database/processQueryInPages';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { seedComplaint } from '../../fixtures/complaints';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function corruptComplaint(complaintId) {
  return server.firestore
    .doc(`complaints/${complaintId}`)
    .update({ statusHistory: 'malformed' });
}

describe('closeResolvedComplaints', () => {
  async function seedResolvedComplaints(complaintCount) {
    const resolvedAt = subDays(new Date(), 15);
    await writeComplaints(
      server,
      Array(complaintCount).fill({ status: 'resolved', resolvedAt }),
    );
    await corruptComplaint('complaint-1');
  }

  test('closes every other complaint, also on later pages', async () => {
    await seedResolvedComplaints(JOB_PAGE_SIZE + 2);

    await closeResolvedComplaints(server.createContext()).catch(() => {});

    const complaints = await server.readCollection('complaints');
    expect(
      complaints.filter(complaint => complaint.status !== 'closed'),
    ).toMatchObject([{ id: 'complaint-1' }]);
  });

  test('rejects with the path of the malformed complaint', async () => {
    await seedResolvedComplaints(2);

    await expect(
      closeResolvedComplaints(server.createContext()),
    ).rejects.toThrow('path=complaints/complaint-1');
  });
});

test('the export marks the row of a malformed complaint', async () => {
  const now = new Date('2027-01-10T08:00:00Z');
  const malformed = await seedComplaint(server, { now });
  const valid = await seedComplaint(server, { now, title: 'Valid title' });
  await corruptComplaint(malformed.complaintId);
  await server.firestore.doc('users/admin').update({ language: 'en' });

  const { csv } = await server.callFunction('admin', 'exportComplaints', {
    fromDate: '2027-01-10',
    toDate: '2027-01-10',
  });

  const { data: rows } = Papa.parse(csv, { header: true });
  expect(
    Object.fromEntries(rows.map(row => [row.Reference, row.Title])),
  ).toEqual({
    [malformed.refNo]: 'This complaint could not be read',
    [valid.refNo]: 'Valid title',
  });
});

test("a malformed complaint does not block its supporter's erasure", async () => {
  const { complaintId } = await seedComplaint(server, { isPublic: true });
  await server.callFunction('citizen-b', 'setComplaintSupport', {
    complaintId,
    hasComplaintSupport: true,
  });
  await corruptComplaint(complaintId);

  await eraseAccountData(server.createContext(), { id: 'citizen-b' });

  expect(await server.readCollection('complaintSupports')).toEqual([]);
});
