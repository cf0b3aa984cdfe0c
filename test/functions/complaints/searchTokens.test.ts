import { listComplaintTokenGroups } from '../../../domain/complaints/complaintSearch';
import { seedComplaint } from '../../fixtures/complaints';
import { seedMigratedDatabase } from '../../fixtures/releasedData';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

async function searchRefNos(searchText) {
  const [tokens] = listComplaintTokenGroups(searchText);
  const { docs } = await server.firestore
    .collection('complaints')
    .where('searchTokens', 'array-contains-any', tokens)
    .orderBy('createdAt', 'desc')
    .get();
  return docs.map(snapshot => snapshot.get('refNo'));
}

test('a submission stores its search tokens', async () => {
  const { refNo } = await seedComplaint(server);

  expect(await searchRefNos('swerve')).toEqual([refNo]);
});

test('the migration makes a released complaint searchable', async () => {
  await seedMigratedDatabase(server);

  expect(await searchRefNos('000004')).toEqual(['C-2027-000004']);
});
