import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';
import { dropNextResponse as dropMatchingResponse } from '../../../dev/emulators/dropNextResponse';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { captureBackButton } from '../../fixtures/captureBackButton';
import { buildRefNo, writeComplaints } from '../../fixtures/complaintDocuments';
import {
  fillFields,
  findControl,
  getActiveScope,
  pressControls,
  pressWithoutAwaiting,
  setOnline,
  tapCounter,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse, holdRequests } = setUpCallableFaults();

const COLLEAGUE_NAME = 'ناصر الهنائي';
const TEXT = 'The drain has been cleared.';

async function launchQueue(overridesList) {
  await writeComplaints(server, overridesList);
  const device = await launchApp('officer-roads');
  await screen.findByText('Complaint 1');
  return device;
}

async function readField(field) {
  const complaints = await server.readCollection('complaints');
  return complaints.map(complaint => complaint[field]);
}

test('assigning the 20 in a view to a colleague takes at most 5 taps', async () => {
  await launchQueue([...Array(20).fill({}), { assigneeId: 'officer-roads' }]);
  tapCounter.count = 0;

  await pressControls(
    'Unassigned (20)',
    'Select',
    'Select all',
    'Assign',
    COLLEAGUE_NAME,
  );

  await screen.findByText('Assigned 20 complaints');
  expect(tapCounter.count).toBeLessThanOrEqual(5);
  expect((await readField('assigneeId')).sort()).toEqual([
    'officer-roads',
    ...Array(20).fill('supervisor-roads'),
  ]);
});

test('Select all covers the unloaded pages, and the assignee gets one alert', async () => {
  await launchQueue(Array(21).fill({}));

  await pressControls('Select', 'Select all', 'Assign', COLLEAGUE_NAME);

  await screen.findByText('Assigned 21 complaints');
  const notifications = await server.readCollection('notifications');
  expect(notifications).toHaveLength(21);
  expect(notifications.filter(({ isSilent }) => !isSilent)).toHaveLength(1);
});

test('the assignee picker states how many complaints it assigns', async () => {
  await launchQueue([{}, {}]);

  await pressControls('Select', 'Complaint 1', 'Complaint 2', 'Assign');

  await findControl(COLLEAGUE_NAME);
  expect(screen.getByText('Assign 2 complaints')).toBeOnTheScreen();
});

test('the counts refresh after an action', async () => {
  await launchQueue([{}, {}]);
  await findControl('Mine (0)');

  await pressControls('Select', 'Complaint 2', 'Assign', /\(you\)/);

  expect(await findControl('Mine (1)')).toBeOnTheScreen();
});

test('the counts include an unloaded complaint that was assigned during a selection', async () => {
  await launchQueue(Array(30).fill({}));
  await findControl('Mine (0)');
  await pressControls('Select');
  await server.firestore
    .doc('complaints/complaint-29')
    .update({ assigneeId: 'officer-roads' });

  await pressControls('Cancel selection');

  expect(await findControl('Mine (1)')).toBeOnTheScreen();
});

test('a long press starts a selection with its row', async () => {
  await launchQueue([{}, {}]);

  await act(async () =>
    fireEvent(screen.getByText('Complaint 2'), 'longPress'),
  );

  expect(await findControl('Complaint 2')).toBeChecked();
  expect(await findControl('Complaint 1')).not.toBeChecked();
});

test("Android's back button ends the selection and keeps the view", async () => {
  const pressBackButton = captureBackButton();
  await launchQueue([{}, { assigneeId: 'officer-roads' }]);
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressControls('Unassigned (1)', 'Select', 'Complaint 1');
  platform.restore();

  await pressBackButton();

  expect(await findControl('Select')).toBeOnTheScreen();
  expect(screen.queryByText('1 selected')).toBeNull();
  expect(screen.queryByText('Complaint 2')).toBeNull();
});

test('Select all takes 500 of 501 complaints and shows the limit', async () => {
  await launchQueue(Array(501).fill({ isPublic: false }));

  await pressControls('Select', 'Select all');

  expect(await screen.findByText('500 selected')).toBeOnTheScreen();
  expect(screen.getByText(/^The first 500 of this view/)).toBeOnTheScreen();
});

test('Receive applies to the new complaints of the selection', async () => {
  await launchQueue([{}, { status: 'in_progress' }, {}]);

  await pressControls('Select', 'Complaint 1', 'Complaint 2');
  await pressControls('Receive', 'Receive');

  await screen.findByText('Received 1 complaint');
  expect(await readField('status')).toEqual([
    'received',
    'in_progress',
    'submitted',
  ]);
});

test('Receive is disabled with its reason when no selected complaint is new', async () => {
  await launchQueue([{ status: 'received' }]);

  await pressControls('Select', 'Complaint 1');

  expect(await findControl('Receive')).toBeDisabled();
  expect(screen.getByText('None of these is new.')).toBeOnTheScreen();
});

test('the Resolve form counts the complaints on which the note is public', async () => {
  await launchQueue([{}, {}, { isPublic: false }]);

  await pressControls('Select', 'Select all', 'Resolve');

  expect(screen.getByText(/public on 2 complaints/)).toBeOnTheScreen();
});

test('the Resolve form renders its audience outside the scrollable content', async () => {
  await launchQueue([{}]);

  await pressControls('Select', 'Select all', 'Resolve');

  await screen.findByText(/public on 1 complaint/);
  const scrollView = getActiveScope().UNSAFE_getByType(ScrollView);
  expect(within(scrollView).queryByText(/public on 1 complaint/)).toBeNull();
});

test('the result lists a refused complaint with its reason, and keeps the text', async () => {
  await launchQueue([{}, {}, {}]);
  await pressControls('Select', 'Select all', 'Resolve');
  await fillFields({ 'Resolution note (optional)': TEXT });
  await server.firestore
    .doc('complaints/complaint-2')
    .update({ status: 'withdrawn' });

  await pressControls('Confirm');

  await screen.findByText('Not applied to 1 complaint');
  expect(await findControl('Complaint 2')).toHaveTextContent(
    new RegExp(`${buildRefNo(2).slice(-6)}.*Someone has just changed`),
  );
  expect(getActiveScope().getByText('Resolved 2 complaints')).toBeOnTheScreen();
  expect(getActiveScope().getByText(TEXT)).toBeOnTheScreen();
  expect(await readField('resolutionNote')).toEqual([TEXT, null, TEXT]);
});

describe('opening a refused complaint from the result', () => {
  beforeEach(async () => {
    await launchQueue([{ userId: 'officer-roads' }, {}]);
    await pressControls('Select', 'Select all', 'Receive', 'Receive');
    await screen.findByText('Not applied to 1 complaint');
    await pressControls('Complaint 1');
    await screen.findByText('Timeline');
  });

  test('uncovers its screen', () => {
    expect(
      screen.queryByTestId('modal', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('returns to the result', async () => {
    await pressControls('Go back');

    expect(
      await screen.findByText('Not applied to 1 complaint'),
    ).toBeOnTheScreen();
  });
});

test('the views keep their order after a selection', async () => {
  await launchQueue([{}]);

  await pressControls('Unassigned (1)', 'Select', 'Cancel selection');

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Open (1)');
});

test('an empty reply is refused in the form', async () => {
  await launchQueue([{}]);

  await pressControls('Select', 'Complaint 1', 'Reply', 'Send');

  expect(await getActiveScope().findByRole('alert')).toBeOnTheScreen();
  expect(await server.readCollection('notifications')).toEqual([]);
});

test('a retry after a lost response replies to each complaint once', async () => {
  await launchQueue([{}, {}]);
  await pressControls('Select', 'Select all', 'Reply');
  await fillFields({ 'Write a reply': TEXT });
  dropNextResponse('applyBulkAction');
  await pressControls('Send');
  await screen.findByText(/Couldn't reach the server/);

  await pressControls('Send');

  await screen.findByText('Replied to 2 complaints');
  expect(await server.readCollection('notifications')).toHaveLength(2);
});

test('an assignment that failed offline can be retried', async () => {
  const device = await launchQueue([{}]);
  await pressControls('Select', 'Complaint 1', 'Assign');
  await findControl(COLLEAGUE_NAME);
  await setOnline(device, false);
  await pressControls(COLLEAGUE_NAME);
  await screen.findByText(/Couldn't reach the server/);
  await setOnline(device, true);

  await pressControls('Retry');

  expect(await screen.findByText('Assigned 1 complaint')).toBeOnTheScreen();
});

test('a reply to a duplicate and its primary cannot also be shared', async () => {
  await launchQueue([
    { hasUnansweredReply: true, duplicateCount: 1 },
    { hasUnansweredReply: true, primaryComplaintId: 'complaint-1' },
  ]);

  await pressControls(
    'Awaiting an answer (2)',
    'Select',
    'Select all',
    'Reply',
  );

  expect(screen.getByText('Reply to 2 complaints')).toBeOnTheScreen();
  expect(getActiveScope().queryByRole('switch')).toBeNull();
});

test('an assignment skips a complaint that a colleague took meanwhile', async () => {
  await launchQueue([{}, {}]);
  await pressControls('Select', 'Complaint 1', 'Complaint 2', 'Assign');
  await server.firestore
    .doc('complaints/complaint-2')
    .update({ assigneeId: 'supervisor-roads' });

  await pressControls(/\(you\)/);

  expect(await screen.findByText(/has just taken this/)).toBeOnTheScreen();
  expect(await readField('assigneeId')).toEqual([
    'officer-roads',
    'supervisor-roads',
  ]);
});

describe('stopping an action on 12 complaints during its first request', () => {
  let releaseRequests;

  beforeEach(async () => {
    await launchQueue(Array(12).fill({}));
    await pressControls('Select', 'Select all');
    await screen.findByText('12 selected');
    releaseRequests = holdRequests('applyBulkAction');
  });

  async function waitForResult() {
    await releaseRequests();
    await screen.findByText('Stopped');
  }

  test('sends no further request', async () => {
    await pressControls('Assign', /\(you\)/, 'Stop');

    await waitForResult();
    expect((await readField('assigneeId')).filter(Boolean)).toHaveLength(10);
  });

  test('counts the changed, refused and unsent complaints', async () => {
    await pressControls('Receive');
    await server.firestore
      .doc('complaints/complaint-2')
      .update({ status: 'withdrawn' });
    await pressWithoutAwaiting('Receive');

    await pressControls('Stop');

    await waitForResult();
    expect(screen.getByText('Received 9 complaints')).toBeOnTheScreen();
    expect(screen.getByText('Not applied to 1 complaint')).toBeOnTheScreen();
    expect(screen.getByText(/still selected: 2 complaints/)).toBeOnTheScreen();
  });

  test('leaves the unsent complaints selected', async () => {
    await pressControls('Assign', /\(you\)/, 'Stop');
    await waitForResult();

    await pressControls('Done');

    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });

  test('by closing its form keeps the text', async () => {
    await pressControls('Reply');
    await fillFields({ 'Write a reply': TEXT });
    await pressControls('Send');
    await findControl('Stop');

    await pressControls('Close');

    await waitForResult();
    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  });

  test('keeps the note for the unsent complaints', async () => {
    await pressControls('Resolve');
    await fillFields({ 'Resolution note (optional)': TEXT });
    await pressControls('Confirm', 'Stop');
    await waitForResult();

    await pressControls('Done', 'Resolve');

    expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
  });
});

describe("after the second request's response is lost", () => {
  beforeEach(async () => {
    await launchQueue(Array(12).fill({}));
    let requestCount = 0;
    dropMatchingResponse(
      url => url.endsWith('/applyBulkAction') && ++requestCount === 2,
    );
    await pressControls('Select', 'Select all', 'Receive', 'Receive');
    await screen.findByText(/Couldn't reach the server/);
  });

  test('the dialog shows the confirmed progress', () => {
    expect(screen.getByText('10 of 12 done')).toBeOnTheScreen();
  });

  test('the dialog says that the unconfirmed complaints may have changed', () => {
    expect(screen.getByText(/^Some may already be done/)).toBeOnTheScreen();
  });

  test('a retry completes the selection without a refusal', async () => {
    await pressControls('Receive');

    expect(await screen.findByText('Received 12 complaints')).toBeOnTheScreen();
  });

  test('cancelling leaves the unconfirmed complaints selected', async () => {
    await pressControls('Cancel');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });
});
