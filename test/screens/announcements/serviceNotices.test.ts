import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import {
  DEMO_DISTRICT_PINS,
  seedDistricts,
} from '../../../dev/seed/seedDistricts';
import { buildNoticePeriod } from '../../../dev/seed/seedServiceNotices';
import {
  buildAnnouncementInput,
  seedAnnouncement,
} from '../../fixtures/announcements';
import { pickDate, pickTime } from '../../fixtures/datePicker';
import {
  dropPin,
  fillFields,
  findControl,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import {
  NOTICE_TITLE,
  seedFollower,
  seedNotice,
} from '../../fixtures/serviceNotices';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  advanceToLocationStep,
} from '../../fixtures/wizard';

const { server, launchApp, restartApp } = setUpTestApp();

const FOLLOW_TITLE = 'Follow your wilayat';
const WATER_LEAK = {
  department: 'Water and Wastewater',
  category: 'Water leak',
};
const { titleAr, bodyAr } = buildAnnouncementInput();

beforeEach(() => seedDistricts(server));

/** Three newer items keep an older notice out of Home's slides. */
function seedNews() {
  return Promise.all(
    [1, 2, 3].map(number =>
      seedAnnouncement(server, { type: 'news', titleEn: `News ${number}` }),
    ),
  );
}

describe('Home', () => {
  test.each([
    ['In effect now', buildNoticePeriod(-1, 1)],
    ['Upcoming', buildNoticePeriod(2, 2)],
  ])(
    'pins a notice as "%s" despite three newer items',
    async (label, period) => {
      await seedNotice(server, { period });
      await seedNews();

      await launchApp();

      expect(await findControl(`${label} · Bawshar`)).toHaveTextContent(
        NOTICE_TITLE,
        { exact: false },
      );
    },
  );

  test('unpins a notice whose end is edited into the past', async () => {
    const { announcementId } = await seedNotice(server, {
      now: subDays(new Date(), 1),
    });
    await seedNews();
    await launchApp();
    await findControl(NOTICE_TITLE);

    await server.callFunction(
      'officer-water',
      'updateAnnouncement',
      buildAnnouncementInput({
        announcementId,
        titleEn: NOTICE_TITLE,
        period: buildNoticePeriod(-2, -1),
      }),
    );

    await waitFor(() => expect(screen.queryByText(NOTICE_TITLE)).toBeNull());
  });

  describe('with more notices than it shows', () => {
    beforeEach(async () => {
      await seedNotice(server, { period: buildNoticePeriod(5, 5) });
      for (const number of [1, 2, 3]) {
        await seedNotice(server, {
          titleEn: `Seeb ${number}`,
          districtIds: ['seeb'],
        });
      }
    });

    test('pins the notice of a followed district', async () => {
      await seedFollower(server, 'citizen-a', ['bawshar']);

      await launchApp('citizen-a');

      expect(await findControl(NOTICE_TITLE)).toBeOnTheScreen();
    });

    test('lists the others', async () => {
      await launchApp();

      await pressControls('All current notices');

      expect(await findControl(NOTICE_TITLE)).toBeOnTheScreen();
    });
  });
});

describe('the wizard', () => {
  beforeEach(async () => {
    await seedNotice(server);
    await seedNotice(server, { titleEn: 'Seeb outage', districtIds: ['seeb'] });
    await seedNotice(server, {
      titleEn: 'Road works',
      author: 'officer-roads',
    });
  });

  test.each([true, false])(
    "shows only the notice for the department and the pin's district with isOnline=%s",
    async isOnline => {
      const device = await launchApp('citizen-a');
      await findControl('In effect now · Seeb');
      await waitFor(async () =>
        expect((await device.storage.getAllKeys()).join()).toContain(
          'districtBoundaries',
        ),
      );
      await setOnline(device, isOnline);

      await advanceToLocationStep(WATER_LEAK);

      expect(await findControl(NOTICE_TITLE)).toBeOnTheScreen();
      expect(screen.queryByText(/Seeb outage|Road works/)).toBeNull();
    },
  );

  test('returns to the same step from a notice', async () => {
    await launchApp('citizen-a');
    await advanceToLocationStep(WATER_LEAK);

    await pressControls(NOTICE_TITLE, 'Go back');

    expect(await screen.findByText('Where is it?')).toBeOnTheScreen();
  });

  test('repeats the notice in the review step', async () => {
    await launchApp('citizen-a');
    await advanceToAttachmentsStep(WATER_LEAK);

    await pressControls('Next', 'Next');

    await findControl('Submit');
    expect(await findControl(NOTICE_TITLE)).toBeOnTheScreen();
  });

  test('follows the pin to another district', async () => {
    await launchApp('citizen-a');
    await advanceToLocationStep(WATER_LEAK);
    await findControl(NOTICE_TITLE);

    await dropPin(DEMO_DISTRICT_PINS.seeb);

    expect(await findControl('Seeb outage')).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});

describe('following', () => {
  test('More saves the chosen districts', async () => {
    await launchApp('citizen-a');

    await pressControls('More', FOLLOW_TITLE, 'Seeb', 'Muttrah', 'Save');

    expect(await screen.findByText('Muttrah, Seeb')).toBeOnTheScreen();
  });

  test('a failed save keeps the selection', async () => {
    const device = await launchApp('citizen-a');
    await pressControls(FOLLOW_TITLE, 'Seeb');
    await setOnline(device, false);

    await pressControls('Save');

    await screen.findByText(/Couldn't reach the server/);
    expect(await findControl('Seeb')).toBeChecked();
  });

  test.each([[['No thanks']], [[FOLLOW_TITLE, 'Seeb', 'Save']]])(
    'Home does not repeat its offer after %j',
    async controlNames => {
      await seedNotice(server);
      const device = await launchApp('citizen-a');
      await pressControls(...controlNames);
      await waitFor(() => expect(screen.queryByText(FOLLOW_TITLE)).toBeNull());

      await restartApp(device);

      await findControl('In effect now · Bawshar');
      expect(screen.queryByText(FOLLOW_TITLE)).toBeNull();
    },
  );

  test('the toggle turns off only the alerts of service notices', async () => {
    await seedFollower(server, 'citizen-a', ['bawshar']);
    await launchApp('citizen-a');

    await pressControls('More', 'Service notices');

    await waitFor(async () =>
      expect(await server.readDocument('users/citizen-a')).toMatchObject({
        notificationPreferences: { serviceNotices: false, complaints: true },
      }),
    );
  });

  test('a follower gets an alert', async () => {
    await seedFollower(server, 'citizen-a', ['bawshar']);
    const { localNotifications } = await launchApp('citizen-a');
    await waitFor(async () =>
      expect(
        (await server.readDocument('users/citizen-a')).pushToken,
      ).not.toBeNull(),
    );

    const { announcementId } = await seedNotice(server);

    await waitFor(() =>
      expect(localNotifications.shownAlerts).toMatchObject([
        { title: 'Service notice', targetId: announcementId },
      ]),
    );
  });

  test('a notice that was opened offline is marked read on reconnection', async () => {
    await seedFollower(server, 'citizen-a', ['bawshar']);
    await seedNotice(server);
    const device = await launchApp('citizen-a');
    await findControl('Notifications, 1 unread');
    await findControl(NOTICE_TITLE);
    await setOnline(device, false);
    await pressControls(NOTICE_TITLE, 'Go back');

    await setOnline(device, true);

    await waitFor(async () =>
      expect(await server.readCollection('notifications')).toMatchObject([
        { read: true },
      ]),
    );
  });

  test('opening a notice from Home marks its inbox item read', async () => {
    await seedFollower(server, 'citizen-a', ['bawshar']);
    await seedNotice(server);
    await launchApp('citizen-a');
    await findControl(/Notifications.*1/);

    await pressControls(NOTICE_TITLE);

    await waitFor(async () =>
      expect(await server.readCollection('notifications')).toMatchObject([
        { read: true },
      ]),
    );
  });
});

describe('the composer', () => {
  beforeEach(async () => {
    await seedFollower(server, 'citizen-a', ['bawshar']);
    await seedFollower(server, 'citizen-b', ['seeb']);
  });

  async function composeNotice() {
    await launchApp('officer-water');
    await pressControls('News', 'New announcement', 'Service notice');
    await fillFields({ 'Title in Arabic': titleAr, 'Text in Arabic': bodyAr });
  }

  async function editNotice() {
    await seedNotice(server);
    await launchApp('officer-water');
    await pressControls('News', NOTICE_TITLE, 'Edit');
    await pickTime('End time', '18:30');
  }

  test('counts the followers of the chosen districts', async () => {
    await composeNotice();
    await screen.findByText('2 followers will be notified');

    await pressControls('Wilayat', 'Seeb', 'Done');

    expect(
      await screen.findByText('1 follower will be notified'),
    ).toBeOnTheScreen();
  });

  test('requires an end after the start', async () => {
    await composeNotice();
    await pickDate('End date', buildNoticePeriod(-2, -2).endDate);

    await pressControls('Preview');

    expect(
      await screen.findByText('Choose an end that is after the start'),
    ).toBeOnTheScreen();
  });

  test('publishes a notice without a period', async () => {
    await composeNotice();

    await pressControls('Set a start and end', 'Preview', 'Publish');

    await screen.findByText('Published');
    expect(await server.readCollection('announcements')).toMatchObject([
      { type: 'service', period: null },
    ]);
  });

  test('marks an edited notice as updated', async () => {
    await editNotice();

    await pressControls('Preview', 'Publish');

    expect(await screen.findByText(/^Updated /)).toBeOnTheScreen();
    expect(screen.getByText(/18:30$/)).toBeOnTheScreen();
  });

  describe('after the deletion of all districts of the notice', () => {
    beforeEach(async () => {
      await editNotice();
      await server.callFunction('admin', 'deleteDistrict', {
        districtId: 'bawshar',
      });
    });

    test('does not show the notice as one for the whole governorate', async () => {
      expect(await screen.findByText('Removed areas')).toBeOnTheScreen();
    });

    test('applies the notice to the whole governorate on request', async () => {
      await pressControls(
        'Apply to the whole governorate',
        'Preview',
        'Publish',
      );

      await screen.findByText('Saved');
      expect(await server.readCollection('announcements')).toMatchObject([
        { districtIds: [] },
      ]);
    });
  });

  test('notifies followers of an edit on request', async () => {
    await editNotice();

    await pressControls('Notify followers of this edit', 'Preview', 'Publish');

    await waitFor(async () =>
      expect(await server.readCollection('notifications')).toContainEqual(
        expect.objectContaining({
          userId: 'citizen-a',
          kind: 'service_notice_updated',
        }),
      ),
    );
  });
});
