import type { Route } from 'playwright-core';
import type { Scenario } from '../scenario';

export const OFFICER_SCENARIOS: Scenario[] = [
  {
    name: 'officer-complaints',
    uid: 'officer-roads',
    async run({ t, pressControl, scrollToEnd, capture }) {
      await capture('officer-queue');
      await pressControl('حفرة عميقة أمام مدرسة الخوير');
      await capture('officer-complaint-1');
      await pressControl(t('complaints.transition.resolve'));
      await capture('officer-resolve');
      await pressControl(t('common.close'));
      await pressControl(t('officer.reply'));
      await capture('officer-reply');
      await pressControl(t('common.close'));
      await pressControl(t('common.moreActions'));
      await capture('officer-menu');
      await pressControl(t('officer.transfer'));
      await capture('officer-transfer');
      await pressControl(t('common.close'));
      await scrollToEnd();
      await capture('officer-complaint-2');
    },
  },
  {
    name: 'officer-new-complaint',
    uid: 'officer-roads',
    async run({ pressControl, capture }) {
      await pressControl('Faded crossing near the bus stop');
      await capture('officer-new-complaint');
    },
  },
  {
    name: 'officer-field-tools',
    uid: 'officer-roads',
    async run({ t, pressControl, capture }) {
      await pressControl('حفرة عميقة أمام مدرسة الخوير');
      for (const [name, label, closeLabel] of [
        ['call', t('fieldWork.callOwner'), t('common.dismiss')],
        ['due-date', t('fieldWork.reviseDueDate'), t('common.close')],
        ['category', t('fieldWork.correctCategory'), t('common.close')],
        ['pin', t('fieldWork.correctPin'), t('common.close')],
        ['urgency', t('fieldWork.setUrgent'), t('common.dismiss')],
      ]) {
        await pressControl(t('common.moreActions'));
        await pressControl(label);
        await capture(`officer-field-${name}`);
        await pressControl(closeLabel);
      }
      await pressControl(t('officer.reply'));
      await pressControl(t('fieldWork.useTemplate'));
      await capture('officer-field-templates');
      await pressControl(t('fieldWork.addTemplate'));
      await capture('officer-field-template-form');
    },
  },
  {
    name: 'officer-field-offline',
    uid: 'officer-roads',
    async run({ t, pressControl, fill, evaluateFakes, capture }) {
      await pressControl('حفرة عميقة أمام مدرسة الخوير');
      await pressControl(t('complaints.transition.resolve'));
      await evaluateFakes(fakes => fakes.networkMonitor.setOnline(false));
      await pressControl(t('media.camera'));
      await fill(t('officer.resolutionNote'), 'رُدمت الحفرة وأُعيد رصف المسار.');
      await capture('officer-field-offline-1');
      await pressControl(t('fieldWork.saveResolution'));
      await capture('officer-field-offline-2');
      await pressControl(t('common.goBack'));
      await capture('officer-field-offline-3');
    },
  },
  {
    name: 'officer-field-owner-view',
    uid: 'citizen-b',
    async run({ t, pressControl, scrollToEnd, capture }) {
      await pressControl(t('tabs.complaints'));
      await pressControl('رصيف منهار بجوار حديقة الغبرة');
      await capture('officer-field-owner-view-1');
      await scrollToEnd();
      await capture('officer-field-owner-view-2');
    },
  },
  {
    name: 'officer-slow-connection',
    uid: 'officer-roads',
    async run({
      page,
      t,
      pressControl,
      fill,
      waitForText,
      scrollToEnd,
      capture,
    }) {
      const heldRoutes: Route[] = [];
      await page.route(/\/(addComplaintReply|addInternalNote)$/, route => {
        heldRoutes.push(route);
      });

      // An empty response, because an aborted request logs a console error.
      async function failHeldRequest(): Promise<void> {
        await heldRoutes.pop()?.fulfill({ body: '' });
      }

      await pressControl('حفرة عميقة أمام مدرسة الخوير');
      await pressControl(t('officer.reply'));
      await fill(t('complaints.writeReply'), 'يصل الفريق صباح الاثنين.');
      await pressControl(t('common.send'));
      await pressControl(t('common.close'));
      await capture('officer-reply-sending', { waitForIdle: false });
      await failHeldRequest();
      await waitForText(t('common.exitPrompt.unconfirmed.message'));
      await capture('officer-reply-unconfirmed');
      await pressControl(t('common.exitPrompt.unconfirmed.confirm'));

      await fill(t('officer.addNote'), 'أُبلغ المقاول بالموقع.');
      await pressControl(t('common.send'));
      await fill(t('officer.addNote'), 'يلزم إغلاق مسار');
      await capture('officer-note-sending', { waitForIdle: false });
      await failHeldRequest();
      await waitForText(t('common.networkError'));
      await scrollToEnd();
      await capture('officer-note-failed');
      await pressControl(t('common.goBack'));
      await capture('officer-note-unconfirmed');
    },
  },
  {
    name: 'officer-tools',
    uid: 'officer-roads',
    async run({ t, pressControl, fill, capture }) {
      await pressControl(t('tabs.appointments'));
      await capture('officer-day');
      await pressControl(t('tabs.more'));
      await pressControl(t('officer.templates'));
      await capture('officer-templates');
      await pressControl(t('common.goBack'));
      await pressControl(t('officer.export'));
      await capture('officer-export');
      await pressControl(t('common.goBack'));
      await pressControl(t('tabs.announcements'));
      await pressControl(t('announcements.compose'));
      await fill(t('announcements.titleAr'), 'صيانة جسر القرم ليلًا');
      await fill(
        t('announcements.bodyAr'),
        'يُغلق مسار واحد من منتصف الليل حتى الخامسة صباحًا.',
      );
      await capture('officer-announcement-form');
      await pressControl(t('announcements.preview'));
      await capture('officer-announcement-preview');
    },
  },
];
