import { screen } from '@testing-library/react-native';
import { lightFormat } from 'date-fns';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import {
  fillFields,
  findControl,
  pressControls,
} from '../../fixtures/interactions';
import { seedPost } from '../../fixtures/lostFound';
import { POST_TITLE } from '../../fixtures/postForm';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { holdRequests } = setUpCallableFaults();

test('an enquiry opens no thread after its sheet was left', async () => {
  await seedPost(server);
  await launchApp('citizen-b');
  await pressControls('Lost & found', POST_TITLE, 'Message owner');
  await fillFields({ 'Write a message': 'I think I found it.' });
  const releaseRequests = holdRequests('startLostFoundThread');
  await pressControls('Send', 'Close', 'Leave');

  await releaseRequests();

  expect(await findControl('Open conversation')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).not.toBeOnTheScreen();
});

test('a code request opens no code entry after its screen was left', async () => {
  await launchApp();
  await pressControls('More', 'Sign in');
  await fillFields({ 'Mobile number': '92000001' });
  const releaseRequests = holdRequests('requestCode');
  await pressControls('Send code', 'Go back');

  await releaseRequests();

  expect(screen.queryByLabelText('Verification code')).not.toBeOnTheScreen();
});

test('an export opens no share sheet after its screen was left', async () => {
  const today = lightFormat(new Date(), 'yyyy-MM-dd');
  await writeComplaint(server, { createdAt: new Date(`${today}T12:00+04:00`) });
  const { fileSharing } = await launchApp('officer-roads');
  await pressControls('More', 'Export complaints');
  const releaseRequests = holdRequests('exportComplaints');
  await pressControls('Export as CSV', 'Go back');

  await releaseRequests();

  await findControl('Export complaints');
  expect(fileSharing.sharedFiles).toEqual([]);
});
