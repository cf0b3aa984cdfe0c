import { screen, waitFor } from '@testing-library/react-native';
import { addDays, format } from 'date-fns';
import { Linking } from 'react-native';
import {
  buildRefNo,
  OWNER_NAME,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { OUTSIDE_SERVICE_AREA } from '../../fixtures/complaints';
import {
  findStorageKeys,
  openComplaint,
} from '../../fixtures/complaintScreens';
import { pickDate } from '../../fixtures/datePicker';
import {
  dropPin,
  fillFields,
  findControl,
  pressControls,
  waitForTextContent,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, stopApp } = setUpTestApp();

const REVISED_DATE = addDays(new Date(), 30);
const REVISION_REASON = 'The asphalt arrives late.';

async function openAsOfficer(overrides = {}) {
  await writeComplaint(server, overrides);
  const device = await launchApp('officer-roads');
  await openComplaint(device);
  return device;
}

async function fillRevisedDate() {
  await pressControls('More actions', 'Give a revised date');
  await pickDate(/New expected date/, format(REVISED_DATE, 'yyyy-MM-dd'));
  await fillFields({ Reason: REVISION_REASON });
}

test("the revised date's picker opens on the current due date", async () => {
  await openAsOfficer({
    dueAt: REVISED_DATE,
    dueLocalDate: format(REVISED_DATE, 'yyyy-MM-dd'),
  });

  await pressControls(
    'More actions',
    'Give a revised date',
    /New expected date/,
    'Done',
  );

  expect(
    await screen.findByText(format(REVISED_DATE, 'd MMM yyyy')),
  ).toBeOnTheScreen();
});

test('a corrected category appears in the timeline', async () => {
  await openAsOfficer();

  await pressControls(
    'More actions',
    'Correct the category',
    'Signs and markings',
    'Save',
  );

  await waitForTextContent(
    'timeline',
    /Category corrected.*New category: .?Signs and markings.*Previous category: .?Pothole/,
  );
});

test("a colleague's correction disables saving until it is loaded", async () => {
  await openAsOfficer();
  await pressControls(
    'More actions',
    'Correct the category',
    'Signs and markings',
  );

  await server.callFunction('supervisor-roads', 'updateComplaintDetails', {
    complaintId: 'complaint-1',
    categoryId: 'roads-pavement',
  });

  await findControl('Load their changes');
  expect(await findControl('Save')).toBeDisabled();
});

test('a corrected pin is saved', async () => {
  const pin = { lat: 23.59, lng: 58.41 };
  await openAsOfficer();
  await pressControls('More actions', 'Correct the pin');
  await dropPin(pin);

  await pressControls('Save');

  await waitForTextContent('timeline', /Location corrected/);
  expect(await server.readDocument('complaints/complaint-1')).toMatchObject(
    pin,
  );
});

test('a pin outside the service area is refused in the sheet', async () => {
  await openAsOfficer();
  await pressControls('More actions', 'Correct the pin');
  await dropPin(OUTSIDE_SERVICE_AREA);

  await pressControls('Save');

  expect(
    await screen.findByText('Location outside the service area'),
  ).toBeOnTheScreen();
});

test.each([
  ['Mark as urgent', true],
  ['Clear urgency', false],
])('"%s" sets isUrgent to %s', async (label, isUrgent) => {
  await openAsOfficer({ isUrgent: !isUrgent });

  await pressControls('More actions', label, 'Confirm');

  await waitFor(async () =>
    expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
      isUrgent,
    }),
  );
});

test('the owner sees a revised date and its reason', async () => {
  const officerDevice = await openAsOfficer();
  await fillRevisedDate();
  await pressControls('Save');
  await waitForTextContent('timeline', /Expected date changed/);
  stopApp(officerDevice);

  await openComplaint(await launchApp('citizen-a'));

  const dateText = format(REVISED_DATE, 'd MMM yyyy');
  await waitForTextContent(
    'timeline',
    new RegExp(`Expected date changed to .?${dateText}.*${REVISION_REASON}`),
  );
  expect(
    screen.getByText(new RegExp(`^Expected by .?${dateText}`)),
  ).toBeOnTheScreen();
});

test("a duplicate gets its primary's revised date without the reason", async () => {
  await writeComplaints(server, [{}, { userId: 'citizen-b' }]);
  await server.callFunction('officer-roads', 'linkDuplicateComplaints', {
    primaryComplaintId: 'complaint-1',
    complaintIds: ['complaint-2'],
  });
  await openComplaint(await launchApp('officer-roads'));
  await fillRevisedDate();

  await pressControls('Save');

  await waitFor(async () =>
    expect(
      await server.readCollection('complaints/complaint-2/events'),
    ).toContainEqual(
      expect.objectContaining({
        dueLocalDate: format(REVISED_DATE, 'yyyy-MM-dd'),
        text: null,
      }),
    ),
  );
});

test("the pin opens in the phone's maps app", async () => {
  await openAsOfficer();

  await pressControls('Open in maps');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `https://maps.apple.com/?ll=23.599000,58.431000&q=${buildRefNo(1)}`,
  );
});

describe('a job summary', () => {
  async function shareSummary(overrides) {
    const { fileSharing } = await openAsOfficer(overrides);
    await pressControls('More actions', 'Share a job summary');
    await waitFor(() => expect(fileSharing.sharedTexts).toHaveLength(1));
    return fileSharing.sharedTexts[0];
  }

  test('has the reference, a public title, the category, the due date and a map link', async () => {
    const summary = await shareSummary({ dueLocalDate: '2027-03-10' });

    expect(summary.split('\n')).toEqual([
      buildRefNo(1),
      'Complaint 1',
      expect.stringMatching(/Roads.* · Pothole/),
      expect.stringContaining('10 Mar 2027'),
      expect.stringMatching(/^https:.*23\.599000%2C58\.431000$/),
    ]);
  });

  test("has no name and none of a private complaint's text", async () => {
    const summary = await shareSummary({
      isPublic: false,
      title: 'Call 92123456',
      description: 'My number is 92123456.',
      addressNote: 'Ask for 92123456',
    });

    expect(summary).not.toMatch(new RegExp(`92123456|${OWNER_NAME}`));
  });
});

describe('a call to the owner', () => {
  test('opens the dialler and stores no number on the phone', async () => {
    const device = await openAsOfficer({ isCallAllowed: true });

    await pressControls('More actions', 'Call the complainant', 'Call');

    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+96892000001'),
    );
    expect(await findStorageKeys(device, '92000001')).toEqual([]);
  });

  test("is disabled without the owner's consent", async () => {
    await openAsOfficer();

    await pressControls('More actions');

    expect(await findControl('Call the complainant')).toBeDisabled();
  });
});
