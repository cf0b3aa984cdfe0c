import type { Scenario } from '../scenario';

const TEXTS = {
  ar: {
    name: 'أم علي',
    department: 'الطرق',
    service: 'تصريح مواقف السكان',
    reason: 'بطلب من المراجعة',
  },
  en: {
    name: 'Umm Ali',
    department: 'Roads',
    service: 'Resident parking permit',
    reason: 'At your request',
  },
};

export const RECEPTION_SCENARIOS: Scenario[] = [
  {
    name: 'reception-desk',
    uid: 'officer-roads',
    async run({ t, pressControl, fill, waitForText, scrollToEnd, capture }) {
      await pressControl(t('tabs.appointments'));
      await capture('reception-1-day');
      await pressControl(
        t('common.moreActionsFor', { name: 'Mohammed Rafiq' }),
      );
      await capture('reception-2-menu');
      await pressControl(t('common.close'));
      await fill(t('appointments.searchDay'), 'زينب العجمي');
      await waitForText(t('reception.showFilteredOut'));
      await capture('reception-3-hidden-match');
      await pressControl(t('reception.showFilteredOut'));
      await fill(t('appointments.searchDay'), '');
      await waitForText('Mohammed Rafiq');
      await scrollToEnd();
      await capture('reception-4-cancelled');
    },
  },
  {
    name: 'reception-booking',
    uid: 'admin',
    async run({ t, language, page, pressControl, fill, waitForText, capture }) {
      const texts = TEXTS[language];
      await pressControl(t('reception.title'));
      await capture('reception-5-departments');
      await pressControl(texts.department);
      await pressControl(t('reception.book'));
      await fill(t('telephone.phone'), '92123456');
      await fill(t('telephone.displayName'), texts.name);
      await capture('reception-6-visitor');
      await pressControl(t('common.next'));
      await pressControl(t('telephone.confirmNumber'));
      await pressControl(texts.service);
      await waitForText(t('appointments.officeTime'));
      // Tomorrow, because today's slots depend on the time of day.
      await page.getByRole('radio', { name: /\d{4}/ }).nth(1).click();
      await pressControl('10:00');
      await capture('reception-7-slot');
      await page.getByRole('button', { name: /10:00/ }).click();
      await waitForText(t('appointments.bookedTitle'));
      await capture('reception-8-booked');
      await pressControl(t('reception.finishBooking'));
      await pressControl(t('appointments.nextDay'));
      await pressControl(t('common.moreActionsFor', { name: texts.name }));
      await pressControl(t('appointments.cancel'));
      await fill(t('common.reason'), texts.reason);
      await capture('reception-9-cancellation');
      await pressControl(t('appointments.cancel'));
      await waitForText(t('appointments.wasCancelled'));
    },
  },
];
