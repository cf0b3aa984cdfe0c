import { readDatabase } from '../../fixtures/databaseScan';
import { setUpCallables } from './setUpCallables';
import { seedValidCalls } from './validCalls';

const { server, getCallOutcome } = setUpCallables();

async function addUnknownField(references) {
  const batch = server.firestore.batch();
  references.forEach(reference =>
    batch.update(reference, { laterVersionField: true }),
  );
  await batch.commit();
}

test('only account deletion erases a stored field that it does not know', async () => {
  const calls = await seedValidCalls(server);
  let references = Object.keys(await readDatabase(server)).map(path =>
    server.firestore.doc(path),
  );
  await addUnknownField(references);

  const erasures = [];
  for (const [uid, name, request] of calls) {
    await getCallOutcome(uid, name, request);
    const snapshots = await server.firestore.getAll(...references);
    for (const snapshot of snapshots) {
      if (snapshot.exists && !snapshot.get('laterVersionField')) {
        erasures.push(`${name} ${snapshot.ref.path}`);
      }
    }
    references = snapshots
      .filter(snapshot => snapshot.get('laterVersionField'))
      .map(snapshot => snapshot.ref);
  }

  expect(erasures).toEqual(['deleteAccount users/citizen-a']);
});
