import { apiKeySchema, isApiKeyId } from '../../../domain/apiKeys/apiKey';
import { userSchema, type User } from '../../../domain/users/user';
import { buildApiKeyCaller, getApiKeyReference } from '../apiKeys/apiKeyAccess';
import { parseDocument, parseDocuments } from '../database/documents';
import {
  processEachDocument,
  processQueryInPages,
} from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import {
  getGroupUpdateReference,
  groupUpdateSchema,
  type GroupUpdate,
} from './groupUpdate';
import { promoteOldestDuplicate } from './promoteOldestDuplicate';
import { updateDuplicate } from './updateDuplicate';

async function loadAuthor(
  context: ServerContext,
  { authorId, authorRole }: GroupUpdate,
): Promise<User> {
  if (isApiKeyId(authorId)) {
    const apiKey = parseDocument(
      apiKeySchema,
      await getApiKeyReference(context, authorId).get(),
    );
    return buildApiKeyCaller(apiKey, apiKey.departmentId);
  }
  const author = parseDocument(
    userSchema,
    await context.firestore.doc(`users/${authorId}`).get(),
  );
  // The events keep the role that the author had, even after a demotion.
  return { ...author, role: authorRole };
}

/** An updated duplicate leaves the query, so a retry continues with the remaining ones. */
async function applyGroupUpdate(
  context: ServerContext,
  update: GroupUpdate,
): Promise<void> {
  const { firestore } = context;
  const query = firestore
    .collection('complaints')
    .where('primaryComplaintId', '==', update.primaryComplaintId)
    .where('appliedGroupUpdateCount', '==', update.sequenceNumber - 1)
    .orderBy('createdAt')
    .select('createdAt');
  if (update.change.type === 'promotion') {
    return processQueryInPages(query, snapshots =>
      promoteOldestDuplicate(
        context,
        update,
        snapshots.map(({ ref }) => ref),
      ),
    );
  }
  const caller = await loadAuthor(context, update);
  return processEachDocument(query, ({ id }) =>
    updateDuplicate({ ...context, caller }, update, id),
  );
}

/** Triggers can arrive in any order, so this first applies the group's earlier updates that are still pending. */
export async function applyGroupUpdates(
  context: ServerContext,
  { primaryComplaintId, sequenceNumber }: GroupUpdate,
): Promise<void> {
  const pendingUpdates = await context.firestore
    .collection('groupUpdates')
    .where('primaryComplaintId', '==', primaryComplaintId)
    .where('sequenceNumber', '<=', sequenceNumber)
    .orderBy('sequenceNumber')
    .get();
  const errors: unknown[] = [];
  for (const update of parseDocuments(groupUpdateSchema, pendingUpdates)) {
    await applyGroupUpdate(context, update).catch((error: unknown) =>
      errors.push(error),
    );
    // A duplicate that failed still needs this update and every later one.
    if (errors.length === 0) {
      await getGroupUpdateReference(context, update).delete();
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `primaryComplaintId=${primaryComplaintId} has pending updates: ${errors[0]}`,
    );
  }
}
