import { OPEN_POTHOLE_PIN } from '../../seed/sampleComplaints';
import type { Scenario, ScenarioDriver } from '../scenario';

export const COMPLAINT_TEXTS = {
  ar: {
    department: 'دائرة الطرق',
    urgentSearchText: 'ماسورة مكسورة',
    urgentCategory: 'انفجار أنبوب مياه',
    category: 'حفرة في الطريق',
    title: 'حفرة عند مدخل السوق',
    description:
      'تتسع الحفرة منذ أسبوعين، وتضطر السيارات إلى الانحراف لتفاديها.',
  },
  en: {
    department: 'Roads',
    urgentSearchText: 'broken water pipe',
    urgentCategory: 'Burst pipe',
    category: 'Pothole',
    title: 'Pothole at the market entrance',
    description:
      'It has been growing for two weeks, and cars swerve to avoid it.',
  },
};

/** Starts on Home. */
async function advanceToAttachmentsStep({
  t,
  language,
  pressControl,
  fill,
  waitForText,
  capture,
}: ScenarioDriver): Promise<void> {
  const texts = COMPLAINT_TEXTS[language];
  await pressControl(t('complaints.newComplaint'));
  await capture('wizard-1-problem');
  await pressControl(texts.department);
  await capture('wizard-1-department');
  await pressControl(texts.category);
  await capture('wizard-2-details');
  await fill(t('complaints.titleLabel'), texts.title);
  await pressControl(t('common.next'));
  await capture('wizard-2-error');
  await fill(t('common.description'), texts.description);
  await pressControl(t('common.next'));
  await waitForText('23.59900, 58.43100');
  await capture('wizard-3-location');
  await pressControl(t('common.next'));
}

/** Starts on Home and ends by pressing Submit. */
async function completeWizard(driver: ScenarioDriver): Promise<void> {
  const { t, pressControl, waitForText, capture, evaluateFakes } = driver;
  await advanceToAttachmentsStep(driver);
  await pressControl(t('media.camera'));
  await pressControl(t('media.video'));
  await pressControl(t('media.chooseVideo'));
  await pressControl(t('media.voice'));
  await waitForText(t('media.stopRecording'));
  await evaluateFakes(fakes => fakes.audioRecorder.advanceTime(14_000));
  await pressControl(t('media.stopRecording'));
  await capture('wizard-4-attachments');
  await pressControl(t('common.next'));
  await capture('wizard-5-visibility');
  await pressControl(t('common.next'));
  await capture('wizard-6-review');
  await driver.scrollToEnd();
  await capture('wizard-6-review-end');
  await pressControl(t('wizard.submit'));
}

export const SUBMISSION_SCENARIO: Scenario = {
  name: 'wizard',
  uid: 'citizen-b',
  async run(driver) {
    await completeWizard(driver);
    await driver.waitForText(driver.t('wizard.expectedDate'));
    await driver.capture('wizard-7-submitted');
  },
};

const UNSENT_DRAFT_SCENARIO: Scenario = {
  name: 'draft',
  uid: 'citizen-a',
  async run(driver) {
    const { t, pressControl, waitForText, capture, evaluateFakes } = driver;
    await pressControl(t('tabs.complaints'));
    await evaluateFakes(fakes => fakes.mediaStore.setUploadMode('fail'));
    await completeWizard({ ...driver, capture: async () => {} });
    await waitForText(t('common.retry'));
    await capture('draft-upload-failed');
    await evaluateFakes(fakes => fakes.networkMonitor.setOnline(false));
    await pressControl(t('common.goBack'));
    await capture('draft-offline');
  },
};

const CAPTURE_SCENARIO: Scenario = {
  name: 'capture',
  uid: 'citizen-a',
  async run(driver) {
    const { t, pressControl, waitForText, capture, evaluateFakes } = driver;
    await advanceToAttachmentsStep({ ...driver, capture: async () => {} });
    await pressControl(t('media.camera'));
    await evaluateFakes(fakes =>
      fakes.mediaProcessor.setTranscodingMode('stall'),
    );
    await pressControl(t('media.video'));
    await pressControl(t('media.chooseVideo'));
    await waitForText(t('media.keepAppOpen'));
    await capture('capture-video-progress', { waitForIdle: false });
    await pressControl(t('media.cancelVideo'));
    await evaluateFakes(fakes => fakes.mediaPicker.enqueuePending());
    await pressControl(t('media.camera'));
    await driver.page.reload();
    await waitForText(t('media.captureInterrupted.photo'));
    await capture('capture-interrupted');
  },
};

const VOICE_SCENARIO: Scenario = {
  name: 'voice',
  uid: 'citizen-a',
  async run({
    t,
    language,
    pressControl,
    fill,
    waitForText,
    capture,
    evaluateFakes,
  }) {
    const texts = COMPLAINT_TEXTS[language];
    await pressControl(t('complaints.newComplaint'));
    await fill(t('wizard.searchLabel'), texts.urgentSearchText);
    await capture('voice-1-search');
    await pressControl(texts.urgentCategory);
    await capture('voice-2-urgent');
    await pressControl(t('wizard.record'));
    await waitForText(t('media.stopRecording'));
    await evaluateFakes(fakes => fakes.audioRecorder.advanceTime(14_000));
    await capture('voice-3-recording');
    await pressControl(t('media.stopRecording'));
    await capture('voice-4-recorded');
  },
};

const SIMILAR_COMPLAINT_SCENARIO: Scenario = {
  name: 'wizard-similar',
  uid: 'citizen-b',
  async run({ t, language, pressControl, fill, waitForText, capture, page }) {
    const texts = COMPLAINT_TEXTS[language];
    await page.evaluate(
      pin => window.jiwarFakes.geolocation.setPosition(pin),
      OPEN_POTHOLE_PIN,
    );
    await pressControl(t('complaints.newComplaint'));
    await pressControl(texts.category);
    await fill(t('common.description'), texts.description);
    await pressControl(t('common.next'));
    await waitForText(t('wizard.duplicatesHeading'));
    await capture('wizard-3-similar');
  },
};

export const WIZARD_SCENARIOS: Scenario[] = [
  VOICE_SCENARIO,
  SIMILAR_COMPLAINT_SCENARIO,
  SUBMISSION_SCENARIO,
  UNSENT_DRAFT_SCENARIO,
  CAPTURE_SCENARIO,
];
