import { changeStatusAs } from '../../fixtures/complaints';
import { seedReleasedDatabase } from '../../fixtures/releasedData';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

test('a reopening before the migration keeps a released resolution', async () => {
  await seedReleasedDatabase(server);
  const complaints = await server.readCollection('complaints');
  const { id, userId, resolvedAt, resolutionNote } = complaints.find(
    complaint => complaint.status === 'resolved' && complaint.resolutionNote,
  );

  await changeStatusAs(
    server,
    userId,
    {
      complaintId: id,
      fromStatus: 'resolved',
      toStatus: 'in_progress',
      text: 'The hole is back.',
    },
    resolvedAt.toDate(),
  );

  expect(await server.readCollection(`complaints/${id}/events`)).toContainEqual(
    expect.objectContaining({ toStatus: 'resolved', resolutionNote }),
  );
});
