import type { Scenario } from '../scenario';

export const BOOKING_SCENARIOS: Scenario[] = [
  {
    name: 'booking-visit',
    uid: 'citizen-a',
    async run({ t, press, scrollToEnd, capture }) {
      await press(t('home.nextAppointment'));
      await capture('booking-detail');
      await scrollToEnd();
      await capture('booking-detail-end');
      await press(t('appointments.reschedule'));
      await press('10:30');
      await capture('booking-reschedule');
      await press(t('visit.dayStatus.closed'));
      await scrollToEnd();
      await capture('booking-closed-day');
    },
  },
  {
    name: 'booking-cancelled',
    uid: 'citizen-a',
    async run({ t, press, capture }) {
      await press(t('tabs.appointments'));
      await press(t('appointments.past'));
      await capture('booking-past');
      await press(t('appointments.status.cancelled'));
      await capture('booking-cancelled');
      await press(t('visit.bookAgain'));
      await press('09:30');
      await capture('booking-again');
    },
  },
  {
    name: 'booking-service-form',
    uid: 'admin',
    async run({ t, page, press, scrollToEnd, capture }) {
      await press(t('schedule.services'));
      await press('Road excavation permit');
      await page.getByLabel(t('visit.phone')).scrollIntoViewIfNeeded();
      await capture('booking-service-office');
      await scrollToEnd();
      await capture('booking-service-documents');
    },
  },
  {
    name: 'booking-hours',
    uid: 'admin',
    async run({ t, page, press, scrollToEnd, capture }) {
      await press(t('schedule.services'));
      await press(t('schedule.openingHours'));
      await capture('booking-hours');
      await press(t('openingHours.addSpecialPeriod'));
      await scrollToEnd();
      await capture('booking-hours-special');
      await page
        .getByLabel(t('openingHours.removePeriod', { hours: '08:00' }))
        .first()
        .click();
      await press(t('common.save'));
      await capture('booking-hours-review');
    },
  },
];
