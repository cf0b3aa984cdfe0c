import type { Scenario } from '../scenario';
import { COMPLAINT_TEXTS } from './wizardScenarios';

export const CITIZEN_SCENARIOS: Scenario[] = [
  {
    name: 'home',
    uid: 'citizen-a',
    async run({ t, language, pressControl, scrollToEnd, capture }) {
      await capture('home');
      await pressControl(t('inbox.title'));
      await capture('home-inbox');
      await pressControl(t('common.goBack'));
      await pressControl(t('common.seeAll'));
      await capture('news-list');
      await pressControl(
        language === 'ar' ? 'كورنيش مطرح' : 'Muttrah Corniche',
      );
      await capture('news-detail');
      await pressControl(t('common.goBack'));
      await pressControl(t('common.goBack'));
      await pressControl(t('tabs.more'));
      await capture('more-1');
      await scrollToEnd();
      await capture('more-2');
      await pressControl(t('account.delete'));
      await capture('more-delete-account');
      await pressControl(t('common.dismiss'));
      await pressControl(t('account.privacy'));
      await capture('more-privacy');
    },
  },
  {
    name: 'complaints',
    uid: 'citizen-a',
    async run({ t, pressControl, scrollToEnd, capture }) {
      await pressControl(t('tabs.complaints'));
      await capture('complaints-list');
      await pressControl('حفرة عميقة أمام مدرسة الخوير');
      await capture('complaints-detail-1');
      await scrollToEnd();
      await capture('complaints-detail-2');
      await pressControl(t('media.photoNumber', { photoNumber: 1 }));
      await capture('complaints-gallery');
      await pressControl(t('common.close'));
      await pressControl(t('common.goBack'));
      await pressControl('هبوط في الإسفلت');
      await pressControl(t('complaints.ratingOf', { rating: 4 }));
      await capture('complaints-resolved');
    },
  },
  {
    name: 'public',
    uid: 'citizen-b',
    async run({ t, pressControl, capture }) {
      await pressControl(t('tabs.complaints'));
      await pressControl(t('complaints.section.public'));
      await capture('public-list');
      await pressControl(t('statistics.title'));
      await capture('public-statistics');
      await pressControl(t('common.goBack'));
      await pressControl(t('publicComplaints.open'));
      await pressControl(t('complaints.status.resolved'));
      await capture('public-resolved');
      await pressControl('هبوط في الإسفلت');
      await capture('public-detail');
      await pressControl(t('moderation.report'));
      await capture('public-report');
      await pressControl(t('common.close'));
      await pressControl(t('common.goBack'));
      await pressControl(t('publicComplaints.showMap'));
      await pressControl('هبوط في الإسفلت');
      await capture('public-map');
    },
  },
  {
    name: 'approximate-position',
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
      await evaluateFakes(fakes =>
        fakes.geolocation.setPosition({ lat: 23.57, lng: 58.39 }, 2000),
      );
      await pressControl(t('complaints.newComplaint'));
      await pressControl(texts.department);
      await pressControl(texts.category);
      await fill(t('complaints.titleLabel'), texts.title);
      await fill(t('common.description'), texts.description);
      await pressControl(t('common.next'));
      await waitForText(t('location.approximate'));
      await capture('approximate-position');
      await pressControl(t('common.next'));
      await capture('approximate-position-dialog');
    },
  },
  {
    name: 'appointments',
    uid: 'citizen-b',
    async run({ t, language, pressControl, waitForText, capture }) {
      await pressControl(t('tabs.appointments'));
      await capture('appointments-list');
      await pressControl(t('appointments.book'));
      await capture('appointments-1-department');
      await pressControl(language === 'ar' ? 'دائرة الطرق' : 'Roads');
      await capture('appointments-2-service');
      await pressControl(language === 'ar' ? 'حفر' : 'xcavation');
      await pressControl(':30');
      await capture('appointments-3-slot');
      await pressControl(t('appointments.confirmBooking'));
      await waitForText(t('appointments.bookedTitle'));
      await capture('appointments-4-booked');
      await pressControl(t('appointments.view'));
      await capture('appointments-detail');
    },
  },
  {
    name: 'lost-found',
    uid: 'citizen-a',
    async run({ t, pressControl, scrollToEnd, capture }) {
      await pressControl(t('tabs.lostFound'));
      await capture('posts-list');
      await pressControl('محفظة جلدية');
      await capture('posts-detail');
      await pressControl(t('threads.title'));
      await capture('posts-threads');
      await pressControl('يوسف المعمري');
      await capture('posts-thread');
      await pressControl(t('common.goBack'));
      await pressControl(t('common.goBack'));
      await pressControl(t('common.edit'));
      await capture('posts-form-1');
      await scrollToEnd();
      await capture('posts-form-2');
      await pressControl(t('common.goBack'));
      await pressControl(t('common.goBack'));
      await pressControl(t('tabs.more'));
      await pressControl(t('lostFound.myPosts'));
      await capture('posts-own');
    },
  },
  {
    name: 'reopened-complaint',
    uid: 'citizen-b',
    async run({ t, page, pressControl, capture }) {
      await pressControl(t('tabs.complaints'));
      await pressControl('حفرة عند مدخل سوق السيب');
      await page
        .getByText(t('complaints.reopened'))
        .last()
        .scrollIntoViewIfNeeded();
      await capture('complaint-reopened');
    },
  },
  {
    name: 'post-enquiry',
    uid: 'citizen-b',
    async run({ t, pressControl, capture }) {
      await pressControl(t('tabs.lostFound'));
      await pressControl('محفظة جلدية');
      await capture('posts-detail-enquirer');
      await pressControl(t('common.goBack'));
      await pressControl(t('threads.title'));
      await capture('posts-threads-enquirer');
    },
  },
  {
    name: 'tickets',
    uid: 'citizen-a',
    async run({ t, pressControl, capture }) {
      await pressControl(t('home.technicalSupport'));
      await capture('tickets-list');
      await pressControl('التسجيل الصوتي لا يعمل');
      await capture('tickets-thread');
      await pressControl(t('common.goBack'));
      await pressControl(t('supportTickets.newTicket'));
      await capture('tickets-form');
    },
  },
];
