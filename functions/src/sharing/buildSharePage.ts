import {
  getAnnouncementText,
  type Announcement,
} from '../../../domain/announcements/announcement';
import { getNoticePhase } from '../../../domain/announcements/serviceNotice';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { COMPLAINT_STATUS_NAMES } from '../../../domain/complaints/complaintStatusNames';
import type { PublicComplaint } from '../../../domain/complaints/publicComplaint';
import {
  selectDistricts,
  type District,
} from '../../../domain/districts/district';
import {
  bilingualNameSchema,
  getLocalisedName,
  LIST_SEPARATORS,
  type Language,
} from '../../../domain/language';
import { getPostDisplayStatus } from '../../../domain/lostFound/lostFoundPost';
import type { PublicPost } from '../../../domain/lostFound/publicPost';
import type { Attachment } from '../../../domain/media/attachment';
import {
  buildAppUrl,
  buildPublicPhotoUrl,
  buildSharePageUrl,
} from '../../../domain/sharing/shareUrls';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import { parseOptionalDocument } from '../database/documents';
import { loadDistricts } from '../districts/districtDocuments';
import type { ServerContext } from '../runtime/context';
import { formatFullDate } from '../settings/formatFullDate';
import { loadPublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import type { SharedItem } from './findSharedItem';
import type { SharePage, TagTone } from './renderSharePage';
import { SHARE_PAGE_TEXT } from './sharePageText';

const TONE_BY_STATUS: Record<ComplaintStatus, TagTone> = {
  submitted: 'info',
  received: 'accent',
  in_progress: 'primary',
  resolved: 'success',
  rejected: 'danger',
  closed: 'neutral',
  withdrawn: 'neutral',
};

interface PageContext extends ServerContext {
  language: Language;
  timeZone: string;
  districts: District[];
  buildPhotoUrl(photo: Attachment): string;
}

function formatDay({ timeZone, language }: PageContext, instant: Date): string {
  return formatFullDate(formatLocalDate(instant, timeZone), language);
}

function formatDistricts(
  { districts, language }: PageContext,
  districtIds: (string | null)[],
): string {
  return selectDistricts(
    districts,
    districtIds.filter(id => id !== null),
  )
    .map(district => getLocalisedName(district, language))
    .join(LIST_SEPARATORS[language]);
}

/** Resolves to empty text for a deleted department or category. */
async function loadName(
  { firestore, language }: PageContext,
  path: string,
): Promise<string> {
  const name = parseOptionalDocument(
    bilingualNameSchema,
    await firestore.doc(path).get(),
  );
  return name ? getLocalisedName(name, language) : '';
}

async function buildComplaintPage(
  context: PageContext,
  complaint: PublicComplaint,
): Promise<SharePage> {
  const { language, buildPhotoUrl } = context;
  const { status, supportCount, resolutionNote, resolutionPhoto } = complaint;
  const text = SHARE_PAGE_TEXT[language];
  const [departmentName, categoryName] = await Promise.all([
    loadName(context, `departments/${complaint.departmentId}`),
    loadName(context, `categories/${complaint.categoryId}`),
  ]);
  return {
    title: complaint.title,
    body: complaint.description,
    tags: [
      { label: text.complaint, tone: 'neutral' },
      {
        label: COMPLAINT_STATUS_NAMES[language][status],
        tone: TONE_BY_STATUS[status],
      },
    ],
    fields: [
      { label: text.refNo, value: isolateLeftToRight(complaint.refNo) },
      { label: text.department, value: departmentName },
      { label: text.category, value: categoryName },
      {
        label: text.area,
        value: formatDistricts(context, [complaint.districtId]),
      },
      {
        label: text.submittedOn,
        value: formatDay(context, complaint.createdAt),
      },
      {
        label: text.supportCount,
        value: supportCount > 0 ? String(supportCount) : '',
      },
    ],
    photoUrls: complaint.photos.map(buildPhotoUrl),
    resolution:
      resolutionNote || resolutionPhoto
        ? {
            note: resolutionNote ?? '',
            photoUrl: resolutionPhoto && buildPhotoUrl(resolutionPhoto),
          }
        : undefined,
  };
}

async function buildAnnouncementPage(
  context: PageContext,
  announcement: Announcement,
): Promise<SharePage> {
  const { language, now, buildPhotoUrl } = context;
  const { type, departmentId, districtIds, period } = announcement;
  const text = SHARE_PAGE_TEXT[language];
  const { title, body } = getAnnouncementText(announcement, language);
  const tags: SharePage['tags'] = [
    { label: text.announcementType[type], tone: 'primary' },
  ];
  const phase = getNoticePhase(announcement, now);
  if (phase) {
    tags.push({ label: text.noticePhase[phase], tone: 'neutral' });
  }
  const periodFields = period
    ? [
        {
          label: text.periodStart,
          value: `${formatFullDate(period.startDate, language)} · ${period.startTime}`,
        },
        {
          label: text.periodEnd,
          value: `${formatFullDate(period.endDate, language)} · ${period.endTime}`,
        },
      ]
    : [];
  return {
    title,
    body,
    tags,
    fields: [
      ...periodFields,
      { label: text.area, value: formatDistricts(context, districtIds) },
      {
        label: text.department,
        value: departmentId
          ? await loadName(context, `departments/${departmentId}`)
          : '',
      },
      {
        label: text.publishedOn,
        value: formatDay(context, announcement.publishedAt),
      },
    ],
    photoUrls: announcement.attachments.map(buildPhotoUrl),
  };
}

function buildPostPage(context: PageContext, post: PublicPost): SharePage {
  const { language, buildPhotoUrl } = context;
  const text = SHARE_PAGE_TEXT[language];
  const tags: SharePage['tags'] = [
    {
      label: text.postType[post.type],
      tone: post.type === 'lost' ? 'primary' : 'success',
    },
  ];
  const status = getPostDisplayStatus(post);
  if (status !== 'open') {
    tags.push({ label: text.postStatus[status], tone: 'neutral' });
  }
  return {
    title: post.title,
    body: post.description,
    tags,
    fields: [
      {
        label: text.itemDate[post.type],
        value: formatFullDate(post.itemDate, language),
      },
      { label: text.area, value: formatDistricts(context, [post.districtId]) },
    ],
    photoUrls: post.attachments.map(buildPhotoUrl),
  };
}

async function buildItemPage(
  context: PageContext,
  { itemType, document }: SharedItem,
): Promise<SharePage> {
  switch (itemType) {
    case 'complaints':
      return buildComplaintPage(context, document);
    case 'announcements':
      return buildAnnouncementPage(context, document);
    case 'posts':
      return buildPostPage(context, document);
  }
}

export async function buildSharePage(
  context: ServerContext,
  item: SharedItem,
  language: Language,
): Promise<SharePage> {
  const functionsUrl = context.getFunctionsUrl();
  const reference = { itemType: item.itemType, itemId: item.document.id };
  const [settings, districts] = await Promise.all([
    loadPublicSettings(context),
    loadDistricts(context),
  ]);
  const pageContext: PageContext = {
    ...context,
    language,
    districts,
    timeZone: settings.timeZone,
    buildPhotoUrl: ({ id }) => buildPublicPhotoUrl(functionsUrl, reference, id),
  };
  return {
    ...(await buildItemPage(pageContext, item)),
    governorateName: getLocalisedName(settings, language),
    links: {
      pageUrl: buildSharePageUrl(functionsUrl, reference, language),
      appUrl: buildAppUrl(reference),
    },
  };
}
