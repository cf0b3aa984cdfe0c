import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LIST_PAGE_SIZE } from '../../../src/services/sources/listSource';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import {
  listDisplayedComplaints,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import {
  fillFields,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { seedPost } from '../../fixtures/lostFound';
import { POST_TITLE } from '../../fixtures/postForm';
import { setUpTestApp } from '../../fixtures/testApp';

const PARTIAL_LIST_TEXT = /There may be more/;

const { server, launchApp } = setUpTestApp();

/** Opens the list of the user's complaints, and then disconnects. */
async function saveOwnComplaints(overridesList) {
  await writeComplaints(server, overridesList);
  const device = await launchApp('citizen-a');
  await pressControls('Complaints');
  await screen.findByText(`Complaint ${overridesList.length}`);
  await setOnline(device, false);
  return device;
}

function selectStatus(name) {
  return act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

describe('an unused filter of a list that is saved whole', () => {
  beforeEach(() =>
    saveOwnComplaints([{ status: 'received' }, {}, { status: 'received' }]),
  );

  test('lists the matches in order, with no notice', async () => {
    await selectStatus('Received');

    expect(listDisplayedComplaints()).toEqual([3, 1]);
    expect(screen.queryByText(PARTIAL_LIST_TEXT)).toBeNull();
  });

  test('renders the empty state when nothing matches', async () => {
    await selectStatus('In progress');

    expect(screen.getByText('Clear filters')).toBeOnTheScreen();
  });
});

describe('an unused filter of a list with an unsaved page', () => {
  let device;

  beforeEach(async () => {
    device = await saveOwnComplaints([
      { status: 'in_progress' },
      { status: 'received' },
      ...Array(LIST_PAGE_SIZE - 1).fill({}),
      { status: 'received' },
    ]);
  });

  test('lists the saved matches as a partial list', async () => {
    await selectStatus('Received');

    expect(listDisplayedComplaints()).toEqual([22]);
    expect(screen.getByText(PARTIAL_LIST_TEXT)).toBeOnTheScreen();
  });

  test('does not render the empty state when no saved item matches', async () => {
    await selectStatus('In progress');

    expect(screen.getByText('Nothing saved here')).toBeOnTheScreen();
    expect(screen.queryByText('Clear filters')).toBeNull();
  });

  test("shows the server's list after a reconnection", async () => {
    await selectStatus('Received');

    await setOnline(device, true);

    await waitForComplaints([22, 2]);
    expect(screen.queryByText(PARTIAL_LIST_TEXT)).toBeNull();
  });
});

test('a new search finds a saved post', async () => {
  await seedPost(server);
  await seedPost(server, { title: 'Silver ring' });
  const device = await launchApp();
  await pressControls('Lost & found');
  await screen.findByText('Silver ring');
  await setOnline(device, false);

  await fillFields({ 'Search by keyword': 'wallet' });

  await waitFor(() =>
    expect(screen.queryAllByText('Silver ring').length).toBe(0),
  );
  expect(screen.getByText(POST_TITLE)).toBeOnTheScreen();
});
