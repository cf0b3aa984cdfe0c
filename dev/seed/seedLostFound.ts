import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { HOUR_MS } from '../../domain/dateTime';
import type { LostFoundPost } from '../../domain/lostFound/lostFoundPost';
import type { User } from '../../domain/users/user';
import { createLostFoundPost } from '../../functions/src/lostFound/createLostFoundPost';
import { expireLostFoundPosts } from '../../functions/src/lostFound/expireLostFoundPosts';
import { resolveLostFoundPost } from '../../functions/src/lostFound/resolveLostFoundPost';
import { sendLostFoundMessage } from '../../functions/src/lostFound/sendLostFoundMessage';
import { setLostFoundPostHidden } from '../../functions/src/lostFound/setLostFoundPostHidden';
import { startLostFoundThread } from '../../functions/src/lostFound/startLostFoundThread';
import type {
  CallerContext,
  ServerContext,
} from '../../functions/src/runtime/context';
import { formatLocalDate } from '../../functions/src/settings/localTime';
import { setUserBlocked } from '../../functions/src/threads/userBlocks';
import { DEMO_SETTINGS } from './governorate';
import { createOfficeContext } from './officeHours';
import { RESIDENTS } from './residents';
import { getTestUser } from './seedGovernorate';

interface DemoThread {
  enquirer: User;
  /** The enquirer and the owner alternate, starting with the enquirer. */
  messageTexts: string[];
  isEnquirerBlocked?: true;
}

interface DemoPost extends Pick<
  LostFoundPost,
  'type' | 'category' | 'title' | 'description' | 'lat' | 'lng'
> {
  owner: User;
  ageHours: number;
  photoUrls?: string[];
  thread?: DemoThread;
  isResolved?: true;
  moderationReason?: string;
}

const CITIZEN_A = getTestUser('citizen-a');
const CITIZEN_B = getTestUser('citizen-b');
const MESSAGE_INTERVAL_MINUTES = 17;

const DEMO_POSTS: DemoPost[] = [
  {
    owner: CITIZEN_A,
    ageHours: 61 * 24,
    type: 'lost',
    category: 'other',
    title: 'نظارة طبية بإطار أسود',
    description: 'نسيتها في علبة زرقاء بصالة الانتظار في مستشفى خولة.',
    lat: 23.6118,
    lng: 58.5171,
    thread: {
      enquirer: RESIDENTS[4],
      messageTexts: ['لدينا نظارات جديدة بنصف السعر، والتوصيل مجاني.'],
      isEnquirerBlocked: true,
    },
  },
  {
    owner: CITIZEN_B,
    ageHours: 260,
    type: 'lost',
    category: 'pet',
    title: 'Grey cat with a red collar',
    description:
      'Luna slipped out of our garden in Al Azaiba. She is shy but comes when called.',
    lat: 23.5942,
    lng: 58.3706,
    thread: {
      enquirer: RESIDENTS[1],
      messageTexts: [
        'A grey cat is sleeping under our car on Way 4412.',
        'That is her! We are on our way.',
      ],
    },
    isResolved: true,
  },
  {
    owner: RESIDENTS[0],
    ageHours: 140,
    type: 'found',
    category: 'documents',
    title: 'بطاقة شخصية قرب الصراف الآلي',
    description: 'وجدتها على الأرض بجانب الصراف الآلي في شارع روي التجاري.',
    lat: 23.5931,
    lng: 58.5449,
    moderationReason: 'يرجى تسليم البطاقات الشخصية إلى أقرب مركز شرطة.',
  },
  {
    owner: RESIDENTS[1],
    ageHours: 98,
    type: 'lost',
    category: 'passport',
    title: 'جواز سفر في غلاف أخضر',
    description:
      'فقدته بين مواقف المطار ومحطة الحافلات. موعد سفري الأسبوع القادم، وأرجو ممن وجده مراسلتي.',
    lat: 23.5933,
    lng: 58.2844,
  },
  {
    owner: CITIZEN_B,
    ageHours: 75,
    type: 'lost',
    category: 'bag',
    title: "Child's blue school backpack",
    description:
      'Left by the swings in Al Sahwa Park. It holds a lunch box and two library books.',
    lat: 23.5793,
    lng: 58.2402,
  },
  {
    owner: RESIDENTS[3],
    ageHours: 51,
    type: 'found',
    category: 'jewellery',
    title: 'سوار فضي عند منطقة الألعاب',
    description:
      'وجدته في حديقة القرم الطبيعية وعليه نقش من الداخل. يُسلَّم لمن يذكر النقش.',
    lat: 23.6178,
    lng: 58.4861,
    photoUrls: ['mem://samples/park'],
  },
  {
    owner: RESIDENTS[0],
    ageHours: 30,
    type: 'lost',
    category: 'phone',
    title: 'آيفون 15 مفقود في الخوير',
    description:
      'سقط مني بعد صلاة المغرب قرب مواقف جامع السلطان سعيد بن تيمور. فيه صور عائلية مهمة.',
    lat: 23.5896,
    lng: 58.4285,
    photoUrls: ['mem://samples/phone'],
    thread: {
      enquirer: CITIZEN_B,
      messageTexts: ['رأيت هاتفًا مشابهًا عند حارس الجامع. ما لون غطائه؟'],
    },
  },
  {
    owner: CITIZEN_B,
    ageHours: 20,
    type: 'found',
    category: 'keys',
    title: 'Bunch of keys on Qurum Beach',
    description:
      'Found on a bench by the walkway. Describe the key ring and they are yours.',
    lat: 23.6166,
    lng: 58.4652,
    photoUrls: ['mem://samples/keys'],
    thread: {
      enquirer: RESIDENTS[2],
      messageTexts: [
        'Hello, I lost my keys there on my morning run. One has a small scratch near the top.',
        'That matches. I can bring them to the beach car park tomorrow at 5 pm.',
        'Perfect, see you then. Thank you so much!',
      ],
    },
  },
  {
    owner: RESIDENTS[2],
    ageHours: 6,
    type: 'found',
    category: 'wallet',
    title: 'محفظة رجالية على كورنيش مطرح',
    description: 'وجدتها على مقعد مقابل سوق الأسماك. تُسلَّم لمن يذكر محتوياتها.',
    lat: 23.6212,
    lng: 58.5631,
  },
  {
    owner: CITIZEN_A,
    ageHours: 5,
    type: 'lost',
    category: 'wallet',
    title: 'محفظة جلدية بنية في سوق مطرح',
    description:
      'فقدتها بالسوق قرب المدخل المقابل للكورنيش. فيها رخصة قيادة وبطاقات بنكية.',
    lat: 23.6205,
    lng: 58.5645,
    photoUrls: ['mem://samples/wallet'],
    thread: {
      enquirer: RESIDENTS[3],
      messageTexts: [
        'السلام عليكم، وجدت محفظة تشبهها أمام محل العطور. هل فيها علامة مميزة؟',
        'وعليكم السلام. نعم، في جيبها الداخلي مفتاح صغير.',
        'هي محفظتك إذن. أكون في السوق بعد صلاة العصر إن شاء الله.',
      ],
    },
  },
];

async function seedThread(
  ownerContext: CallerContext,
  postId: string,
  {
    enquirer,
    messageTexts: [firstText, ...replyTexts],
    isEnquirerBlocked,
  }: DemoThread,
): Promise<void> {
  let now = addMinutes(ownerContext.now, MESSAGE_INTERVAL_MINUTES);
  const { threadId } = await startLostFoundThread(
    { ...ownerContext, caller: enquirer, now },
    { requestId: 'first', postId, text: firstText },
  );
  for (const [index, text] of replyTexts.entries()) {
    now = addMinutes(now, MESSAGE_INTERVAL_MINUTES);
    const caller = index % 2 === 0 ? ownerContext.caller : enquirer;
    await sendLostFoundMessage(
      { ...ownerContext, caller, now },
      { requestId: `reply-${index}`, threadId, text },
    );
  }
  if (isEnquirerBlocked) {
    await setUserBlocked(
      { ...ownerContext, now },
      { threadId, isBlocked: true },
    );
  }
}

async function seedPost(
  context: ServerContext,
  {
    owner,
    ageHours,
    photoUrls = [],
    thread,
    isResolved,
    moderationReason,
    ...content
  }: DemoPost,
): Promise<void> {
  const ownerContext = {
    ...context,
    caller: owner,
    now: subHours(context.now, ageHours),
  };
  const { postId } = await createLostFoundPost(ownerContext, {
    ...content,
    requestId: content.title,
    itemDate: formatLocalDate(ownerContext.now, DEMO_SETTINGS.timeZone),
    attachments: photoUrls.map(url => ({
      kind: 'photo',
      url,
      sizeBytes: 200_000,
    })),
  });
  if (thread) {
    await seedThread(ownerContext, postId, thread);
  }
  if (isResolved) {
    await resolveLostFoundPost(ownerContext, { postId });
  }
  if (moderationReason) {
    await setLostFoundPostHidden(
      createOfficeContext(
        context,
        getTestUser('admin'),
        (ageHours / 2) * HOUR_MS,
      ),
      { postId, hidden: true, moderationReason },
    );
  }
}

/** Sequential, because concurrent writes of one user contend for their quota documents. */
export async function seedLostFound(context: ServerContext): Promise<void> {
  for (const post of DEMO_POSTS) {
    await seedPost(context, post);
  }
  await expireLostFoundPosts(context);
}
