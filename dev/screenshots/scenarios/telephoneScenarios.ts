import type { Scenario } from '../scenario';
import { COMPLAINT_TEXTS } from './wizardScenarios';

const CALLER_NAMES = { ar: 'أم علي', en: 'Umm Ali' };

export const TELEPHONE_SCENARIOS: Scenario[] = [
  {
    name: 'telephone',
    uid: 'officer-roads',
    async run(driver) {
      const { t, language, pressControl, fill, waitForText, capture } = driver;
      const texts = COMPLAINT_TEXTS[language];
      await pressControl(t('common.moreActions'));
      await pressControl(t('telephone.title'));
      await capture('telephone-1-caller');
      await fill(t('telephone.phone'), '92123456');
      await fill(t('telephone.displayName'), CALLER_NAMES[language]);
      await pressControl(t('common.next'));
      await capture('telephone-2-confirmation');
      await pressControl(t('telephone.confirmNumber'));
      await pressControl(texts.department);
      await pressControl(texts.category);
      await fill(t('common.description'), texts.description);
      await pressControl(t('wizard.saveAndClose'));
      await capture('telephone-3-banner');
      await pressControl(t('telephone.draftCount', { count: 1 }));
      await capture('telephone-4-drafts');
      await pressControl(t('drafts.resume'));
      await pressControl(t('common.next'));
      await waitForText(t('wizard.locationHeading'));
      await pressControl(t('common.next'));
      await pressControl(t('wizard.keepPin'));
      await pressControl(t('common.next'));
      await pressControl(t('telephone.allowCall'));
      await capture('telephone-5-caller-step');
      await pressControl(t('common.next'));
      await waitForText(t('wizard.reviewHeading'));
      await driver.scrollToEnd();
      await capture('telephone-6-review');
      await pressControl(t('wizard.submit'));
      await waitForText(t('wizard.expectedDate'));
      await capture('telephone-7-receipt');
      await pressControl(t('wizard.viewComplaint'));
      await capture('telephone-8-detail');
      await pressControl(t('common.moreActions'));
      await pressControl(t('telephone.detachNumber'));
      await capture('telephone-9-detach');
      await pressControl(t('telephone.detach'));
      await waitForText(t('telephone.detached'));
      await pressControl(t('common.moreActions'));
      await pressControl(t('telephone.attachNumber'));
      await fill(t('telephone.phone'), '92123457');
      await pressControl(t('common.close'));
      await capture('telephone-9-replacement');
    },
  },
];
