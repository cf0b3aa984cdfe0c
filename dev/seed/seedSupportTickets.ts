import { HOUR_MS } from '../../domain/dateTime';
import type { ServerContext } from '../../functions/src/runtime/context';
import { addSupportTicketReply } from '../../functions/src/supportTickets/addSupportTicketReply';
import { closeSupportTicket } from '../../functions/src/supportTickets/closeSupportTicket';
import { createSupportTicket } from '../../functions/src/supportTickets/createSupportTicket';
import { markThreadRead } from '../../functions/src/threads/markThreadRead';
import { createOfficeContext } from './officeHours';
import { getTestUser } from './seedGovernorate';

interface DemoTicket {
  ageHours: number;
  subject: string;
  text: string;
  adminReply?: string;
  isClosed?: true;
}

const DEMO_TICKETS_BY_OWNER_ID: Record<string, DemoTicket[]> = {
  'citizen-a': [
    {
      ageHours: 290,
      subject: 'تصحيح الاسم في حسابي',
      text: 'كتبت اسمي خطأ عند التسجيل. كيف أصححه؟',
      adminReply: 'يمكنك تعديل الاسم من ملفك الشخصي في صفحة المزيد.',
      isClosed: true,
    },
    {
      ageHours: 22,
      subject: 'التسجيل الصوتي لا يعمل',
      text: 'عندما أضغط زر التسجيل الصوتي في الشكوى لا يبدأ التسجيل.',
      adminReply:
        'أهلًا بك. يرجى السماح للتطبيق باستخدام الميكروفون من إعدادات الهاتف، ثم إعادة المحاولة.',
    },
  ],
  'citizen-b': [
    {
      ageHours: 52,
      subject: 'No reminder before my appointment',
      text: 'The reminder was in my inbox, but my phone showed no alert.',
      adminReply:
        'Please check that appointment alerts are on under More, and that your phone allows notifications from Jiwar.',
    },
    {
      ageHours: 4,
      subject: 'The map starts far from my location',
      text: 'I live in Al Hail, but the pin always starts in Al Ghubrah and I have to drag it a long way.',
    },
  ],
  'officer-roads': [
    {
      ageHours: 7,
      subject: 'إضافة تصنيف لكاسرات السرعة',
      text: 'تصلنا شكاوى كثيرة عن كاسرات السرعة ضمن تصنيف الحفر. نرجو إضافة تصنيف مستقل لها.',
    },
  ],
};

async function seedTicket(
  context: ServerContext,
  ownerId: string,
  { ageHours, subject, text, adminReply, isClosed }: DemoTicket,
): Promise<void> {
  const ageMs = ageHours * HOUR_MS;
  const owner = getTestUser(ownerId);
  const { ticketId } = await createSupportTicket(
    createOfficeContext(context, owner, ageMs),
    { requestId: subject, subject, text, attachments: [] },
  );
  if (adminReply) {
    await addSupportTicketReply(
      createOfficeContext(context, getTestUser('admin'), ageMs - 2 * HOUR_MS),
      { requestId: 'reply', ticketId, text: adminReply },
    );
  }
  if (isClosed) {
    const closingContext = createOfficeContext(
      context,
      owner,
      ageMs - 3 * HOUR_MS,
    );
    await markThreadRead(closingContext, { threadId: ticketId });
    await closeSupportTicket(closingContext, { ticketId });
  }
}

/** Sequential, because concurrent messages of one sender contend for their quota document. */
export async function seedSupportTickets(
  context: ServerContext,
): Promise<void> {
  for (const [ownerId, tickets] of Object.entries(DEMO_TICKETS_BY_OWNER_ID)) {
    for (const ticket of tickets) {
      await seedTicket(context, ownerId, ticket);
    }
  }
}
