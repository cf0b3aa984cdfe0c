import { act, screen, waitFor, within } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { DeviceEventEmitter, Dimensions, ScrollView } from 'react-native';
import {
  DEMO_DISTRICT_PINS,
  seedDistricts,
} from '../../../dev/seed/seedDistricts';
import { buildNoticePeriod } from '../../../dev/seed/seedServiceNotices';
import {
  buildAnnouncementInput,
  seedAnnouncement,
} from '../../fixtures/announcements';
import { seedComplaint } from '../../fixtures/complaints';
import { setFontScale } from '../../fixtures/fontScale';
import {
  dropPin,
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

const { server, launchApp } = setUpTestApp();
const WATER_LEAK = {
  department: 'Water and Wastewater',
  category: 'Water leak',
};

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

  describe('with large text', () => {
    const { fontScale: defaultFontScale } = Dimensions.get('window');

    beforeAll(() => setFontScale(3));
    afterAll(() => setFontScale(defaultFontScale));

    afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

    function countPinnedTexts(text) {
      const stepContent = screen
        .UNSAFE_getAllByType(ScrollView)
        .find(view => within(view).queryByText('Where is it?'));
      return (
        screen.queryAllByText(text).length -
        within(stepContent).queryAllByText(text).length
      );
    }

    test('shows the notice outside the scrolling content', async () => {
      await launchApp('citizen-a');

      await advanceToLocationStep(WATER_LEAK);

      await waitFor(() => expect(countPinnedTexts(NOTICE_TITLE)).toBe(1));
    });

    test('pins no notice while the keyboard is open', async () => {
      await launchApp('citizen-a');
      await advanceToLocationStep(WATER_LEAK);
      await waitFor(() => expect(countPinnedTexts(NOTICE_TITLE)).toBe(1));

      await act(() =>
        DeviceEventEmitter.emit('keyboardDidShow', {
          endCoordinates: { height: 260 },
        }),
      );

      expect(countPinnedTexts(NOTICE_TITLE)).toBe(0);
    });

    test('also lists the notices below the map', async () => {
      await launchApp('citizen-a');

      await advanceToLocationStep(WATER_LEAK);

      expect(
        await screen.findByText('The department may already know'),
      ).toBeOnTheScreen();
    });

    test('shows a similar complaint outside the scrolling content', async () => {
      await seedComplaint(server, { owner: 'citizen-b', isPublic: true });
      await launchApp('citizen-a');

      await advanceToLocationStep();

      await waitFor(() =>
        expect(countPinnedTexts('Already reported nearby')).toBe(1),
      );
    });
  });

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
