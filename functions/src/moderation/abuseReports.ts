import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { type AbuseReport } from '../../../domain/moderation/abuseReport';
import type {
  dismissAbuseReportsContract,
  reportAbuseContract,
  ReportTarget,
} from '../../../domain/moderation/contracts';
import { REPORT_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import { saveDocument } from '../database/changedFields';
import { deriveDocumentId } from '../database/documents';
import {
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { processQueryInPages } from '../database/processQueryInPages';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';

/** Resolves to null unless the caller may read the target. */
async function findReportedContent(
  { firestore, caller }: CallerContext,
  target: ReportTarget,
): Promise<Pick<AbuseReport, 'authorId' | 'excerpt'> | null> {
  function readDocuments(...paths: string[]): Promise<DocumentSnapshot[]> {
    return firestore.getAll(...paths.map(path => firestore.doc(path)));
  }

  switch (target.type) {
    case 'complaint': {
      const [complaint, projection] = await readDocuments(
        `complaints/${target.id}`,
        `publicComplaints/${target.id}`,
      );
      return projection.exists
        ? { authorId: complaint.get('userId'), excerpt: complaint.get('title') }
        : null;
    }
    case 'lostFoundPost': {
      const [post] = await readDocuments(`lostFoundPosts/${target.id}`);
      return post.exists && !post.get('hidden')
        ? { authorId: post.get('userId'), excerpt: post.get('title') }
        : null;
    }
    case 'message': {
      const [thread, message] = await readDocuments(
        `threads/${target.threadId}`,
        `threads/${target.threadId}/messages/${target.id}`,
      );
      const participantIds: string[] = thread.get('participantIds') ?? [];
      return message.exists && participantIds.includes(caller.id)
        ? { authorId: message.get('senderId'), excerpt: message.get('text') }
        : null;
    }
  }
}

export async function reportAbuse(
  context: CallerContext,
  { target, category }: CallableInput<typeof reportAbuseContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const reference = firestore.doc(
    `abuseReports/${deriveDocumentId(caller.id, target.type, target.id)}`,
  );
  const content = await findReportedContent(context, target);
  if (!content) {
    // A replay succeeds although the report has led to the content being hidden.
    if ((await reference.get()).exists) {
      return;
    }
    throw new RefusalError(
      'not-found',
      `type=${target.type} id=${target.id} is not readable`,
    );
  }
  if (content.authorId === caller.id) {
    throw new RefusalError(
      'own-content',
      `the caller wrote type=${target.type} id=${target.id}`,
    );
  }
  await firestore.runTransaction(async transaction => {
    const [reportSnapshot, usageSnapshot] = await transaction.getAll(
      reference,
      getUsageReference(context, REPORT_QUOTA),
    );
    // A reviewed report opens again, because the content can have changed since the review.
    if (reportSnapshot.get('status') === 'open') {
      return;
    }
    consumeRateLimit(context, transaction, REPORT_QUOTA, usageSnapshot);
    const report: AbuseReport = {
      ...content,
      id: reference.id,
      reporterId: caller.id,
      targetType: target.type,
      targetId: target.id,
      category,
      status: 'open',
      createdAt: now,
    };
    saveDocument(transaction, reportSnapshot, report);
  });
}

function commitReviews(
  context: CallerContext,
  targetId: string,
  snapshots: DocumentSnapshot[],
): Promise<unknown> {
  const batch = context.firestore.batch();
  for (const snapshot of snapshots) {
    writeIfUnchanged(batch, snapshot, {
      status: 'reviewed',
      // The text of a deleted account is kept only as evidence for this review.
      ...(snapshot.get('authorId') === null && { excerpt: null }),
    });
  }
  addAuditEntry(context, batch, {
    action: 'dismissed',
    targetType: 'abuseReport',
    targetId,
    details: { reportCount: snapshots.length },
  });
  return batch.commit();
}

/** Marks every open report of one target as reviewed. */
export function dismissAbuseReports(
  context: CallerContext,
  { targetId }: CallableInput<typeof dismissAbuseReportsContract>,
): Promise<void> {
  const openReports = context.firestore
    .collection('abuseReports')
    .where('targetId', '==', targetId)
    .where('status', '==', 'open');
  return retryOnWriteConflict(() =>
    processQueryInPages(openReports, snapshots =>
      commitReviews(context, targetId, snapshots),
    ),
  );
}
