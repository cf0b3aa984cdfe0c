import type { AuditEntry } from '../../../domain/audit/auditEntry';
import type { CallableInput } from '../../../domain/callableContract';
import {
  abuseReportSchema,
  type AbuseReport,
} from '../../../domain/moderation/abuseReport';
import {
  addReport,
  buildEmptyCase,
  hasUnseenReports,
  isOpenSince,
  openCase,
} from '../../../domain/moderation/caseTransitions';
import type {
  dismissAbuseReportsContract,
  reportAbuseContract,
} from '../../../domain/moderation/contracts';
import {
  countReports,
  moderationCaseSchema,
  type ModerationCase,
} from '../../../domain/moderation/moderationCase';
import {
  isSameContent,
  type ReportedContent,
} from '../../../domain/moderation/reportedContent';
import { REPORT_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import { buildUntranslatedName } from '../audit/auditTargets';
import { getComplaintReference } from '../complaints/complaintAccess';
import { saveDocument } from '../database/changedFields';
import { deriveDocumentId, parseOptionalDocument } from '../database/documents';
import { copyAttachment } from '../media/attachments';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { addCaseAction, findCase, getCaseReference } from './caseDocuments';
import { findReportedItem } from './findReportedItem';

/** Returns the open case with `report` and a copy of each photo that it lacked. */
async function buildReportedCase(
  context: CallerContext,
  storedCase: ModerationCase,
  { category, createdAt }: AbuseReport,
  { photos, ...content }: ReportedContent,
): Promise<ModerationCase> {
  const copies = await Promise.all(
    photos
      .filter(photo => !storedCase.photos.some(({ id }) => id === photo.id))
      .map(photo =>
        copyAttachment(context, photo, {
          ownerType: 'moderationCase',
          ownerId: storedCase.id,
        }),
      ),
  );
  const version = { ...content, reportedAt: createdAt };
  return {
    ...openCase(addReport(storedCase, category, version), createdAt),
    photos: [...storedCase.photos, ...copies.filter(copy => copy !== null)],
  };
}

export async function reportAbuse(
  context: CallerContext,
  { target, category }: CallableInput<typeof reportAbuseContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const reference = firestore.doc(
    `abuseReports/${deriveDocumentId(caller.id, target.type, target.id)}`,
  );
  const item = await findReportedItem(context, target);
  if (!item) {
    // A replay succeeds although the report has led to the content being hidden.
    if ((await reference.get()).exists) {
      return;
    }
    throw new RefusalError(
      'not-found',
      `type=${target.type} id=${target.id} is not readable`,
    );
  }
  if (item.authorId === caller.id) {
    throw new RefusalError(
      'own-content',
      `the caller wrote type=${target.type} id=${target.id}`,
    );
  }
  const report: AbuseReport = {
    id: reference.id,
    reporterId: caller.id,
    targetType: target.type,
    targetId: target.id,
    category,
    createdAt: now,
  };
  await firestore.runTransaction(async transaction => {
    const [reportSnapshot, caseSnapshot, usageSnapshot] =
      await transaction.getAll(
        reference,
        getCaseReference(context, target.id),
        getUsageReference(context, REPORT_QUOTA),
      );
    const previousReport = parseOptionalDocument(
      abuseReportSchema,
      reportSnapshot,
    );
    const storedCase =
      parseOptionalDocument(moderationCaseSchema, caseSnapshot) ??
      buildEmptyCase(report, item.authorId);
    // A reporter counts again only after a decision or an edit.
    if (
      previousReport &&
      isOpenSince(storedCase, previousReport.createdAt) &&
      storedCase.versions.some(version => isSameContent(version, item.content))
    ) {
      return;
    }
    consumeRateLimit(context, transaction, REPORT_QUOTA, usageSnapshot);
    saveDocument(transaction, reportSnapshot, report);
    saveDocument(transaction, caseSnapshot, {
      ...(await buildReportedCase(context, storedCase, report, item.content)),
      // Retention removes the author of an old case, although their content can still be reported.
      authorId: item.authorId,
    });
  });
}

/** Names a complaint by its reference and a post by its title. The audit log holds no message's text. */
async function describeCase(
  context: CallerContext,
  moderationCase: ModerationCase,
): Promise<
  Partial<Pick<AuditEntry, 'details' | 'targetName' | 'targetOwnerId'>>
> {
  const { id, targetType, authorId, versions } = moderationCase;
  const details = { reportCount: countReports(moderationCase) };
  if (targetType === 'complaint') {
    const complaint = await getComplaintReference(context, id).get();
    return { details: { ...details, refNo: complaint.get('refNo') } };
  }
  const title = versions.at(-1)?.title;
  return title && authorId !== null
    ? {
        details,
        targetName: buildUntranslatedName(title),
        targetOwnerId: authorId,
      }
    : { details };
}

/** Closes the case of `targetId` and changes neither the content nor its author. */
export async function dismissAbuseReports(
  context: CallerContext,
  {
    targetId,
    seenReportCount,
  }: CallableInput<typeof dismissAbuseReportsContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const moderationCase = await findCase(context, transaction, targetId);
    if (moderationCase?.status !== 'open') {
      return;
    }
    if (hasUnseenReports(moderationCase, seenReportCount)) {
      throw new RefusalError(
        'unseen-reports',
        `targetId=${targetId} has reportCount=${countReports(moderationCase)}, above seenReportCount=${seenReportCount}`,
      );
    }
    addCaseAction(context, transaction, moderationCase, {
      kind: 'dismissed',
      reason: null,
    });
    addAuditEntry(context, transaction, {
      action: 'dismissed',
      targetType: 'abuseReport',
      targetId,
      ...(await describeCase(context, moderationCase)),
    });
  });
}
