import { seedAppointments } from '../../../dev/seed/seedAppointments';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

test.each(['2027-03-10T10:00', '2027-03-12T00:05', '2027-03-13T23:55'])(
  'seeding at %s fills the roads list for that day',
  async localDateTime => {
    const now = new Date(`${localDateTime}+04:00`);

    await seedAppointments(server.createContext(null, { now }));

    const todayAppointments = (
      await server.readCollection('appointments')
    ).filter(
      ({ departmentId, localDate }) =>
        departmentId === 'roads' && localDateTime.startsWith(localDate),
    );
    expect(todayAppointments.length).toBeGreaterThan(2);
  },
);
