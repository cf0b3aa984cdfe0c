import type { TextsByKind, TextValues } from './notificationText';

export function buildEnglishTexts({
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
