import type { Scenario } from '../scenario';
import { COMPLAINT_TEXTS } from './wizardScenarios';

export const CITIZEN_SCENARIOS: Scenario[] = [
  {
    name: 'home',
    uid: 'citizen-a',
    async run({ t, language, press, scrollToEnd, capture }) {
      await capture('home');
      await press(t('inbox.title'));
      await capture('home-inbox');
      await press(t('common.goBack'));
      await press(t('common.seeAll'));
      await capture('news-list');
      await press(language === 'ar' ? 'كورنيش مطرح' : 'Muttrah Corniche');
      await capture('news-detail');
      await press(t('common.goBack'));
      await press(t('common.goBack'));
      await press(t('tabs.more'));
      await capture('more-1');
      await scrollToEnd();
      await capture('more-2');
      await press(t('account.delete'));
      await capture('more-delete-account');
      await press(t('common.dismiss'));
      await press(t('account.privacy'));
      await capture('more-privacy');
    },
  },
  {
    name: 'complaints',
    uid: 'citizen-a',
    async run({ t, press, scrollToEnd, capture }) {
      await press(t('tabs.complaints'));
      await capture('complaints-list');
      await press('حفرة عميقة أمام مدرسة الخوير');
      await capture('complaints-detail-1');
      await scrollToEnd();
      await capture('complaints-detail-2');
      await press(t('media.photoNumber', { photoNumber: 1 }));
      await capture('complaints-gallery');
      await press(t('common.close'));
      await press(t('common.goBack'));
      await press('هبوط في الإسفلت');
      await press(t('complaints.ratingOf', { rating: 4 }));
      await capture('complaints-resolved');
    },
  },
  {
    name: 'public',
    uid: 'citizen-b',
    async run({ t, press, capture }) {
      await press(t('tabs.complaints'));
      await press(t('complaints.section.public'));
      await capture('public-list');
      await press(t('statistics.title'));
      await capture('public-statistics');
      await press(t('common.goBack'));
      await press(t('publicComplaints.open'));
      await press(t('complaints.status.resolved'));
      await capture('public-resolved');
      await press('هبوط في الإسفلت');
      await capture('public-detail');
      await press(t('moderation.report'));
      await capture('public-report');
      await press(t('common.close'));
      await press(t('common.goBack'));
      await press(t('publicComplaints.showMap'));
      await press('هبوط في الإسفلت');
      await capture('public-map');
    },
  },
  {
    name: 'approximate-position',
    uid: 'citizen-a',
    async run({
      t,
      language,
      press,
      fill,
      waitForText,
      capture,
      evaluateFakes,
    }) {
      const texts = COMPLAINT_TEXTS[language];
      await evaluateFakes(fakes =>
        fakes.geolocation.setPosition({ lat: 23.57, lng: 58.39 }, 2000),
      );
      await press(t('complaints.newComplaint'));
      await press(texts.department);
      await press(texts.category);
      await fill(t('complaints.titleLabel'), texts.title);
      await fill(t('common.description'), texts.description);
      await press(t('common.next'));
      await waitForText(t('location.approximate'));
      await capture('approximate-position');
      await press(t('common.next'));
      await capture('approximate-position-dialog');
    },
  },
  {
    name: 'appointments',
    uid: 'citizen-b',
    async run({ t, language, press, waitForText, capture }) {
      await press(t('tabs.appointments'));
      await capture('appointments-list');
      await press(t('appointments.book'));
      await capture('appointments-1-department');
      await press(language === 'ar' ? 'دائرة الطرق' : 'Roads');
      await capture('appointments-2-service');
      await press(language === 'ar' ? 'حفر' : 'xcavation');
      await press(':30');
      await capture('appointments-3-slot');
      await press(t('appointments.confirmBooking'));
      await waitForText(t('appointments.bookedTitle'));
      await capture('appointments-4-booked');
      await press(t('appointments.view'));
      await capture('appointments-detail');
    },
  },
  {
    name: 'lost-found',
    uid: 'citizen-a',
    async run({ t, press, scrollToEnd, capture }) {
      await press(t('tabs.lostFound'));
      await capture('posts-list');
      await press('محفظة جلدية');
      await capture('posts-detail');
      await press(t('threads.title'));
      await capture('posts-threads');
      await press('يوسف المعمري');
      await capture('posts-thread');
      await press(t('common.goBack'));
      await press(t('common.goBack'));
      await press(t('common.edit'));
      await capture('posts-form-1');
      await scrollToEnd();
      await capture('posts-form-2');
      await press(t('common.goBack'));
      await press(t('common.goBack'));
      await press(t('tabs.more'));
      await press(t('lostFound.myPosts'));
      await capture('posts-own');
    },
  },
  {
    name: 'reopened-complaint',
    uid: 'citizen-b',
    async run({ t, page, press, capture }) {
      await press(t('tabs.complaints'));
      await press('حفرة عند مدخل سوق السيب');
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
    async run({ t, press, capture }) {
      await press(t('tabs.lostFound'));
      await press('محفظة جلدية');
      await capture('posts-detail-enquirer');
      await press(t('common.goBack'));
      await press(t('threads.title'));
      await capture('posts-threads-enquirer');
    },
  },
  {
    name: 'tickets',
    uid: 'citizen-a',
    async run({ t, press, capture }) {
      await press(t('home.technicalSupport'));
      await capture('tickets-list');
      await press('التسجيل الصوتي لا يعمل');
      await capture('tickets-thread');
      await press(t('common.goBack'));
      await press(t('supportTickets.newTicket'));
      await capture('tickets-form');
    },
  },
];
