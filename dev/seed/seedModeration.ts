import { subDays } from 'date-fns/subDays';
import { HOUR_MS } from '../../domain/dateTime';
import type { LostFoundPost } from '../../domain/lostFound/lostFoundPost';
import type { AbuseReport } from '../../domain/moderation/abuseReport';
import type { ReportTarget } from '../../domain/moderation/contracts';
import type { User } from '../../domain/users/user';
import { createLostFoundPost } from '../../functions/src/lostFound/createLostFoundPost';
import { sendLostFoundMessage } from '../../functions/src/lostFound/sendLostFoundMessage';
import { setLostFoundPostHidden } from '../../functions/src/lostFound/setLostFoundPostHidden';
import { startLostFoundThread } from '../../functions/src/lostFound/startLostFoundThread';
import { updateLostFoundPost } from '../../functions/src/lostFound/updateLostFoundPost';
import { reportAbuse } from '../../functions/src/moderation/abuseReports';
import { setUserSuspended } from '../../functions/src/moderation/setUserSuspended';
import type {
  CallerContext,
  ServerContext,
} from '../../functions/src/runtime/context';
import { formatLocalDate } from '../../functions/src/settings/localTime';
import { createSupportTicket } from '../../functions/src/supportTickets/createSupportTicket';
import { getMessageReference } from '../../functions/src/threads/threadReferences';
import { DEMO_SETTINGS } from './governorate';
import { createOfficeContext } from './officeHours';
import { RESIDENTS } from './residents';
import { buildUser, getTestUser, seedAccount } from './seedGovernorate';

export const EDITED_POST_TITLE = 'هواتف جديدة بنصف السعر';
export const HIDDEN_POST_TITLE = 'وجدت محفظة وأعيدها مقابل مبلغ';
export const APPEAL_SUBJECT = 'تظلّم من إيقاف حسابي';

const [ADVERTISER, SUSPENDED_RESIDENT] = ['ماجد السعدي', 'طارق الريامي'].map(
  (displayName, index) =>
    buildUser({
      uid: `reported-${index}`,
      phone: `+9689200077${index}`,
      displayName,
      role: 'citizen',
      departmentId: null,
    }),
);

function buildPostFields({
  now,
}: ServerContext): Pick<
  LostFoundPost,
  'type' | 'category' | 'itemDate' | 'lat' | 'lng'
> {
  const itemDate = formatLocalDate(subDays(now, 7), DEMO_SETTINGS.timeZone);
  return {
    type: 'found',
    category: null,
    itemDate,
    lat: 23.6212,
    lng: 58.5631,
  };
}

function buildContext(
  context: ServerContext,
  caller: User,
  ageHours: number,
): CallerContext {
  return createOfficeContext(context, caller, ageHours * HOUR_MS);
}

async function seedReports(
  context: ServerContext,
  target: ReportTarget,
  ageHours: number,
  categories: AbuseReport['category'][],
): Promise<void> {
  for (const [index, category] of categories.entries()) {
    await reportAbuse(
      buildContext(context, RESIDENTS[index], ageHours - index),
      { target, category },
    );
  }
}

/** A closed case of a hidden post, and an open case of a message in its thread. */
async function seedHiddenPost(context: ServerContext): Promise<void> {
  const { postId } = await createLostFoundPost(
    buildContext(context, ADVERTISER, 98),
    {
      ...buildPostFields(context),
      requestId: 'hidden',
      title: HIDDEN_POST_TITLE,
      description: 'من أرادها فليحوّل عشرين ريالًا أولًا.',
      attachments: [],
    },
  );
  const { threadId } = await startLostFoundThread(
    buildContext(context, RESIDENTS[0], 97),
    { postId, requestId: 'enquiry', text: 'أظنها محفظتي. أين أستلمها؟' },
  );
  const replyContext = buildContext(context, ADVERTISER, 96);
  await sendLostFoundMessage(replyContext, {
    threadId,
    requestId: 'reply',
    text: 'حوّل المبلغ اليوم وإلا فلن تراها.',
  });
  const { id } = getMessageReference(replyContext, threadId, 'reply');
  await seedReports(context, { type: 'message', id, threadId }, 50, ['fraud']);
  await seedReports(context, { type: 'lostFoundPost', id: postId }, 95, [
    'fraud',
    'fraud',
  ]);
  await setLostFoundPostHidden(
    buildContext(context, getTestUser('admin'), 90),
    {
      postId,
      hidden: true,
      moderationReason: 'طلب مال مقابل إعادة المفقودات.',
    },
  );
}

async function seedEditedPost(context: ServerContext): Promise<void> {
  const { postId } = await createLostFoundPost(
    buildContext(context, ADVERTISER, 48),
    {
      ...buildPostFields(context),
      requestId: 'edited',
      title: EDITED_POST_TITLE,
      description: 'الكمية محدودة. حوّل العربون اليوم ويصلك الهاتف غدًا.',
      attachments: [
        { kind: 'photo', url: 'mem://samples/phone', sizeBytes: 200_000 },
      ],
    },
  );
  await seedReports(context, { type: 'lostFoundPost', id: postId }, 46, [
    'spam',
    'fraud',
    'spam',
  ]);
  await updateLostFoundPost(buildContext(context, ADVERTISER, 40), {
    ...buildPostFields(context),
    postId,
    title: 'مظلة زرقاء عند الكورنيش',
    description: 'وجدتها على أحد المقاعد مساءً.',
    attachments: [],
  });
}

async function seedAppeal(context: ServerContext): Promise<void> {
  await setUserSuspended(buildContext(context, getTestUser('admin'), 30), {
    userId: SUSPENDED_RESIDENT.id,
    suspended: true,
    moderationReason: 'نشر إعلانات تجارية متكررة في المفقودات.',
  });
  await createSupportTicket(buildContext(context, SUSPENDED_RESIDENT, 1), {
    requestId: 'appeal',
    subject: APPEAL_SUBJECT,
    text: 'لم أكن أعلم أن الإعلانات التجارية ممنوعة، وقد حذفتها كلها.',
    attachments: [],
  });
}

export async function seedModeration(context: ServerContext): Promise<void> {
  await Promise.all(
    [ADVERTISER, SUSPENDED_RESIDENT].map(user =>
      seedAccount(context, { ...user, uid: user.id }),
    ),
  );
  await seedHiddenPost(context);
  await seedEditedPost(context);
  await seedAppeal(context);
}
