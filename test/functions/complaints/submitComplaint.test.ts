import { addHours, addMinutes } from 'date-fns';
import {
  buildSubmission,
  OUTSIDE_SERVICE_AREA,
  seedComplaint,
} from '../../fixtures/complaints';
import {
  buildAudioInput,
  buildPhotoInput,
  buildVideoInput,
} from '../../fixtures/media';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();
const NOW = new Date('2027-03-10T08:00:00Z');

function submitAtFixedTime(overrides = {}) {
  return seedComplaint(server, { now: NOW, ...overrides });
}

async function exhaustQuota() {
  for (let index = 0; index < 10; index += 1) {
    await submitAtFixedTime({
      draftId: `draft-${index}`,
      now: addMinutes(NOW, index),
    });
  }
}

test('stores a submitted complaint with the first reference of the year', async () => {
  const { complaintId } = await submitAtFixedTime();

  expect(await server.readDocument(`complaints/${complaintId}`)).toMatchObject({
    refNo: 'C-2027-000001',
    userId: 'citizen-a',
    status: 'submitted',
  });
});

test('writes the first event', async () => {
  const { complaintId } = await submitAtFixedTime();

  expect(
    await server.readCollection(`complaints/${complaintId}/events`),
  ).toMatchObject([{ kind: 'status_change', toStatus: 'submitted' }]);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'isPublic=%s writes %i public projections',
  async (isPublic, expectedCount) => {
    await submitAtFixedTime({ isPublic });

    expect(await server.readCollection('publicComplaints')).toHaveLength(
      expectedCount,
    );
  },
);

test('sets the due date 5 working days after a Wednesday', async () => {
  const { complaintId } = await submitAtFixedTime();

  const { dueLocalDate, dueAt } = await server.readDocument(
    `complaints/${complaintId}`,
  );
  expect([dueLocalDate, dueAt.toDate().toISOString()]).toEqual([
    '2027-03-17',
    '2027-03-17T20:00:00.000Z',
  ]);
});

test('restarts the sequence at the local new year', async () => {
  await submitAtFixedTime({ now: new Date('2027-12-31T19:59:00Z') });

  const { refNo } = await submitAtFixedTime({
    now: new Date('2027-12-31T20:00:00Z'),
  });

  expect(refNo).toBe('C-2028-000001');
});

describe('validation', () => {
  test.each([
    ['outside-service-area', OUTSIDE_SERVICE_AREA],
    ['department-unavailable', { departmentId: 'unknown' }],
    ['category-unavailable', { categoryId: 'water-leak' }],
    [
      'invalid-attachment',
      {
        attachments: [
          buildPhotoInput({ url: 'https://media.example/photo.jpg' }),
        ],
      },
    ],
  ])('refuses with %s', async (reason, overrides) => {
    await expect(submitAtFixedTime(overrides)).rejects.toMatchObject(
      buildRefusal(reason),
    );
  });

  test('refuses an inactive department', async () => {
    await server.firestore.doc('departments/roads').update({ active: false });

    await expect(submitAtFixedTime()).rejects.toMatchObject(
      buildRefusal('department-unavailable'),
    );
  });

  test.each([
    ['title', { title: 'Hole' }],
    ['description', { description: ' '.repeat(25) }],
    ['departmentId', { departmentId: 'roads/nested' }],
    ['lat', { lat: '23.6' }],
    [
      'attachments',
      { attachments: Array.from({ length: 6 }, () => buildPhotoInput()) },
    ],
    ['attachments', { attachments: [buildVideoInput(), buildVideoInput()] }],
    [
      'attachments.0.durationSec',
      { attachments: [buildVideoInput({ durationSec: 61 })] },
    ],
    [
      'attachments.0.sizeBytes',
      { attachments: [buildVideoInput({ sizeBytes: 50 * 1024 * 1024 + 1 })] },
    ],
    [
      'attachments.0.durationSec',
      { attachments: [buildAudioInput({ durationSec: 121 })] },
    ],
  ])('names the invalid field %s', async (field, overrides) => {
    await expect(
      server.callFunction(
        'citizen-a',
        'submitComplaint',
        buildSubmission(overrides),
      ),
    ).rejects.toMatchObject(buildRefusal('invalid-input', { field }));
  });

  test('ignores server-owned fields in the input', async () => {
    const { complaintId } = await server.callFunction(
      'citizen-a',
      'submitComplaint',
      buildSubmission({
        status: 'resolved',
        supportCount: 99,
        userId: 'citizen-b',
      }),
    );

    expect(
      await server.readDocument(`complaints/${complaintId}`),
    ).toMatchObject({
      status: 'submitted',
      supportCount: 0,
      userId: 'citizen-a',
    });
  });
});

describe('a replayed draftId', () => {
  test('returns the first result although the quota is exhausted', async () => {
    await exhaustQuota();

    expect(await submitAtFixedTime({ draftId: 'draft-0' })).toMatchObject({
      refNo: 'C-2027-000001',
    });
  });

  test('returns the first result although the department is now inactive', async () => {
    const firstResult = await submitAtFixedTime({ draftId: 'draft' });
    await server.firestore.doc('departments/roads').update({ active: false });

    expect(await submitAtFixedTime({ draftId: 'draft' })).toEqual(firstResult);
  });

  test('is a new complaint for another user', async () => {
    await submitAtFixedTime({ draftId: 'draft' });

    expect(
      await submitAtFixedTime({ draftId: 'draft', owner: 'citizen-b' }),
    ).toMatchObject({ refNo: 'C-2027-000002' });
  });
});

describe('the quota', () => {
  test('refuses the 11th complaint and returns the retry time', async () => {
    await exhaustQuota();

    await expect(
      submitAtFixedTime({ now: addHours(NOW, 23) }),
    ).rejects.toMatchObject(
      buildRefusal('complaint-quota-exceeded', {
        retryAt: '2027-03-11T08:00:00.000Z',
      }),
    );
  });

  test('allows one more submission 24 hours after the oldest', async () => {
    await exhaustQuota();
    const now = addHours(NOW, 24);

    expect(
      await countOutcomes([
        submitAtFixedTime({ now }),
        submitAtFixedTime({ now }),
      ]),
    ).toEqual({ fulfilled: 1, 'complaint-quota-exceeded': 1 });
  });
});
