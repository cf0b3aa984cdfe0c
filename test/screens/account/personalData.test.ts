import { screen, waitFor } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';
import { DATA_EXPORT_QUOTA } from '../../../domain/quotas';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import {
  findControl,
  openLink,
  pressControls,
  waitForTextContent,
} from '../../fixtures/interactions';
import { seedQuotaUsage } from '../../fixtures/seedQuotaUsage';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const RETENTION_TASK = 'Choose how long personal data is kept';

describe("the confirmation of the checklist's retention period", () => {
  beforeEach(async () => {
    await writeComplaint(server, {
      status: 'closed',
      updatedAt: subYears(new Date(), 3),
    });
    await launchApp('admin');
    await pressControls(RETENTION_TASK, '2 years', 'Save');
  });

  test('counts the expired complaints', async () => {
    await waitForTextContent('expired-complaints', /1$/);
  });

  test('saves the period and completes the task', async () => {
    await screen.findByTestId('expired-complaints');

    await pressControls('Start erasing');

    await screen.findByText('Saved');
    await waitFor(() => expect(screen.queryByText(RETENTION_TASK)).toBeNull());
    expect(await server.readDocument('settings/public')).toMatchObject({
      retentionMonths: 24,
    });
  });
});

test('the privacy policy states the retention period', async () => {
  await server.callFunction('admin', 'updateSettings', { retentionMonths: 36 });
  await launchApp('citizen-a');

  await pressControls('More', 'Privacy policy');

  expect(
    await screen.findByText('The retention period is 36 months.'),
  ).toBeOnTheScreen();
});

test('a user shares a file of their data from More', async () => {
  await writeComplaint(server);
  const { fileSharing } = await launchApp('citizen-a');

  await pressControls('More', 'Export my data', 'Create the file');

  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
  expect(JSON.parse(fileSharing.sharedFiles[0].text)).toMatchObject({
    complaints: [{ title: 'Complaint 1' }],
  });
});

test('an exhausted export quota disables the confirmation', async () => {
  await seedQuotaUsage(
    server.createContext('citizen-a'),
    DATA_EXPORT_QUOTA,
    DATA_EXPORT_QUOTA.maxCount,
  );
  await launchApp('citizen-a');

  await pressControls('More', 'Export my data');

  expect(
    await findControl('Create the file', { disabled: true }),
  ).toBeOnTheScreen();
});

test('a failed share sheet shows and reports its error', async () => {
  const { crashReporter, fileSharing } = await launchApp('citizen-a');
  fileSharing.shareTextFile = () => Promise.reject(new Error('disk is full'));

  await pressControls('More', 'Export my data', 'Create the file');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(crashReporter.errors.splice(0)).toHaveLength(1);
});

test("an anonymised complaint's screen states what was erased", async () => {
  await writeComplaint(server, {
    status: 'closed',
    userId: null,
    isPublic: false,
    isAnonymised: true,
  });
  const device = await launchApp('admin');

  await openLink(device, 'jiwar://complaints/complaint-1');

  expect(await screen.findByText(/The pin is approximate/)).toBeOnTheScreen();
});

test('the deletion dialog offers to make public complaints private', async () => {
  await writeComplaint(server);
  await launchApp('citizen-a');
  await pressControls('More', 'Delete account');
  await screen.findByText(/^Your public complaints stay public.*pins/);

  await pressControls('Make my public complaints private', 'Delete account');

  await screen.findByText('Your account has been deleted');
  await waitFor(async () =>
    expect(await server.readCollection('accountDeletions')).toEqual([]),
  );
  expect(await server.readCollection('publicComplaints')).toEqual([]);
});
