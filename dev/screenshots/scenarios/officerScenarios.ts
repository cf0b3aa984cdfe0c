import type { Route } from 'playwright-core';
import type { Scenario } from '../scenario';

export const OFFICER_SCENARIOS: Scenario[] = [
  {
    name: 'officer-complaints',
    uid: 'officer-roads',
    async run({ t, press, scrollToEnd, capture }) {
      await capture('officer-queue');
      await press('حفرة عميقة أمام مدرسة الخوير');
      await capture('officer-complaint-1');
      await press(t('complaints.transition.resolve'));
      await capture('officer-resolve');
      await press(t('common.close'));
      await press(t('officer.reply'));
      await capture('officer-reply');
      await press(t('common.close'));
      await press(t('common.moreActions'));
      await capture('officer-menu');
      await press(t('officer.transfer'));
      await capture('officer-transfer');
      await press(t('common.close'));
      await scrollToEnd();
      await capture('officer-complaint-2');
    },
  },
  {
    name: 'officer-new-complaint',
    uid: 'officer-roads',
    async run({ press, capture }) {
      await press('Faded crossing near the bus stop');
      await capture('officer-new-complaint');
    },
  },
  {
    name: 'officer-field-tools',
    uid: 'officer-roads',
    async run({ t, press, capture }) {
      await press('حفرة عميقة أمام مدرسة الخوير');
      for (const [name, label, closeLabel] of [
        ['call', t('fieldWork.callOwner'), t('common.dismiss')],
        ['due-date', t('fieldWork.reviseDueDate'), t('common.close')],
        ['category', t('fieldWork.correctCategory'), t('common.close')],
        ['pin', t('fieldWork.correctPin'), t('common.close')],
        ['urgency', t('fieldWork.setUrgent'), t('common.dismiss')],
      ]) {
        await press(t('common.moreActions'));
        await press(label);
        await capture(`officer-field-${name}`);
        await press(closeLabel);
      }
      await press(t('officer.reply'));
      await press(t('fieldWork.useTemplate'));
      await capture('officer-field-templates');
      await press(t('fieldWork.addTemplate'));
      await capture('officer-field-template-form');
    },
  },
  {
    name: 'officer-field-offline',
    uid: 'officer-roads',
    async run({ t, press, fill, evaluateFakes, capture }) {
      await press('حفرة عميقة أمام مدرسة الخوير');
      await press(t('complaints.transition.resolve'));
      await evaluateFakes(fakes => fakes.networkMonitor.setOnline(false));
      await press(t('media.camera'));
      await fill(t('officer.resolutionNote'), 'رُدمت الحفرة وأُعيد رصف المسار.');
      await capture('officer-field-offline-1');
      await press(t('fieldWork.saveResolution'));
      await capture('officer-field-offline-2');
      await press(t('common.goBack'));
      await capture('officer-field-offline-3');
    },
  },
  {
    name: 'officer-field-owner-view',
    uid: 'citizen-b',
    async run({ t, press, scrollToEnd, capture }) {
      await press(t('tabs.complaints'));
      await press('رصيف منهار بجوار حديقة الغبرة');
      await capture('officer-field-owner-view-1');
      await scrollToEnd();
      await capture('officer-field-owner-view-2');
    },
  },
  {
    name: 'officer-slow-connection',
    uid: 'officer-roads',
    async run({ page, t, press, fill, waitForText, scrollToEnd, capture }) {
      const heldRoutes: Route[] = [];
      await page.route(/\/(addComplaintReply|addInternalNote)$/, route => {
        heldRoutes.push(route);
      });

      // An empty response, because an aborted request logs a console error.
      async function failHeldRequest(): Promise<void> {
        await heldRoutes.pop()?.fulfill({ body: '' });
      }

      await press('حفرة عميقة أمام مدرسة الخوير');
      await press(t('officer.reply'));
      await fill(t('complaints.writeReply'), 'يصل الفريق صباح الاثنين.');
      await press(t('common.send'));
      await press(t('common.close'));
      await capture('officer-reply-sending', { waitForIdle: false });
      await failHeldRequest();
      await waitForText(t('common.exitPrompt.unconfirmed.message'));
      await capture('officer-reply-unconfirmed');
      await press(t('common.exitPrompt.unconfirmed.confirm'));

      await fill(t('officer.addNote'), 'أُبلغ المقاول بالموقع.');
      await press(t('common.send'));
      await fill(t('officer.addNote'), 'يلزم إغلاق مسار');
      await capture('officer-note-sending', { waitForIdle: false });
      await failHeldRequest();
      await waitForText(t('common.networkError'));
      await scrollToEnd();
      await capture('officer-note-failed');
      await press(t('common.goBack'));
      await capture('officer-note-unconfirmed');
    },
  },
  {
    name: 'officer-tools',
    uid: 'officer-roads',
    async run({ t, press, fill, capture }) {
      await press(t('tabs.appointments'));
      await capture('officer-day');
      await press(t('tabs.more'));
      await press(t('officer.templates'));
      await capture('officer-templates');
      await press(t('common.goBack'));
      await press(t('officer.export'));
      await capture('officer-export');
      await press(t('common.goBack'));
      await press(t('tabs.announcements'));
      await press(t('announcements.compose'));
      await fill(t('announcements.titleAr'), 'صيانة جسر القرم ليلًا');
      await fill(
        t('announcements.bodyAr'),
        'يُغلق مسار واحد من منتصف الليل حتى الخامسة صباحًا.',
      );
      await capture('officer-announcement-form');
      await press(t('announcements.preview'));
      await capture('officer-announcement-preview');
    },
  },
];
