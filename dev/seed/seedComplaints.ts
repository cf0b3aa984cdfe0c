import type { ComplaintStatus } from '../../domain/complaints/complaintStatus';
import { DAY_MS } from '../../domain/dateTime';
import type { AttachmentInput } from '../../domain/media/attachment';
import type { User } from '../../domain/users/user';
import { addComplaintReply } from '../../functions/src/complaints/addComplaintReply';
import { changeComplaintStatus } from '../../functions/src/complaints/changeComplaintStatus';
import { setComplaintSupport } from '../../functions/src/complaints/setComplaintSupport';
import { reportAbuse } from '../../functions/src/moderation/abuseReports';
import { addInternalNote } from '../../functions/src/officerTools/addInternalNote';
import { saveReplyTemplate } from '../../functions/src/officerTools/replyTemplates';
import type {
  CallerContext,
  ServerContext,
} from '../../functions/src/runtime/context';
import { FULL_CATALOGUE } from './fullCatalogue';
import { createOfficeContext } from './officeHours';
import { RESIDENTS } from './residents';
import { SAMPLE_COMPLAINTS, type SampleComplaint } from './sampleComplaints';
import { getTestUser } from './seedGovernorate';
import { getComplaintId, type PastSubmission } from './seedSubmissions';
import { getDepartmentOfficer } from './staff';

/** The statuses that a complaint passes through to reach each status. */
export const STATUS_PATHS: Record<ComplaintStatus, ComplaintStatus[]> = {
  submitted: [],
  received: ['received'],
  in_progress: ['received', 'in_progress'],
  resolved: ['received', 'in_progress', 'resolved'],
  closed: ['received', 'in_progress', 'resolved', 'closed'],
  rejected: ['rejected'],
  withdrawn: ['withdrawn'],
};

const OFFICER_TEXTS = {
  ar: {
    in_progress: 'عاين الفريق الموقع وأُدرج العمل في جدول الصيانة.',
    rejected: 'الموقع داخل ملكية خاصة، ويرجى التواصل مع إدارتها.',
    resolved: 'اكتمل الإصلاح وتمت معاينة الموقع.',
  },
  en: {
    in_progress: 'A crew has inspected the site and scheduled the repair.',
    rejected: 'The site is private property.',
    resolved: 'The repair is complete and has been inspected.',
  },
};

function buildSampleAttachment(sampleName: string): AttachmentInput {
  const file = { url: `mem://samples/${sampleName}`, sizeBytes: 240_000 };
  if (sampleName === 'video') {
    return {
      ...file,
      kind: 'video',
      durationSec: 20,
      thumbnailUrl: 'mem://samples/water-leak',
    };
  }
  return sampleName === 'recording'
    ? { ...file, kind: 'audio', durationSec: 12 }
    : { ...file, kind: 'photo' };
}

/** `progress` is the fraction of the complaint's age that has passed at the returned context's time. */
function createContextAt(
  context: ServerContext,
  sample: SampleComplaint,
  caller: User,
  progress: number,
): CallerContext {
  const ageMs = sample.ageDays * (1 - progress) * DAY_MS;
  return createOfficeContext(context, caller, ageMs);
}

function getOwner({ ownerId }: SampleComplaint): User {
  return (
    RESIDENTS.find(resident => resident.id === ownerId) ?? getTestUser(ownerId)
  );
}

function getDepartmentId({ categoryId }: SampleComplaint): string {
  return categoryId.split('-')[0];
}

export const SAMPLE_SUBMISSIONS: PastSubmission[] = SAMPLE_COMPLAINTS.map(
  (sample, index) => ({
    owner: getOwner(sample),
    ageMs: sample.ageDays * DAY_MS,
    input: {
      draftId: `sample-${index}`,
      departmentId: getDepartmentId(sample),
      categoryId: sample.categoryId,
      title: sample.title,
      description: sample.description,
      ...sample.pin,
      isCallAllowed: true,
      isPublic: sample.supportCount !== undefined,
      attachments: (sample.sampleNames ?? []).map(buildSampleAttachment),
    },
  }),
);

async function advanceSample(
  context: ServerContext,
  sample: SampleComplaint,
  complaintId: string,
): Promise<void> {
  const owner = getOwner(sample);
  const officer = getDepartmentOfficer(getDepartmentId(sample));
  const texts = OFFICER_TEXTS[/^[A-Z]/.test(sample.title) ? 'en' : 'ar'];
  for (const supporter of RESIDENTS.slice(0, sample.supportCount ?? 0)) {
    await setComplaintSupport(
      { ...context, caller: supporter },
      { complaintId, hasComplaintSupport: true },
    );
  }
  const statusPath = STATUS_PATHS[sample.status];
  for (const [index, toStatus] of statusPath.entries()) {
    const caller =
      toStatus === 'closed' || toStatus === 'withdrawn' ? owner : officer;
    await changeComplaintStatus(
      createContextAt(context, sample, caller, (index + 1) * 0.06),
      {
        complaintId,
        fromStatus: statusPath[index - 1] ?? 'submitted',
        toStatus,
        text:
          toStatus === 'in_progress' || toStatus === 'rejected'
            ? texts[toStatus]
            : null,
        rating: 3 + (sample.title.length % 3),
        resolutionNote: texts.resolved,
        resolutionPhoto: sample.sampleNames?.includes('pothole')
          ? {
              kind: 'photo',
              url: 'mem://samples/repaired-road',
              sizeBytes: 240_000,
            }
          : null,
      },
    );
  }
  if (sample.reopeningText) {
    await changeComplaintStatus(createContextAt(context, sample, owner, 0.7), {
      complaintId,
      fromStatus: 'resolved',
      toStatus: 'in_progress',
      text: sample.reopeningText,
      resolutionNote: null,
    });
  }
  if (sample.ownerReply) {
    await addComplaintReply(createContextAt(context, sample, owner, 0.95), {
      requestId: 'sample',
      complaintId,
      text: sample.ownerReply,
      photos: (sample.sampleNames ?? [])
        .map(buildSampleAttachment)
        .filter(attachment => attachment.kind === 'photo'),
    });
    await addInternalNote(createContextAt(context, sample, officer, 0.97), {
      requestId: 'sample',
      complaintId,
      text: 'بانتظار توريد الإسفلت من المقاول.',
    });
  }
}

/** Moves `SAMPLE_SUBMISSIONS` to their statuses, and adds reply templates and a report. */
export async function seedComplaints(context: ServerContext): Promise<void> {
  const complaintIds = SAMPLE_SUBMISSIONS.map(getComplaintId);
  // The calls are sequential, because concurrent transactions wait seconds for the emulator's locks.
  for (const [index, sample] of SAMPLE_COMPLAINTS.entries()) {
    await advanceSample(context, sample, complaintIds[index]);
  }

  for (const texts of Object.values(OFFICER_TEXTS)) {
    for (const { id } of FULL_CATALOGUE.departments) {
      await saveReplyTemplate(
        createOfficeContext(context, getDepartmentOfficer(id)),
        { text: texts.in_progress },
      );
    }
  }
  const reportedId =
    complaintIds[
      SAMPLE_COMPLAINTS.findIndex(
        sample => sample.categoryId === 'waste-dumping',
      )
    ];
  await reportAbuse(
    { ...context, caller: RESIDENTS[0] },
    {
      target: { type: 'complaint', id: reportedId },
      category: 'personal_data',
    },
  );
}
