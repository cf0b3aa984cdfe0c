import { COMPLAINT_STATUS_NAMES } from '../complaints/complaintStatusNames';
import { LIST_SEPARATORS, type Language } from '../language';
import { SMS_BUDGET_NAMES } from '../sms/smsBudgetKind';
import { isolateLeftToRight } from '../text/bidi';
import type { NotificationKind, NotificationParameters } from './notification';

export interface NotificationText {
  title: string;
  body: string;
}

type TextValues = Record<
  'refNo' | 'status' | 'date' | 'time' | 'visit' | 'budget' | 'overdueCount',
  string
>;
type TextsByKind = Record<NotificationKind, NotificationText>;

function buildArabicTexts({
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
      body: `عدد الشكاوى المتأخرة دون إسناد أو أكثر من 3 أيام عمل:\u00A0${overdueCount}`,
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

function buildEnglishTexts({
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
      title: 'Complaint update',
      body: `${refNo} is now: ${status}`,
    },
    complaint_replied: { title: 'New reply', body: `${refNo} has a new reply` },
    complaint_due_date_revised: {
      title: 'New expected date',
      body: `${refNo} is now expected by ${date}`,
    },
    complaint_transferred: {
      title: 'Complaint transferred',
      body: `${refNo} was moved to another department`,
    },
    complaint_hidden: {
      title: 'Complaint hidden from the public',
      body: `${refNo} is no longer public. Work on it continues`,
    },
    complaint_photo_hidden: {
      title: 'Photo hidden from the public',
      body: `An administrator has hidden a photo of ${refNo} from the public`,
    },
    complaint_reopened: {
      title: 'Complaint reopened',
      body: `${refNo} was reopened`,
    },
    complaint_assigned: {
      title: 'Transferred complaint',
      body: `${refNo} was moved to your department`,
    },
    complaint_assigned_to_officer: {
      title: 'Complaint assigned to you',
      body: `${refNo} was assigned to you`,
    },
    complaint_urgent: {
      title: 'Urgent complaint',
      body: `${refNo} is urgent and needs action now`,
    },
    complaint_unstaffed: {
      title: 'Department without an officer',
      body: `${refNo} was moved to a department that has no officer`,
    },
    supported_complaint_resolved: {
      title: 'A complaint you supported',
      body: `${refNo} has been resolved`,
    },
    service_notice_published: {
      title: 'Service notice',
      body: 'There is a new notice for an area you follow',
    },
    service_notice_updated: {
      title: 'Service notice updated',
      body: 'A notice for an area you follow was updated',
    },
    supported_complaint_rejected: {
      title: 'A complaint you supported',
      body: `${refNo} was rejected`,
    },
    supported_complaint_reopened: {
      title: 'A complaint you supported',
      body: `${refNo} was reopened`,
    },
    supported_complaint_withdrawn: {
      title: 'A complaint you supported',
      body: `${refNo} was withdrawn. If the problem is still there, you can file your own`,
    },
    supported_complaint_unpublished: {
      title: 'A complaint you supported',
      body: `${refNo} is no longer public. If the problem is still there, you can file your own`,
    },
    complaint_escalated: {
      title: 'Complaint escalated',
      body: `${refNo} is overdue, and its owner has escalated it`,
    },
    complaint_admin_note: {
      title: 'Note from an administrator',
      body: `An administrator added an internal note to ${refNo}`,
    },
    assigned_complaints_overdue: {
      title: 'Your overdue complaints',
      body: `Overdue and assigned to you:\u00A0${overdueCount}`,
    },
    supervised_complaints_overdue: {
      title: 'Overdue complaints need a supervisor',
      body: `Unassigned, or more than 3 working days late:\u00A0${overdueCount}`,
    },
    appointment_reminder: {
      title: 'Appointment reminder',
      body: `Your appointment is on ${date} at ${time}${visit}`,
    },
    appointment_cancelled: {
      title: 'Appointment cancelled',
      body: `The office cancelled your appointment on ${date} at ${time}${visit}`,
    },
    lost_found_post_expired: {
      title: 'Your post has expired',
      body: 'It was closed automatically after 60 days',
    },
    lost_found_post_hidden: {
      title: 'Your post was hidden',
      body: 'It is no longer visible to the public',
    },
    lost_found_message: {
      title: 'New message',
      body: 'You have a message in Lost & found',
    },
    support_ticket_opened: {
      title: 'New support ticket',
      body: 'Someone has asked for technical support',
    },
    support_ticket_replied: {
      title: 'Technical support',
      body: 'The ticket has a new reply',
    },
    support_ticket_closed: {
      title: 'Technical support',
      body: 'The ticket was closed',
    },
    sms_budget_low: {
      title: 'SMS limit almost reached',
      body: `80% of the daily limit for ${budget} is used`,
    },
    sms_budget_exhausted: {
      title: 'SMS limit reached',
      body: `The daily limit for ${budget} is used up. Sending resumes when you raise it, or the next day`,
    },
    staff_signed_in: {
      title: 'Sign-in on a new device',
      body: 'A staff account signed in on a new device',
    },
  };
}

/** The text of an alert and of its inbox row. */
export function formatNotificationText(
  kind: NotificationKind,
  parameters: NotificationParameters,
  language: Language,
): NotificationText {
  const {
    refNo = '',
    status,
    localDate = '',
    localTime = '',
    serviceName,
    officeName,
    budgetKind,
    overdueCount = 0,
  } = parameters;
  const visitNames = [serviceName?.[language], officeName?.[language]]
    .filter(Boolean)
    .join(LIST_SEPARATORS[language]);
  const values = {
    refNo: isolateLeftToRight(refNo),
    status: status ? COMPLAINT_STATUS_NAMES[language][status] : '',
    date: isolateLeftToRight(localDate.split('-').reverse().join('/')),
    time: isolateLeftToRight(localTime),
    visit: visitNames && ` (${visitNames})`,
    overdueCount: String(overdueCount),
    budget: budgetKind ? SMS_BUDGET_NAMES[language][budgetKind] : '',
  };
  return (
    language === 'ar' ? buildArabicTexts(values) : buildEnglishTexts(values)
  )[kind];
}
