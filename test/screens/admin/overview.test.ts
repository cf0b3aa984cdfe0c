import { screen } from '@testing-library/react-native';
import { buildRefNo, writeComplaint } from '../../fixtures/complaintDocuments';
import {
  fillFields,
  findControl,
  pressControls,
  waitForTextContent,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

test('the checklist names the departments that have no officer', async () => {
  await launchApp('admin');

  expect(
    await findControl('Add an officer to Public Health'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Add an officer to Roads')).toBeNull();
});

test('an admin finds a private complaint by its reference and transfers it', async () => {
  await writeComplaint(server, { isPublic: false });
  await launchApp('admin');

  await fillFields({ 'Words or a reference': buildRefNo(1) });
  await pressControls(
    'Complaint 1',
    'Transfer',
    'Street Lighting',
    'Damaged pole',
  );
  await fillFields({ Reason: 'The pole is the cause.' });
  await pressControls('Transfer anyway');

  await waitForTextContent('timeline', /Transferred to Street Lighting/);
});
