import { screen } from '@testing-library/react-native';
import { formatSlotId } from '../../../functions/src/appointments/slotId';
import { seedAppointment, seedSchedule } from '../../fixtures/appointments';
import { openLink } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

// Cairo's clocks change on 2027-04-30. jest.config.js puts the phone in London.
test.each(['2027-04-29T07:00:00Z', '2027-05-02T06:00:00Z'])(
  'a phone in London shows a Cairo appointment at %s as 09:00',
  async start => {
    await server.firestore
      .doc('settings/public')
      .update({ timeZone: 'Africa/Cairo' });
    await seedSchedule(server);
    const { appointmentId } = await seedAppointment(server, {
      now: new Date('2027-04-20T08:00:00Z'),
      slotId: formatSlotId('roads-permit', new Date(start), 30),
    });

    await openLink(
      await launchApp('citizen-a'),
      `jiwar://appointments/${appointmentId}`,
    );

    expect(await screen.findByText('\u206609:00\u2069')).toBeOnTheScreen();
  },
);
