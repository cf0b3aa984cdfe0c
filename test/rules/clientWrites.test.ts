import { deleteField, doc, writeBatch } from 'firebase/firestore';
import { ALLOWED, DENIED, getOutcome, setUpRulesTest } from './setUpRulesTest';

const { server, getClient } = setUpRulesTest();

function updateOwnProfile(changes) {
  return getClient('citizen-a').updateDocument('users/citizen-a', changes);
}

describe('a profile', () => {
  test.each([
    [{ language: 'en' }, ALLOWED],
    [
      {
        notificationPreferences: {
          complaints: false,
          appointments: true,
          lostFound: false,
          supportTickets: true,
        },
      },
      ALLOWED,
    ],
    [{ language: 'fr' }, DENIED],
    [{ notificationPreferences: { complaints: 'no' } }, DENIED],
    [{ notificationPreferences: { news: true } }, DENIED],
    [{ notificationPreferences: null }, DENIED],
    [{ role: 'admin' }, DENIED],
    [{ isSupervisor: true }, DENIED],
    [{ districtIds: ['seeb'] }, DENIED],
    [{ role: 'officer', displayName: 'Salim' }, DENIED],
    [{ departmentId: 'roads' }, DENIED],
    [{ suspended: true }, DENIED],
    [{ deleted: true }, DENIED],
    [{ followedDistrictIds: ['seeb'] }, DENIED],
    [{ notificationPreferences: { serviceNotices: false } }, ALLOWED],
    [{ pushToken: 'token' }, DENIED],
    [{ phone: '+96892000099' }, DENIED],
    [{ nickname: 'Salim' }, DENIED],
  ])('the change %j is %s', async (changes, expected) => {
    expect(await updateOwnProfile(changes)).toBe(expected);
  });

  test.each(['a', 'ع', '😀'])(
    'a name has 2 to 60 code points of %s',
    async character => {
      const outcomes = await Promise.all(
        [1, 2, 60, 61].map(length =>
          updateOwnProfile({ displayName: character.repeat(length) }),
        ),
      );

      expect(outcomes).toEqual([DENIED, ALLOWED, ALLOWED, DENIED]);
    },
  );

  test.each([
    ['an apostrophe', ALLOWED, "O'Neil"],
    ['a zero-width non-joiner', ALLOWED, 'علی\u200Cرضا'],
    ['only spaces', DENIED, '   '],
    ['only invisible characters', DENIED, '\u200F\u200B'],
    ['only filler characters', DENIED, '\u3164\u2800'],
    ['a direction override', DENIED, 'Ali\u202E'],
    ['a line feed', DENIED, 'Ali\nAdmin'],
    ['a line separator', DENIED, 'Ali\u2028Admin'],
    ['a numeric value', DENIED, 42],
    ['no value', DENIED, deleteField()],
  ])('a name with %s is %s', async (_, expected, displayName) => {
    expect(await updateOwnProfile({ displayName })).toBe(expected);
  });

  test.each([
    [{ suspended: true }, { language: 'en' }, ALLOWED],
    [{ suspended: true }, { displayName: 'Salim' }, DENIED],
    [{ suspended: true, displayName: '' }, { displayName: 'Salim' }, ALLOWED],
    [{ suspended: true }, { suspended: false }, DENIED],
    [{ deleted: true }, { displayName: 'Salim' }, DENIED],
    [{ displayName: '' }, { language: 'en' }, ALLOWED],
  ])('with %j, the change %j is %s', async (state, changes, expected) => {
    await server.firestore.doc('users/citizen-a').update(state);

    expect(await updateOwnProfile(changes)).toBe(expected);
  });

  test('cannot be created by its user', async () => {
    const outcome = await getClient('new-user').setDocument('users/new-user', {
      displayName: 'Salim',
      language: 'en',
    });

    expect(outcome).toBe(DENIED);
  });
});

describe('a notification', () => {
  function seedNotification(path) {
    return server.firestore.doc(path).set({ userId: 'citizen-a', read: false });
  }

  test.each([
    [{ read: true }, ALLOWED],
    [{ read: 'yes' }, DENIED],
    [{ read: true, title: 'Edited' }, DENIED],
    [{ userId: 'citizen-b' }, DENIED],
  ])('the change %j is %s', async (changes, expected) => {
    await seedNotification('notifications/first');

    expect(
      await getClient('citizen-a').updateDocument(
        'notifications/first',
        changes,
      ),
    ).toBe(expected);
  });

  test('can be marked read in a batch of 100', async () => {
    const paths = Array.from(
      { length: 100 },
      (_, index) => `notifications/${index}`,
    );
    await Promise.all(paths.map(seedNotification));
    const { firestore } = getClient('citizen-a');
    const batch = writeBatch(firestore);
    paths.forEach(path => batch.update(doc(firestore, path), { read: true }));

    expect(await getOutcome(batch.commit())).toBe(ALLOWED);
  });
});
