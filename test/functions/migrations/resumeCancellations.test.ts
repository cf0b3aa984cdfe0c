import { addDays } from 'date-fns';
import { MIGRATIONS } from '../../../functions/src/migrations/migrations';
import { runMigrations } from '../../../functions/src/migrations/runMigrations';
import { formatLocalDate } from '../../../functions/src/settings/localTime';
import {
  readAppointmentStatuses,
  runCancellationTriggers,
  seedAppointment,
  seedOfficeClosure,
  seedService,
  seedSlotTemplate,
} from '../../fixtures/appointments';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const weekdays = [0, 1, 2, 3, 4, 5, 6];
const localDate = formatLocalDate(addDays(new Date(), 3), 'Asia/Muscat');

test.each([
  [
    'on a closed day',
    'cancelled',
    () =>
      seedOfficeClosure(server, { startDate: localDate, endDate: localDate }),
  ],
  [
    'outside opening hours',
    'cancelled',
    () => seedSlotTemplate(server, { weekdays, startTime: '10:00' }),
  ],
  [
    'inside opening hours',
    'booked',
    () => seedSlotTemplate(server, { weekdays, startTime: '09:00' }),
  ],
])(
  'a booking %s is %s after the migrations',
  async (_, expectedStatus, changeSchedule) => {
    await seedService(server);
    await seedSlotTemplate(server, { weekdays });
    await seedAppointment(server, { localDate, now: new Date() });
    await changeSchedule();

    await runMigrations(server.firestore, MIGRATIONS);
    await runCancellationTriggers(server);

    expect(await readAppointmentStatuses(server)).toEqual([expectedStatus]);
  },
);
