import * as z from 'zod';
import {
  announcementTypeSchema,
  type Announcement,
} from '../../../domain/announcements/announcement';
import {
  announcementTextSchema,
  noticeDistrictIdsSchema,
} from '../../../domain/announcements/contracts';
import {
  isPeriodOrdered,
  noticePeriodSchema,
} from '../../../domain/announcements/serviceNotice';
import { documentIdSchema } from '../../../domain/identifiers';
import { formatInstant, getDeviceLocalDate } from '../../i18n/formatDates';

const DEFAULT_END_TIME = '23:59';

const fieldsSchema = announcementTextSchema.safeExtend({
  type: announcementTypeSchema,
  departmentId: documentIdSchema.nullable(),
  districtIds: z.array(z.string()),
  hasPeriod: z.boolean(),
  ...noticePeriodSchema.shape,
  /** Empty until the user picks one. */
  endDate: z.string(),
  shouldNotifyAgain: z.boolean(),
});

export type AnnouncementFormValues = z.input<typeof fieldsSchema>;

function isPeriodUsed({ type, hasPeriod }: AnnouncementFormValues): boolean {
  return type === 'service' && hasPeriod;
}

export const announcementFormSchema = fieldsSchema
  .refine(
    ({ type, districtIds }) =>
      type !== 'service' ||
      noticeDistrictIdsSchema.safeParse(districtIds).success,
    { path: ['districtIds'], params: { reason: 'too-many-notice-districts' } },
  )
  .refine(values => !isPeriodUsed(values) || isPeriodOrdered(values), {
    path: ['endDate'],
    params: { reason: 'notice-period-reversed' },
  })
  .transform(values => {
    const { type, departmentId, titleAr, bodyAr, titleEn, bodyEn } = values;
    const { startDate, startTime, endDate, endTime } = values;
    return {
      content: {
        type,
        departmentId,
        titleAr,
        bodyAr,
        titleEn,
        bodyEn,
        districtIds: type === 'service' ? values.districtIds : [],
        period: isPeriodUsed(values)
          ? { startDate, startTime, endDate, endTime }
          : null,
      },
      shouldNotifyAgain: values.shouldNotifyAgain,
    };
  });

export type AnnouncementSubmission = z.output<typeof announcementFormSchema>;
export type AnnouncementContent = AnnouncementSubmission['content'];

/** `departmentId` applies to a new announcement. */
export function getAnnouncementFormValues(
  announcement: Announcement | null,
  departmentId: string | null,
  openedAt: Date,
): AnnouncementFormValues {
  return {
    type: 'news',
    departmentId,
    titleAr: '',
    bodyAr: '',
    titleEn: '',
    bodyEn: '',
    districtIds: [],
    ...announcement,
    hasPeriod: announcement?.type !== 'service' || announcement.period !== null,
    startDate: getDeviceLocalDate(openedAt),
    startTime: formatInstant(openedAt, 'time', 'en'),
    endDate: '',
    endTime: DEFAULT_END_TIME,
    ...announcement?.period,
    // Nobody has been notified of news that becomes a service notice.
    shouldNotifyAgain: announcement?.type !== 'service',
  };
}
