import type { Scenario } from '../scenario';

export const BOOKING_SCENARIOS: Scenario[] = [
  {
    name: 'booking-visit',
    uid: 'citizen-a',
    async run({ t, pressControl, waitForText, scrollToEnd, capture }) {
      await waitForText(/ · \d\d:\d\d/);
      await pressControl(t('home.nextAppointment'));
      await capture('booking-detail');
      await scrollToEnd();
      await capture('booking-detail-end');
      await pressControl(t('appointments.reschedule'));
      await pressControl('10:30');
      await capture('booking-reschedule');
      await pressControl(t('visit.dayStatus.closed'));
      await scrollToEnd();
      await capture('booking-closed-day');
    },
  },
  {
    name: 'booking-cancelled',
    uid: 'citizen-a',
    async run({ t, pressControl, capture }) {
      await pressControl(t('tabs.appointments'));
      await pressControl(t('appointments.past'));
      await capture('booking-past');
      await pressControl(t('appointments.status.cancelled'));
      await capture('booking-cancelled');
      await pressControl(t('visit.bookAgain'));
      await pressControl('09:30');
      await capture('booking-again');
    },
  },
  {
    name: 'booking-service-form',
    uid: 'admin',
    async run({ t, page, pressControl, scrollToEnd, capture }) {
      await pressControl(t('schedule.services'));
      await pressControl('Road excavation permit');
      await page.getByLabel(t('visit.phone')).scrollIntoViewIfNeeded();
      await capture('booking-service-office');
      await scrollToEnd();
      await capture('booking-service-documents');
    },
  },
  {
    name: 'booking-hours',
    uid: 'admin',
    async run({ t, page, pressControl, scrollToEnd, capture }) {
      await pressControl(t('schedule.services'));
      await pressControl(t('schedule.openingHours'));
      await capture('booking-hours');
      await pressControl(t('openingHours.addSpecialPeriod'));
      await scrollToEnd();
      await capture('booking-hours-special');
      await page
        .getByLabel(t('openingHours.removePeriod', { hours: '08:00' }))
        .first()
        .click();
      await pressControl(t('common.save'));
      await capture('booking-hours-review');
    },
  },
];
