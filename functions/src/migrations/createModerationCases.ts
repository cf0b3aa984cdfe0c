import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  abuseReportSchema,
  type AbuseReport,
} from '../../../domain/moderation/abuseReport';
import {
  addReport,
  buildEmptyCase,
  openCase,
} from '../../../domain/moderation/caseTransitions';
import {
  CASE_ACTION_KINDS,
  caseActionSchema,
  moderationCaseSchema,
  type CaseAction,
  type ContentVersion,
} from '../../../domain/moderation/moderationCase';
import { buildReleasedVersion } from '../../../domain/moderation/releasedReports';
import { saveDocument } from '../database/changedFields';
import { parseDocument, parseOptionalDocument } from '../database/documents';
import { getCaseReference } from '../moderation/caseDocuments';
import type { Migration } from './migration';

async function listAuditedActions(
  firestore: Firestore,
  targetId: string,
): Promise<CaseAction[]> {
  const { docs } = await firestore
    .collection('auditLog')
    .where('targetId', '==', targetId)
    .get();
  return docs
    .filter(entry => CASE_ACTION_KINDS.includes(entry.get('action')))
    .map(entry =>
      caseActionSchema.parse({
        ...entry.data(),
        kind: entry.get('action'),
        reason:
          entry.get('action') === 'hidden'
            ? (entry.get('details.moderationReason') ?? null)
            : null,
      }),
    )
    .sort(
      (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
    );
}

/** The author can delete their account between the deployment and this migration. */
async function findAuthorId(
  snapshot: DocumentSnapshot,
  transaction: Transaction,
): Promise<string | null> {
  const authorId: string | null = snapshot.get('authorId');
  if (authorId === null) {
    return null;
  }
  const author = await transaction.get(
    snapshot.ref.firestore.doc(`users/${authorId}`),
  );
  return author.get('deleted') ? null : authorId;
}

/** Version 0.1.0 erased `excerpt` with the author's account, although a complaint keeps its title. */
async function findReportedVersion(
  snapshot: DocumentSnapshot,
  report: AbuseReport,
): Promise<ContentVersion | null> {
  const complaint = snapshot.ref.firestore.doc(`complaints/${report.targetId}`);
  return buildReleasedVersion(
    report,
    snapshot.get('excerpt') ?? (await complaint.get()).get('title') ?? null,
  );
}

export const createModerationCases: Migration = {
  number: 17,
  description: "Move each report's author, excerpt and status to its case",
  collectionId: 'abuseReports',
  async computeFields(snapshot, transaction) {
    if (snapshot.get('status') === undefined) {
      return {};
    }
    const { firestore } = snapshot.ref;
    const report = parseDocument(abuseReportSchema, snapshot);
    const isOpen = snapshot.get('status') === 'open';
    const authorId = await findAuthorId(snapshot, transaction);
    const caseSnapshot = await transaction.get(
      getCaseReference({ firestore }, report.targetId),
    );
    const moderationCase = addReport(
      parseOptionalDocument(moderationCaseSchema, caseSnapshot) ?? {
        ...buildEmptyCase(report, authorId),
        actions: await listAuditedActions(firestore, report.targetId),
      },
      report.category,
      isOpen || authorId !== null
        ? await findReportedVersion(snapshot, report)
        : null,
    );
    saveDocument(
      transaction,
      caseSnapshot,
      isOpen ? openCase(moderationCase, report.createdAt) : moderationCase,
    );
    return {
      authorId: FieldValue.delete(),
      excerpt: FieldValue.delete(),
      status: FieldValue.delete(),
    };
  },
};
