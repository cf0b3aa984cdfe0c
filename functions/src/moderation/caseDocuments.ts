import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { applyCaseAction } from '../../../domain/moderation/caseTransitions';
import {
  moderationCaseSchema,
  type CaseAction,
  type ModerationCase,
} from '../../../domain/moderation/moderationCase';
import { updateChangedFields } from '../database/changedFields';
import { parseOptionalDocument } from '../database/documents';
import type { CallerContext, ServerContext } from '../runtime/context';

export function getCaseReference(
  { firestore }: Pick<ServerContext, 'firestore'>,
  caseId: string,
): DocumentReference {
  return firestore.doc(`moderationCases/${caseId}`);
}

export async function findCase(
  context: ServerContext,
  transaction: Transaction,
  caseId: string,
): Promise<ModerationCase | null> {
  return parseOptionalDocument(
    moderationCaseSchema,
    await transaction.get(getCaseReference(context, caseId)),
  );
}

/** `moderationCase` was read in the same transaction. It is null for content that has no report. */
export function addCaseAction(
  context: CallerContext,
  transaction: Transaction,
  moderationCase: ModerationCase | null,
  action: Pick<CaseAction, 'kind' | 'reason'>,
  seenReportCount?: number | null,
): void {
  if (moderationCase) {
    updateChangedFields(
      transaction,
      getCaseReference(context, moderationCase.id),
      moderationCase,
      applyCaseAction(
        moderationCase,
        {
          ...action,
          actorId: context.caller.id,
          createdAt: context.now,
        },
        seenReportCount,
      ),
    );
  }
}
