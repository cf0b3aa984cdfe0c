import {
  buildAnnouncementInput,
  seedAnnouncement,
} from '../../fixtures/announcements';
import { buildPhotoInput } from '../../fixtures/media';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function callWithInput(uid, name, overrides = {}) {
  return server.callFunction(uid, name, buildAnnouncementInput(overrides));
}

describe('publishAnnouncement', () => {
  test.each([
    ['officer-roads', 'roads', 'roads'],
    ['officer-roads', null, 'roads'],
    ['admin', 'water', 'water'],
    ['admin', null, null],
  ])(
    '%s with departmentId=%s publishes for departmentId=%s',
    async (uid, departmentId, expectedDepartmentId) => {
      await callWithInput(uid, 'publishAnnouncement', { departmentId });

      expect(await server.readCollection('announcements')).toMatchObject([
        { departmentId: expectedDepartmentId },
      ]);
      expect(await server.readCollection('auditLog')).toMatchObject([
        { actorId: uid },
      ]);
    },
  );

  test.each([
    ['citizen-a', {}, 'permission-denied'],
    ['officer-water', { departmentId: 'roads' }, 'permission-denied'],
    ['admin', { departmentId: 'unknown' }, 'department-unavailable'],
    ['admin', { titleAr: '' }, 'invalid-input'],
    ['admin', { bodyEn: null }, 'invalid-input'],
  ])('refuses %s sending %j with %s', async (uid, overrides, reason) => {
    await expect(
      callWithInput(uid, 'publishAnnouncement', overrides),
    ).rejects.toMatchObject(buildRefusal(reason));
  });

  test('commits a concurrently replayed requestId once', async () => {
    await Promise.all(
      Array.from({ length: 3 }, () =>
        seedAnnouncement(server, { requestId: 'request' }),
      ),
    );

    expect(await server.readCollection('auditLog')).toMatchObject([
      { action: 'created', targetType: 'announcement' },
    ]);
  });
});

describe.each(['updateAnnouncement', 'deleteAnnouncement'])('%s', name => {
  test.each(['officer-water', 'admin'])(
    'refuses an officer of roads for an announcement by %s',
    async author => {
      const { announcementId } = await seedAnnouncement(server, { author });

      await expect(
        callWithInput('officer-roads', name, { announcementId }),
      ).rejects.toMatchObject(buildRefusal('permission-denied'));
    },
  );

  test('deletes the object of the removed image', async () => {
    const photo = buildPhotoInput();
    const { announcementId } = await seedAnnouncement(server, {
      attachments: [photo],
    });

    await callWithInput('admin', name, { announcementId });

    expect(server.deletedUrls).toEqual([photo.url]);
  });
});

test('an edit replaces the text', async () => {
  const { announcementId } = await seedAnnouncement(server);
  const changes = { titleAr: 'تأجيل الإغلاق', titleEn: null, bodyEn: null };

  await callWithInput('officer-roads', 'updateAnnouncement', {
    announcementId,
    ...changes,
  });

  expect(await server.readCollection('announcements')).toMatchObject([changes]);
});

test('an officer cannot move an announcement to another department', async () => {
  const { announcementId } = await seedAnnouncement(server);

  await expect(
    callWithInput('officer-roads', 'updateAnnouncement', {
      announcementId,
      departmentId: 'water',
    }),
  ).rejects.toMatchObject(buildRefusal('permission-denied'));
});

test('a deletion can be repeated', async () => {
  const input = await seedAnnouncement(server);
  await server.callFunction('officer-roads', 'deleteAnnouncement', input);

  await server.callFunction('officer-roads', 'deleteAnnouncement', input);

  expect(await server.readCollection('announcements')).toEqual([]);
});
