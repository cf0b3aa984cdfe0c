import { Query, WriteBatch } from 'firebase-admin/firestore';
import { seedDistricts } from '../../../dev/seed/seedDistricts';
import { buildNoticePeriod } from '../../../dev/seed/seedServiceNotices';
import { correctNoticeNotifications } from '../../../functions/src/announcements/correctNoticeNotifications';
import {
  FAN_OUT_PAGE_SIZE,
  notifyDistrictFollowers,
} from '../../../functions/src/announcements/notifyDistrictFollowers';
import { sendNotificationPush } from '../../../functions/src/notifications/sendNotificationPush';
import { buildAnnouncementInput } from '../../fixtures/announcements';
import { runAfterNextCall } from '../../fixtures/interleaving';
import {
  buildNoticeFields,
  seedFollower,
  seedNotice,
} from '../../fixtures/serviceNotices';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

beforeEach(() => seedDistricts(server));

function callWithNotice(name, overrides = {}) {
  return server.callFunction(
    'officer-water',
    name,
    buildAnnouncementInput(buildNoticeFields(overrides)),
  );
}

async function runFanOuts() {
  for (const fanOut of await server.readCollection('noticeFanOuts')) {
    await notifyDistrictFollowers(server.createContext(), fanOut);
  }
}

async function listRecipientIds(kind = 'service_notice_published') {
  return (await server.readCollection('notifications'))
    .filter(notification => notification.kind === kind)
    .map(({ userId }) => userId)
    .sort();
}

describe('publishing', () => {
  test("reads the period in the governorate's time zone", async () => {
    await callWithNotice('publishAnnouncement', {
      period: {
        startDate: '2099-03-01',
        startTime: '02:00',
        endDate: '2099-03-01',
        endTime: '15:30',
      },
    });

    const [{ startsAt, endsAt }] = await server.readCollection('announcements');
    expect([startsAt.toDate(), endsAt.toDate()]).toEqual([
      new Date('2099-02-28T22:00Z'),
      new Date('2099-03-01T11:30Z'),
    ]);
  });

  test.each([
    ['an unknown district', { districtIds: ['unknown'] }, 'district-deleted'],
    [
      '31 districts',
      { districtIds: Array.from({ length: 31 }, (_, index) => `d${index}`) },
      'invalid-input',
    ],
    ['a reversed period', { period: buildNoticePeriod(2, 1) }, 'invalid-input'],
    [
      'a past period',
      { period: buildNoticePeriod(-2, -1) },
      'notice-period-ended',
    ],
  ])('refuses %s', async (_, overrides, reason) => {
    await expect(
      callWithNotice('publishAnnouncement', overrides),
    ).rejects.toMatchObject(buildRefusal(reason));
  });

  test('stores no districts or period for news', async () => {
    await callWithNotice('publishAnnouncement', { type: 'news' });

    expect(await server.readCollection('announcements')).toMatchObject([
      { districtIds: [], period: null, endsAt: null },
    ]);
  });
});

describe('recipients', () => {
  const RECIPIENT_CASES = [
    [['bawshar'], ['citizen-a']],
    [
      ['bawshar', 'seeb'],
      ['citizen-a', 'citizen-b'],
    ],
    [['amerat'], []],
    [[], ['citizen-a', 'citizen-b']],
  ];

  beforeEach(async () => {
    await seedFollower(server, 'citizen-a', ['bawshar', 'seeb']);
    await seedFollower(server, 'citizen-b', ['seeb']);
    await seedFollower(server, 'admin', []);
  });

  test.each(RECIPIENT_CASES)(
    'districtIds=%j notifies %j',
    async (districtIds, expectedIds) => {
      await seedNotice(server, { districtIds });

      await runFanOuts();

      expect(await listRecipientIds()).toEqual(expectedIds);
    },
  );

  test.each(RECIPIENT_CASES)(
    'districtIds=%j counts %j',
    async (districtIds, expectedIds) => {
      expect(
        await server.callFunction('officer-water', 'countDistrictFollowers', {
          districtIds,
        }),
      ).toEqual({ followerCount: expectedIds.length });
    },
  );

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'serviceNotices=%s sends %i pushes',
    async (serviceNotices, expectedCount) => {
      await server.firestore.doc('users/citizen-a').update({
        pushToken: 'token',
        notificationPreferences: { serviceNotices },
      });
      await seedNotice(server);
      await runFanOuts();
      const [notification] = await server.readCollection('notifications');

      await sendNotificationPush(server.createContext(), notification);

      expect(server.pushes).toHaveLength(expectedCount);
    },
  );

  test('news creates no notification', async () => {
    await seedNotice(server, { type: 'news' });

    await runFanOuts();

    expect(await listRecipientIds()).toEqual([]);
  });

  test.each([
    ['setFollowedDistricts', { districtIds: [] }],
    ['deleteAccount', {}],
  ])('omits a follower after %s(%j)', async (name, input) => {
    await server.callFunction('citizen-a', name, input);
    await seedNotice(server, { districtIds: [] });

    await runFanOuts();

    expect(await listRecipientIds()).toEqual(['citizen-b']);
  });

  test('an invalid user document blocks no other follower', async () => {
    await server.firestore.doc('users/citizen-a').update({ role: 7 });
    await seedNotice(server, { districtIds: ['seeb'] });

    await runFanOuts();

    expect(await listRecipientIds()).toEqual(['citizen-b']);
  });

  test('refuses to follow an unknown district', async () => {
    await expect(
      server.callFunction('citizen-a', 'setFollowedDistricts', {
        districtIds: ['unknown'],
      }),
    ).rejects.toMatchObject(buildRefusal('district-deleted'));
  });
});

describe('a fan-out of several pages', () => {
  let followerIds;
  let announcementId;

  beforeEach(async () => {
    const citizens = await server.seedCitizens(FAN_OUT_PAGE_SIZE + 5);
    followerIds = citizens.map(({ id }) => id).sort();
    const batch = server.firestore.batch();
    followerIds.forEach(id =>
      batch.update(server.firestore.doc(`users/${id}`), {
        followedDistrictIds: ['bawshar'],
      }),
    );
    await batch.commit();
    ({ announcementId } = await seedNotice(server));
  });

  test('resumes after an interruption, with one item for each follower', async () => {
    runAfterNextCall(WriteBatch.prototype, 'commit', () =>
      Promise.reject(new Error('interrupted')),
    );
    await expect(runFanOuts()).rejects.toThrow('interrupted');

    await runFanOuts();

    expect(await listRecipientIds()).toEqual(followerIds);
  });

  test('writes one item for each follower when it runs twice concurrently', async () => {
    await Promise.all([runFanOuts(), runFanOuts()]);

    expect(await listRecipientIds()).toEqual(followerIds);
  });

  test('stops when the notice is deleted', async () => {
    runAfterNextCall(WriteBatch.prototype, 'commit', () =>
      server.callFunction('officer-water', 'deleteAnnouncement', {
        announcementId,
      }),
    );

    await runFanOuts();

    expect(await listRecipientIds()).toHaveLength(FAN_OUT_PAGE_SIZE);
  });
});

describe('editing', () => {
  let edit;

  beforeEach(async () => {
    await seedFollower(server, 'citizen-a', ['bawshar']);
    edit = {
      ...(await seedNotice(server)),
      expectedRevision: 0,
      editId: 'edit',
    };
  });

  test.each([
    [{ titleEn: 'Extended' }, []],
    [{ titleEn: 'Extended', shouldNotifyAgain: true }, ['citizen-a']],
    [{ shouldNotifyAgain: true }, ['citizen-a']],
    [{ type: 'news', shouldNotifyAgain: true }, []],
  ])('%j and its replay notify %j', async (changes, expectedIds) => {
    await callWithNotice('updateAnnouncement', { ...edit, ...changes });
    await callWithNotice('updateAnnouncement', { ...edit, ...changes });

    await runFanOuts();

    expect(await listRecipientIds('service_notice_updated')).toEqual(
      expectedIds,
    );
  });

  test('keeps the districts and period that version 0.1.0 does not send', async () => {
    await server.callFunction(
      'officer-water',
      'updateAnnouncement',
      buildAnnouncementInput(edit),
    );

    expect(await server.readCollection('announcements')).toMatchObject([
      {
        revision: 1,
        districtIds: ['bawshar'],
        period: buildNoticePeriod(-1, 1),
      },
    ]);
  });

  test('removes the interval with the period', async () => {
    await callWithNotice('updateAnnouncement', { ...edit, period: null });

    expect(await server.readCollection('announcements')).toMatchObject([
      { period: null, startsAt: null, endsAt: null },
    ]);
  });
});

describe("an update whose editId is the publication's requestId", () => {
  test.each([
    [{}, []],
    [{ titleEn: 'Extended' }, ['citizen-a']],
  ])('with changes=%j notifies %j again', async (changes, expectedIds) => {
    await seedFollower(server, 'citizen-a', ['bawshar']);
    const fields = buildNoticeFields();
    const { announcementId } = await callWithNotice('publishAnnouncement', {
      ...fields,
      requestId: 'form',
    });

    await callWithNotice('updateAnnouncement', {
      ...fields,
      ...changes,
      announcementId,
      expectedRevision: 0,
      editId: 'form',
      shouldNotifyAgain: true,
    });
    await runFanOuts();

    expect(await listRecipientIds('service_notice_updated')).toEqual(
      expectedIds,
    );
  });
});

describe("a follower's inbox item", () => {
  let announcementId;

  async function runCorrections() {
    for (const correction of await server.readCollection('noticeCorrections')) {
      await correctNoticeNotifications(server.createContext(), correction);
    }
  }

  async function editTitle() {
    await callWithNotice('updateAnnouncement', {
      announcementId,
      titleEn: 'Extended',
    });
    await runCorrections();
  }

  beforeEach(async () => {
    await seedFollower(server, 'citizen-a', ['bawshar']);
    ({ announcementId } = await seedNotice(server));
  });

  test('gets the edited title', async () => {
    await runFanOuts();

    await editTitle();

    expect(await server.readCollection('notifications')).toMatchObject([
      { targetTitle: { nameEn: 'Extended' } },
    ]);
  });

  test('gets a title that is edited during the fan-out', async () => {
    runAfterNextCall(
      Query.prototype,
      'get',
      editTitle,
      ({ docs }) => docs[0]?.ref.parent.id === 'users',
    );

    await runFanOuts();

    expect(await server.readCollection('notifications')).toMatchObject([
      { targetTitle: { nameEn: 'Extended' } },
    ]);
  });

  test('is deleted only with its own notice', async () => {
    const otherNotice = await seedNotice(server);
    await runFanOuts();
    await server.callFunction('officer-water', 'deleteAnnouncement', {
      announcementId,
    });

    await runCorrections();

    expect(await server.readCollection('notifications')).toMatchObject([
      { targetId: otherNotice.announcementId },
    ]);
  });
});
