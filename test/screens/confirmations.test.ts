import { screen, waitFor } from '@testing-library/react-native';
import { getTestUser } from '../../dev/seed/seedGovernorate';
import { writeComplaint } from '../fixtures/complaintDocuments';
import {
  getActiveScope,
  openLink,
  pressControls,
} from '../fixtures/interactions';
import { seedPostWithThread } from '../fixtures/lostFound';
import { seedOffice, SERVICE_NAME } from '../fixtures/office';
import { seedTicket } from '../fixtures/supportTickets';
import { setUpTestApp } from '../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const TITLE = 'Broken kerb';

/** Each resolves to the id of a seeded item. */
const SEEDERS = {
  complaints: () =>
    writeComplaint(server, { title: TITLE }).then(() => 'complaint-1'),
  tickets: async () => (await seedTicket(server, { subject: TITLE })).ticketId,
  threads: async () => (await seedPostWithThread(server)).threadId,
  async appointments() {
    const office = await seedOffice(server);
    return (await office.seedBooking()).appointmentId;
  },
};

test.each([
  [['More actions', 'Withdraw complaint'], 'citizen-a', 'complaints', TITLE],
  [['Close ticket'], 'citizen-a', 'tickets', TITLE],
  [['Cancel appointment'], 'citizen-a', 'appointments', SERVICE_NAME],
  [
    ['Block user'],
    'citizen-a',
    'threads',
    getTestUser('citizen-b').displayName,
  ],
  [
    ['Suspend author'],
    'admin',
    'complaints',
    getTestUser('citizen-a').displayName,
  ],
])(
  'the confirmation after %j names its subject',
  async (labels, uid, linkPath, expectedSubject) => {
    const targetId = await SEEDERS[linkPath]();
    await openLink(await launchApp(uid), `jiwar://${linkPath}/${targetId}`);

    await pressControls(...labels);

    await screen.findByRole('heading', { name: /\?$/ });
    await waitFor(() =>
      expect(
        getActiveScope().getByText(expectedSubject, { exact: false }),
      ).toBeOnTheScreen(),
    );
  },
);
