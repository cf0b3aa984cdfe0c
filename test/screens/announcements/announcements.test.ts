import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import MediaImage from '../../../src/components/attachments/MediaImage';
import {
  buildAnnouncementInput,
  seedAnnouncement,
} from '../../fixtures/announcements';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import {
  fillFields,
  findControl,
  pressControls,
} from '../../fixtures/interactions';
import { buildPhotoInput } from '../../fixtures/media';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

const { titleAr, bodyAr, titleEn, bodyEn } = buildAnnouncementInput();
const WATER_NEWS = {
  author: 'officer-water',
  type: 'news',
  titleEn: 'A new reservoir opens',
};

describe('reading', () => {
  test.each([
    ['type', ['News']],
    ['department', ['Department', 'Water and Wastewater']],
  ])('filters by %s', async (_, controlNames) => {
    await launchApp();
    await pressControls('See all', ...controlNames);

    await seedAnnouncement(server);
    await seedAnnouncement(server, WATER_NEWS);

    expect(await screen.findByText(WATER_NEWS.titleEn)).toBeOnTheScreen();
    expect(screen.queryByText(titleEn)).toBeNull();
  });

  test('a filter with no result can be cleared', async () => {
    await seedAnnouncement(server);
    await launchApp();
    await pressControls('See all', 'Department', 'Public Health');

    await pressControls('Clear filters');

    expect(await screen.findByText(titleEn)).toBeOnTheScreen();
  });

  test.each([
    ['English where it exists', {}, titleEn, bodyEn],
    ['Arabic otherwise', { titleEn: null, bodyEn: null }, titleAr, bodyAr],
  ])('an English reader gets %s', async (_, overrides, title, expectedBody) => {
    await seedAnnouncement(server, overrides);
    await launchApp();

    await pressControls(title);

    expect(await screen.findByText(expectedBody)).toBeOnTheScreen();
  });

  test.each([
    [/2400 1234/, 'tel:+96824001234'],
    [/www.example.com/, 'https://www.example.com'],
  ])('the link %s opens %s', async (name, expectedUrl) => {
    await seedAnnouncement(server, {
      bodyEn: 'Call 2400 1234 or see www.example.com.',
    });
    await launchApp();
    await pressControls(titleEn);
    const link = await screen.findByRole('link', { name });

    await act(async () => fireEvent.press(link));

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });
});

describe('a portrait image', () => {
  beforeEach(async () => {
    jest
      .spyOn(Image, 'getSize')
      .mockImplementation((_uri, onSize) => onSize(600, 800));
    await seedAnnouncement(server, {
      attachments: [
        buildPhotoInput({ url: 'mem://samples/park', thumbnailUrl: null }),
      ],
    });
    await launchApp();
    await pressControls(titleEn);
  });

  test('keeps its proportions', async () => {
    const button = await findControl('Enlarge image');

    await waitFor(() =>
      expect(button.findByType(MediaImage).props.style).toEqual({
        aspectRatio: 0.75,
      }),
    );
  });

  test('opens in the viewer', async () => {
    await pressControls('Enlarge image');

    expect(await screen.findByText('Photo 1 of 1')).toBeOnTheScreen();
  });
});

describe('composing', () => {
  async function composeAs(uid) {
    await launchApp(uid);
    await pressControls('News', 'New announcement');
    await fillFields({ 'Title in Arabic': titleAr, 'Text in Arabic': bodyAr });
  }

  test('the preview shows both languages', async () => {
    await composeAs('officer-roads');
    await fillFields({
      'Title in English': titleEn,
      'Text in English': bodyEn,
    });

    await pressControls('Preview');

    expect(await screen.findByText(bodyAr)).toBeOnTheScreen();
    expect(screen.getByText(bodyEn)).toBeOnTheScreen();
  });

  test('the preview publishes nothing', async () => {
    await composeAs('officer-roads');

    await pressControls('Preview');

    await findControl('Publish');
    expect(await server.readCollection('announcements')).toEqual([]);
  });

  test.each([
    ['officer-roads', 'roads'],
    ['admin', null],
  ])(
    '%s publishes with an image for departmentId=%s',
    async (uid, departmentId) => {
      await composeAs(uid);
      await pressControls('Gallery');
      await findControl('Photo 1');

      await pressControls('Preview', 'Publish');

      await screen.findByText('Published');
      expect(await findControl(titleAr)).toBeOnTheScreen();
      expect(await server.readCollection('announcements')).toMatchObject([
        { departmentId, titleEn: null, attachments: [{ kind: 'photo' }] },
      ]);
    },
  );

  test('an English title without its text is refused', async () => {
    await composeAs('officer-roads');
    await fillFields({ 'Title in English': titleEn });

    await pressControls('Preview');

    expect(
      await screen.findByText(
        'Enter both the English title and text, or neither',
      ),
    ).toBeOnTheScreen();
  });

  test('a retry after a lost response publishes once', async () => {
    await composeAs('officer-roads');
    dropNextResponse('publishAnnouncement');
    await pressControls('Preview', 'Publish');
    await screen.findByText(/Couldn't reach the server/);

    await pressControls('Publish');

    await screen.findByText('Published');
    expect(await server.readCollection('announcements')).toHaveLength(1);
  });
});

describe('managing', () => {
  test('an edit adds the English text and keeps the image', async () => {
    const photo = buildPhotoInput({ thumbnailUrl: null });
    await seedAnnouncement(server, {
      titleEn: null,
      bodyEn: null,
      attachments: [photo],
    });
    await launchApp('officer-roads');
    await pressControls('News', titleAr, 'Edit');
    await fillFields({
      'Title in English': titleEn,
      'Text in English': bodyEn,
    });

    await pressControls('Preview', 'Publish');

    await screen.findByText('Saved');
    expect(
      await screen.findByRole('heading', { name: titleEn }),
    ).toBeOnTheScreen();
    expect(await server.readCollection('announcements')).toMatchObject([
      { attachments: [{ url: photo.url }] },
    ]);
  });

  test('publishing the text of a deleted announcement returns to the list', async () => {
    const { announcementId } = await seedAnnouncement(server);
    await launchApp('officer-roads');
    await pressControls('News', titleEn, 'Edit');
    await fillFields({ 'Title in English': 'Market Street is closed' });
    await act(() =>
      server.callFunction('admin', 'deleteAnnouncement', { announcementId }),
    );

    await pressControls('Continue as new', 'Preview', 'Publish');

    await screen.findByText('Published');
    expect(await findControl('Market Street is closed')).toBeOnTheScreen();
  });

  test('the confirmation of a deletion names the announcement', async () => {
    await seedAnnouncement(server);
    await launchApp('officer-roads');

    await pressControls('News', titleEn, 'Delete');

    expect(
      await screen.findByText(new RegExp(`^Delete “.${titleEn}.”`)),
    ).toBeOnTheScreen();
  });

  test('a deleted announcement leaves the list', async () => {
    await seedAnnouncement(server);
    await launchApp('officer-roads');

    await pressControls('News', titleEn, 'Delete', 'Delete');

    expect(await screen.findByText('No announcements')).toBeOnTheScreen();
  });

  test("an officer cannot change another department's announcement", async () => {
    await seedAnnouncement(server);
    await launchApp('officer-water');

    await pressControls('News', 'Clear filters', titleEn);

    await screen.findByRole('heading', { name: titleEn });
    expect(
      screen.queryByRole('button', { name: /^(Edit|Delete)$/ }),
    ).toBeNull();
  });
});
