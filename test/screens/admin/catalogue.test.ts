import { screen, waitFor } from '@testing-library/react-native';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import {
  fillFields,
  findControl,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

async function openPotholeCategory(): Promise<void> {
  await pressControls('Categories');
  await fillFields({ Search: 'pothole' });
  await pressControls('Pothole');
}

function waitForCard(name: string, expectedText: RegExp): Promise<void> {
  return waitFor(() =>
    expect(screen.getByRole('button', { name })).toHaveTextContent(
      expectedText,
    ),
  );
}

beforeEach(() => launchApp('admin'));

describe('a new department', () => {
  beforeEach(async () => {
    await pressControls('Departments', 'Add department');
    await fillFields({
      'Name in Arabic': 'الأسواق',
      'Name in English': 'Souqs',
    });
    await pressControls('Save');
  });

  test('is listed as active', async () => {
    expect(await findControl('Souqs')).toHaveTextContent(/الأسواق.*Active/);
  });

  test('can be deleted while nothing uses it', async () => {
    await pressControls('Souqs', 'Delete', 'Delete');

    await screen.findByText('Deleted');
    await waitFor(() => expect(screen.queryByText('Souqs')).toBeNull());
  });
});

test('a department without a name is refused at the field', async () => {
  await pressControls('Departments', 'Add department');
  await fillFields({ 'Name in English': 'Souqs' });

  await pressControls('Save');

  expect(
    await screen.findByText(/^(Enter at least 2 characters|This is required)$/),
  ).toBeOnTheScreen();
});

test('disables Delete, with the reason, for a department in use', async () => {
  await pressControls('Departments', 'Roads');

  await screen.findByText('It cannot be deleted because it has categories.');
  expect(await findControl('Delete')).toBeDisabled();
});

test('the list shows a deactivated department', async () => {
  await pressControls('Departments', 'Roads', 'Active');

  await pressControls('Save');

  await screen.findByText('Saved');
  await waitForCard('Roads', /Inactive/);
});

test("a category is found by its department's name", async () => {
  await pressControls('Categories');

  await fillFields({ Search: 'roads pothole' });

  expect(await findControl('Pothole')).toBeOnTheScreen();
});

test('the list shows an edited category', async () => {
  await openPotholeCategory();

  await fillFields({
    'Name in English': 'Potholes',
    'Target in working days': '١٢',
  });
  await pressControls('Save');

  await waitForCard('Potholes', /12 working days/);
});

test('the confirmation of a deletion names the entry', async () => {
  await openPotholeCategory();

  await pressControls('Delete');

  expect(await screen.findByText(/^Delete “.Pothole.”/)).toBeOnTheScreen();
});

test('an unused category is deleted', async () => {
  await openPotholeCategory();

  await pressControls('Delete', 'Delete');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('disables Delete, with the reason, for a category with complaints', async () => {
  await writeComplaint(server);

  await openPotholeCategory();

  await screen.findByText('It cannot be deleted because it has complaints.');
  expect(await findControl('Delete')).toBeDisabled();
});

test("the offered deactivation is saved with the form's other edits", async () => {
  await writeComplaint(server);
  await openPotholeCategory();
  await fillFields({ 'Name in English': 'Potholes' });

  await pressControls('Deactivate instead');
  await screen.findByText(/It will be deactivated when you save/);
  await pressControls('Save');

  await waitForCard('Potholes', /Inactive/);
});
