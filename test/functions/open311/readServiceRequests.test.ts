import { getShareResponse } from '../../../functions/src/sharing/getShareResponse';
import {
  buildRefNo,
  buildStoredPhoto,
  OWNER_NAME,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { INSIDE_SERVICE_AREA } from '../../fixtures/complaints';
import { writeGroup } from '../../fixtures/duplicates';
import {
  buildErrorResponse,
  listSequenceNumbers,
  setUpOpen311,
} from './setUpOpen311';

const { server, sendRequest, createKey } = setUpOpen311();

const now = new Date('2027-06-01T00:00:00Z');

function buildHistory(
  createdDate,
  status = 'submitted',
  changedDate = createdDate,
) {
  const changedAt = new Date(changedDate);
  return {
    status,
    createdAt: new Date(createdDate),
    modifiedAt: changedAt,
    statusHistory: [{ status, changedAt }],
  };
}

test('a keyless request has exactly the fields of the specification', async () => {
  await writeComplaint(server, {
    ...buildHistory('2027-05-01', 'resolved', '2027-05-03'),
    resolutionNote: 'Filled.',
  });

  const { json } = await sendRequest(`requests/${buildRefNo(1)}.json?lang=en`);

  expect(json).toEqual([
    {
      service_request_id: buildRefNo(1),
      status: 'closed',
      status_notes: 'Resolved: Filled.',
      service_name: 'Pothole',
      service_code: 'roads-pothole',
      description: 'Cars swerve into the other lane to avoid it.',
      agency_responsible: 'Roads',
      service_notice: null,
      requested_datetime: '2027-05-01T00:00:00.000Z',
      updated_datetime: '2027-05-03T00:00:00.000Z',
      expected_datetime: null,
      address: null,
      address_id: null,
      zipcode: null,
      lat: INSIDE_SERVICE_AREA.lat,
      long: INSIDE_SERVICE_AREA.lng,
      media_url: null,
    },
  ]);
});

describe('a list', () => {
  const eightServiceCodes = 'a,b,c,d,e,f,roads-sign,roads-pothole';

  beforeEach(() =>
    writeComplaints(server, [
      buildHistory('2027-01-01', 'resolved', '2027-05-25'),
      buildHistory('2027-04-01', 'rejected', '2027-05-22'),
      { ...buildHistory('2027-05-01'), categoryId: 'roads-sign' },
      buildHistory('2027-05-01', 'in_progress'),
    ]),
  );

  test.each([
    ['', [4, 3, 2]],
    ['status=&service_code=&start_date=&jurisdiction_id=any', [4, 3, 2]],
    ['status=open', [4, 3]],
    ['status=closed', [2]],
    ['status=open&status=CLOSED', [4, 3, 2]],
    ['service_code=roads-sign, absent', [3]],
    [`service_code=${eightServiceCodes}&status=closed`, [2]],
    ['start_date=2027-01-01T00:00:00Z', [2, 1]],
    ['end_date=2027-04-01T03:59:59+04:00', [1]],
    ['end_date=2027-04-01T03:59+04:00', [1]],
    ['start_date=2027-04-01T00:00:00Z&end_date=2027-04-01T00:00:00Z', [2]],
    ['updated_after=2027-05-20T00:00:00Z', [2, 1]],
    [
      'updated_after=2027-05-01T00:00:00Z&status=open&service_code=roads-sign',
      [3],
    ],
    ['updated_after=2027-05-20T00:00:00Z&end_date=2027-02-01T00:00:00Z', [1]],
    [`service_request_id=${buildRefNo(1)},${buildRefNo(9)}&status=open`, [1]],
    ['page_size=2&page=2', [2]],
  ])(
    'with the query "%s" has the requests %j, with or without a key',
    async (query, expected) => {
      const { apiKey } = await createKey();

      const responses = await Promise.all([
        sendRequest(`requests.json?${query}`, { now }),
        sendRequest(`requests.json?${query}`, { now, apiKey }),
      ]);

      expect(responses.map(listSequenceNumbers)).toEqual([expected, expected]);
    },
  );

  test.each([
    ['', [4, 3, 2]],
    ['&updated_after=2027-01-01T00:00:00Z', [3, 4, 2, 1]],
  ])(
    'links its pages across equal times, with the query "%s"',
    async (query, expected) => {
      const sequenceNumbers = [];

      for (let url = `requests.json?page_size=1${query}`; url;) {
        const response = await sendRequest(url, { now });
        sequenceNumbers.push(...listSequenceNumbers(response));
        url = response.headers.Link?.match(/^<(.+)>; rel="next"$/)[1];
      }

      expect(sequenceNumbers).toEqual(expected);
    },
  );

  test('as GeoJSON has filtered points with the longitude first', async () => {
    const { json } = await sendRequest('requests.geojson?status=closed', {
      now,
    });

    expect(json).toMatchObject({
      type: 'FeatureCollection',
      name: 'requests',
      features: [
        {
          type: 'Feature',
          geometry: {
            type: 'Point',
            coordinates: [INSIDE_SERVICE_AREA.lng, INSIDE_SERVICE_AREA.lat],
          },
          properties: {
            service_request_id: buildRefNo(2),
            detailed_status: 'rejected',
          },
        },
      ],
    });
  });

  test('omits and logs a malformed document', async () => {
    const path = 'publicComplaints/complaint-3';
    await server.firestore.doc(path).update({ title: null });

    const response = await sendRequest('requests.json', { now });

    expect(listSequenceNumbers(response)).toEqual([4, 2]);
    expect(server.logEntries).toMatchObject([{ path }]);
  });
});

test('a list has at most 1,000 requests', async () => {
  await writeComplaints(server, Array(1001).fill({ isPublic: false }));

  const { json, headers } = await sendRequest(
    'requests.json',
    await createKey(),
  );

  expect(json).toHaveLength(1000);
  expect(headers.Link).toContain('cursor=');
});

test.each([
  ['status=fixed', 'status is invalid'],
  ['start_date=2027-01-01', 'start_date is invalid'],
  ['updated_after=0000-01-01T00:00:00Z', 'updated_after is invalid'],
  ['start_date=2027-01-01T00:00:00Z&end_date=2027-04-01T00:00:01Z', '90 days'],
  ['start_date=2027-01-02T00:00:00Z&end_date=2027-01-01T00:00:00Z', '90 days'],
  ['page_size=1001', 'page_size is invalid'],
  ['page=3', 'Link header'],
  ['cursor=a/b', 'cursor is invalid'],
  ['lang=fr', 'lang is invalid'],
])('refuses the query "%s"', async (query, expectedText) => {
  expect(await sendRequest(`requests.json?${query}`)).toMatchObject(
    buildErrorResponse(400, expectedText),
  );
});

describe('a key', () => {
  test.each([
    ['roads', [1]],
    [null, [2, 1]],
  ])(
    'for departmentId=%s reads the private complaints %j',
    async (departmentId, expected) => {
      await writeComplaints(server, [
        { isPublic: false },
        { isPublic: false, departmentId: 'water' },
      ]);

      const response = await sendRequest(
        'requests.json',
        await createKey(departmentId),
      );

      expect(listSequenceNumbers(response)).toEqual(expected);
    },
  );

  test("gets 404 for another department's complaint", async () => {
    await writeComplaint(server, { isPublic: false });

    const response = await sendRequest(
      `requests/${buildRefNo(1)}.json`,
      await createKey('water'),
    );

    expect(response).toMatchObject(buildErrorResponse(404, 'not found'));
  });

  test("reads the address note but not the owner's identity", async () => {
    await writeComplaint(server, { isPublic: false, addressNote: 'Way 3021' });

    const { body } = await sendRequest(
      'requests.json?extensions=true',
      await createKey(),
    );

    expect(body).toContain('Way 3021');
    expect(body).not.toMatch(new RegExp(`${OWNER_NAME}|citizen-a|92000001`));
  });

  test("reads a duplicate's primary", async () => {
    await writeGroup(server, [{}]);

    const { json } = await sendRequest(
      'requests.json?extensions=true',
      await createKey(),
    );

    expect(json.map(request => request.extended_attributes)).toMatchObject([
      { primary_service_request_id: buildRefNo(1) },
      { primary_service_request_id: null },
    ]);
  });
});

describe('media_url', () => {
  async function fetchMediaUrl(options) {
    return (await sendRequest('requests.json', options)).json[0].media_url;
  }

  function fetchPhoto(url) {
    return getShareResponse(server.createContext(), url.split('/share')[1]);
  }

  const attachments = [buildStoredPhoto('first')];

  test('serves the photo', async () => {
    await writeComplaint(server, { attachments });

    expect(await fetchPhoto(await fetchMediaUrl())).toMatchObject({
      status: 200,
    });
  });

  test('returns 404 after the photo is hidden', async () => {
    await writeComplaint(server, { attachments });
    const url = await fetchMediaUrl();

    await writeComplaint(server, {
      attachments,
      hiddenAttachmentIds: ['first'],
    });

    expect(await fetchPhoto(url)).toMatchObject({ status: 404 });
  });

  test('is null for a private complaint', async () => {
    await writeComplaint(server, { attachments, isPublic: false });

    expect(await fetchMediaUrl(await createKey())).toBeNull();
  });
});
