import { screen, waitFor } from '@testing-library/react-native';
import { forceCancelAppointment } from '../../../functions/src/appointments/forceCancelAppointment';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import {
  fillFields,
  findField,
  pressControls,
} from '../../fixtures/interactions';
import { seedReportedPost } from '../../fixtures/moderation';
import { seedOffice } from '../../fixtures/office';
import { fillPostForm, matchPhoneTimeZone } from '../../fixtures/postForm';
import { openSlotPicker } from '../../fixtures/slotPicker';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse, replaceResponses } = setUpCallableFaults();

async function submitWithLostResponse(functionName, ...controlNames) {
  dropNextResponse(functionName);
  await pressControls(...controlNames);
  await screen.findByText(/Couldn't reach the server/);
}

describe('a resolution', () => {
  const NOTE_LABEL = 'Resolution note (optional)';

  beforeEach(async () => {
    await writeComplaint(server, { status: 'in_progress' });
    await openComplaint(await launchApp('officer-roads'));
    await pressControls('Mark resolved');
    await fillFields({ [NOTE_LABEL]: 'The lane was patched.' });
    await submitWithLostResponse('advanceComplaintStatus', 'Confirm');
  });

  test('succeeds when confirmed again', async () => {
    await pressControls('Confirm');

    await waitFor(() =>
      expect(screen.queryAllByTestId('modal').length).toBe(0),
    );
    expect(await screen.findByText('Proof of fix')).toBeOnTheScreen();
  });

  test('keeps a later edit in the form, and reports that the first attempt was saved', async () => {
    await fillFields({ [NOTE_LABEL]: 'The lane was resurfaced.' });

    await pressControls('Confirm');

    await screen.findByText(/^Your earlier attempt was saved/);
    expect(await findField(NOTE_LABEL)).toHaveDisplayValue(
      'The lane was resurfaced.',
    );
  });
});

test('a transfer succeeds when confirmed again, although the officer has lost access', async () => {
  await writeComplaint(server);
  await openComplaint(await launchApp('officer-roads'));
  await pressControls(
    'More actions',
    'Transfer',
    'Water and Wastewater',
    'Water leak',
  );
  await fillFields({ Reason: 'A burst pipe caused it.' });
  await submitWithLostResponse('transferComplaint', 'Confirm');

  await pressControls('Confirm');

  expect(
    await screen.findByRole('alert', { name: /^Transferred to .*Water/ }),
  ).toBeOnTheScreen();
});

test('an edited ticket updates the one that was opened', async () => {
  await launchApp('citizen-a');
  await pressControls('Support', 'New ticket');
  await fillFields({ Subject: 'The mop is blank', Message: 'Since Sunday.' });
  await submitWithLostResponse('createSupportTicket', 'Send');
  await fillFields({ Subject: 'The map is blank', Message: 'Since Monday.' });

  await pressControls('Send');

  expect(await screen.findByText('Since Monday.')).toBeOnTheScreen();
  expect(await server.readCollection('supportTickets')).toMatchObject([
    { subject: 'The map is blank' },
  ]);
});

test('an edited post updates the one that was published', async () => {
  await matchPhoneTimeZone(server);
  await launchApp('citizen-a');
  await fillPostForm({ Title: 'Brown leather walet' });
  await submitWithLostResponse('createLostFoundPost', 'Publish');
  await fillFields({ Title: 'Brown leather wallet' });

  await pressControls('Publish');

  await screen.findByRole('heading', { name: 'Brown leather wallet' });
  expect(await server.readCollection('lostFoundPosts')).toHaveLength(1);
});

describe('an announcement', () => {
  beforeEach(async () => {
    await launchApp('officer-roads');
    await pressControls('News', 'New announcement');
    await fillFields({
      'Title in Arabic': 'صيانه جسر القرم',
      'Text in Arabic': 'يُغلق مسار واحد من منتصف الليل حتى الخامسة صباحًا.',
    });
    await submitWithLostResponse('publishAnnouncement', 'Preview', 'Publish');
    await pressControls('Close');
  });

  test('is updated by an edit', async () => {
    await fillFields({ 'Title in Arabic': 'صيانة جسر القرم' });

    await pressControls('Preview', 'Publish');

    await screen.findByText('Published');
    expect(await server.readCollection('announcements')).toMatchObject([
      { titleAr: 'صيانة جسر القرم' },
    ]);
  });

  test('is not described as unsent when its form is left', async () => {
    await pressControls('Go back');

    expect(
      await screen.findByText('This may have been sent'),
    ).toBeOnTheScreen();
  });
});

describe('a booking that the office has cancelled since', () => {
  beforeEach(async () => {
    await seedOffice(server);
    await launchApp('citizen-a');
    await openSlotPicker();
    await submitWithLostResponse('bookAppointment', '09:00', 'Confirm booking');
    const [{ id }] = await server.readCollection('appointments');
    await forceCancelAppointment(server.createContext(), id);
    await pressControls('Confirm booking');
  });

  test('reports the cancellation instead of a code', async () => {
    await screen.findByText('This appointment has ended or was cancelled.');

    expect(screen.queryByText('Appointment booked')).toBeNull();
  });

  test('can be booked again', async () => {
    await screen.findByText('This appointment has ended or was cancelled.');

    await pressControls('09:00', 'Confirm booking');

    expect(await screen.findByText('Appointment booked')).toBeOnTheScreen();
  });
});

test('the deletion of a category succeeds when confirmed again', async () => {
  await launchApp('admin');
  await pressControls('Categories');
  await fillFields({ Search: 'pothole' });
  await pressControls('Pothole', 'Delete');
  await submitWithLostResponse('deleteCategory', 'Delete');
  await screen.findByText(/^This was removed/, { includeHiddenElements: true });

  await pressControls('Delete');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

describe('a moderation case', () => {
  beforeEach(async () => {
    await seedReportedPost(server, { title: 'Cheap phones' });
    await launchApp('admin');
    await pressControls('Moderation', /Cheap phones/);
  });

  test('reports a committed dismissal as a success', async () => {
    dropNextResponse('dismissAbuseReports');

    await pressControls('Close without action');

    expect(await screen.findByText('Case closed')).toBeOnTheScreen();
  });

  test('reports a committed restoration as a success', async () => {
    await pressControls('Hide');
    await fillFields({ Reason: 'It shows a number plate.' });
    await pressControls('Confirm');
    await screen.findByText('Hidden from the public');
    dropNextResponse('setLostFoundPostHidden');

    await pressControls('Restore');

    expect(
      await screen.findByText('Visible to the public again'),
    ).toBeOnTheScreen();
  });

  test('shows the network error for an uncommitted dismissal', async () => {
    replaceResponses(
      'dismissAbuseReports',
      408,
      JSON.stringify({ error: { status: 'DEADLINE_EXCEEDED' } }),
    );

    await pressControls('Close without action');

    expect(
      await screen.findByText(/Couldn't reach the server/),
    ).toBeOnTheScreen();
  });
});
