import type { Scenario } from '../scenario';
import { COMPLAINT_TEXTS } from './wizardScenarios';

const CALLER_NAMES = { ar: 'أم علي', en: 'Umm Ali' };

export const TELEPHONE_SCENARIOS: Scenario[] = [
  {
    name: 'telephone',
    uid: 'officer-roads',
    async run(driver) {
      const { t, language, press, fill, waitForText, capture } = driver;
      const texts = COMPLAINT_TEXTS[language];
      await press(t('common.moreActions'));
      await press(t('telephone.title'));
      await capture('telephone-1-caller');
      await fill(t('telephone.phone'), '92123456');
      await fill(t('telephone.displayName'), CALLER_NAMES[language]);
      await press(t('common.next'));
      await capture('telephone-2-confirmation');
      await press(t('telephone.confirmNumber'));
      await press(texts.department);
      await press(texts.category);
      await fill(t('common.description'), texts.description);
      await press(t('wizard.saveAndClose'));
      await capture('telephone-3-banner');
      await press(t('telephone.draftCount', { count: 1 }));
      await capture('telephone-4-drafts');
      await press(t('drafts.resume'));
      await press(t('common.next'));
      await waitForText(t('wizard.locationHeading'));
      await press(t('common.next'));
      await press(t('wizard.keepPin'));
      await press(t('common.next'));
      await press(t('telephone.allowCall'));
      await capture('telephone-5-caller-step');
      await press(t('common.next'));
      await waitForText(t('wizard.reviewHeading'));
      await driver.scrollToEnd();
      await capture('telephone-6-review');
      await press(t('wizard.submit'));
      await waitForText(t('wizard.expectedDate'));
      await capture('telephone-7-receipt');
      await press(t('wizard.viewComplaint'));
      await capture('telephone-8-detail');
      await press(t('common.moreActions'));
      await press(t('telephone.detachNumber'));
      await capture('telephone-9-detach');
      await press(t('telephone.detach'));
      await waitForText(t('telephone.detached'));
      await press(t('common.moreActions'));
      await press(t('telephone.attachNumber'));
      await fill(t('telephone.phone'), '92123457');
      await press(t('common.close'));
      await capture('telephone-9-replacement');
    },
  },
];
