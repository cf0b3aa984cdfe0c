import { MAX_EXPORT_ROW_COUNT } from '../../../domain/complaints/complaintLimits';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { buildErrorResponse, setUpOpen311 } from './setUpOpen311';

const { server, sendRequest, createKey } = setUpOpen311();

test('a layer has the requests of every page', async () => {
  await writeComplaints(server, Array(1001).fill({ isPublic: false }));

  const { json } = await sendRequest('requests.geojson', await createKey());

  expect(json.features).toHaveLength(1001);
});

test('a layer above the limit is refused', async () => {
  const { firestore } = server;
  const createdAt = new Date();
  const batch = firestore.batch();
  for (let index = 0; index <= MAX_EXPORT_ROW_COUNT; index += 1) {
    batch.set(firestore.doc(`publicComplaints/${index}`), { createdAt });
  }
  await batch.commit();

  expect(await sendRequest('requests.geojson')).toMatchObject(
    buildErrorResponse(400, `more than ${MAX_EXPORT_ROW_COUNT}`),
  );
});

test('with page_size, a layer links its next page', async () => {
  await writeComplaints(server, [{}, {}]);

  const { json, headers } = await sendRequest('requests.geojson?page_size=1');

  expect(json.features).toHaveLength(1);
  expect(headers.Link).toContain('requests.geojson?page_size=1&cursor=');
});
