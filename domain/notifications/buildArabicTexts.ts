import { isolateLeftToRight } from '../text/bidi';
import type { TextsByKind, TextValues } from './notificationText';

export function buildArabicTexts({
  refNo,
  status,
  date,
  time,
  visit,
  budget,
  overdueCount,
}: TextValues): TextsByKind {
  return {
    complaint_status_changed: {
      title: 'تحديث على شكواك',
      body: `حالة الشكوى ${refNo}: ${status}`,
    },
    complaint_replied: {
      title: 'رد جديد',
      body: `ورد رد جديد على الشكوى ${refNo}`,
    },
    complaint_due_date_revised: {
      title: 'تغيّر التاريخ المتوقع',
      body: `التاريخ المتوقع لمعالجة الشكوى ${refNo} هو الآن ${date}`,
    },
    complaint_transferred: {
      title: 'إحالة الشكوى',
      body: `أُحيلت الشكوى ${refNo} إلى جهة أخرى`,
    },
    complaint_hidden: {
      title: 'إخفاء الشكوى عن العامة',
      body: `لم تعد الشكوى ${refNo} ظاهرة للعامة، وتستمر معالجتها`,
    },
    complaint_photo_hidden: {
      title: 'إخفاء صورة عن العامة',
      body: `أخفى مسؤول النظام صورة من الشكوى ${refNo} عن العامة`,
    },
    complaint_reopened: {
      title: 'إعادة فتح شكوى',
      body: `أُعيد فتح الشكوى ${refNo}`,
    },
    complaint_assigned: {
      title: 'شكوى محالة',
      body: `أُحيلت الشكوى ${refNo} إلى جهتك`,
    },
    complaint_assigned_to_officer: {
      title: 'شكوى مسندة إليك',
      body: `أُسندت إليك الشكوى ${refNo}`,
    },
    complaint_urgent: {
      title: 'شكوى عاجلة',
      body: `الشكوى ${refNo} عاجلة وتتطلب إجراءً فوريًا`,
    },
    complaint_unstaffed: {
      title: 'شكوى لدى جهة بلا موظفين',
      body: `أُحيلت الشكوى ${refNo} إلى جهة ليس لديها موظف مختص`,
    },
    supported_complaint_resolved: {
      title: 'معالجة شكوى أيّدتها',
      body: `تمت معالجة الشكوى ${refNo}`,
    },
    service_notice_published: {
      title: 'تنويه خدمي',
      body: 'نُشر تنويه يخص منطقة تتابعها',
    },
    service_notice_updated: {
      title: 'تحديث تنويه خدمي',
      body: 'حُدّث تنويه يخص منطقة تتابعها',
    },
    supported_complaint_rejected: {
      title: 'رفض شكوى أيّدتها',
      body: `رُفضت الشكوى ${refNo}`,
    },
    supported_complaint_reopened: {
      title: 'إعادة فتح شكوى أيّدتها',
      body: `أُعيد فتح الشكوى ${refNo}`,
    },
    supported_complaint_withdrawn: {
      title: 'سحب شكوى أيّدتها',
      body: `سُحبت الشكوى ${refNo}. إن كانت المشكلة قائمة فيمكنك تقديم شكوى باسمك`,
    },
    supported_complaint_unpublished: {
      title: 'شكوى أيّدتها لم تعد عامة',
      body: `لم تعد الشكوى ${refNo} عامة. إن كانت المشكلة قائمة فيمكنك تقديم شكوى باسمك`,
    },
    complaint_escalated: {
      title: 'تصعيد شكوى',
      body: `تأخرت الشكوى ${refNo} وصعّدها مقدّمها`,
    },
    complaint_admin_note: {
      title: 'ملاحظة من مسؤول النظام',
      body: `أضاف مسؤول النظام ملاحظة داخلية إلى الشكوى ${refNo}`,
    },
    assigned_complaints_overdue: {
      title: 'شكاواك المتأخرة',
      body: `عدد الشكاوى المتأخرة المسندة إليك:\u00A0${overdueCount}`,
    },
    supervised_complaints_overdue: {
      title: 'شكاوى متأخرة تحتاج إلى مشرف',
      body: `غير مسندة، أو تجاوز تأخرها 3 أيام عمل:\u00A0${overdueCount}`,
    },
    appointment_reminder: {
      title: 'تذكير بموعدك',
      body: `موعدك بتاريخ ${date} الساعة ${time}${visit}`,
    },
    appointment_cancelled: {
      title: 'إلغاء موعدك',
      body: `ألغت الجهة موعدك بتاريخ ${date} الساعة ${time}${visit}`,
    },
    lost_found_post_expired: {
      title: 'انتهت مدة النشر',
      body: 'أُغلق إعلانك تلقائيًا بعد 60 يومًا',
    },
    lost_found_post_hidden: {
      title: 'إخفاء إعلانك',
      body: 'لم يعد إعلانك ظاهرًا للعامة',
    },
    lost_found_message: {
      title: 'رسالة جديدة',
      body: 'وردت رسالة في المفقودات والمعثورات',
    },
    support_ticket_opened: {
      title: 'طلب دعم جديد',
      body: 'ورد طلب جديد للدعم الفني',
    },
    support_ticket_replied: {
      title: 'الدعم الفني',
      body: 'ورد رد جديد على طلب الدعم',
    },
    support_ticket_closed: { title: 'الدعم الفني', body: 'أُغلق طلب الدعم' },
    sms_budget_low: {
      title: 'اقتراب حد الرسائل النصية',
      body: `استُهلك ${isolateLeftToRight('80%')} من الحد اليومي ${budget}`,
    },
    sms_budget_exhausted: {
      title: 'بلوغ حد الرسائل النصية',
      body: `استُنفد الحد اليومي ${budget}. يُستأنف الإرسال عند رفع الحد أو في اليوم التالي`,
    },
    staff_signed_in: {
      title: 'دخول من جهاز جديد',
      body: 'سُجّل الدخول إلى حساب موظف من جهاز جديد',
    },
  };
}
