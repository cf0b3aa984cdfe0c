import { randomUUID } from 'node:crypto';
import {
  API_KEY_ID_PREFIX,
  apiKeySchema,
  type ApiKey,
} from '../../../domain/apiKeys/apiKey';
import type {
  createApiKeyContract,
  IssuedApiKey,
  revokeApiKeyContract,
} from '../../../domain/apiKeys/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { addAuditEntry } from '../audit/addAuditEntry';
import { buildUntranslatedName } from '../audit/auditTargets';
import { computeHmac } from '../auth/computeHmac';
import { requireExistingDepartment } from '../catalogue/departmentGuards';
import { saveDocument } from '../database/changedFields';
import {
  deriveDocumentId,
  parseDocument,
  type AtomicWriter,
} from '../database/documents';
import { getEndpointUrl } from '../open311/getEndpointUrl';
import type { CallerContext } from '../runtime/context';
import { getApiKeyReference, hashApiKey } from './apiKeyAccess';

function addApiKeyAuditEntry(
  context: CallerContext,
  writer: AtomicWriter,
  action: 'created' | 'updated' | 'revoked',
  { id, name, departmentId }: Pick<ApiKey, 'id' | 'name' | 'departmentId'>,
): void {
  addAuditEntry(context, writer, {
    action,
    targetType: 'apiKey',
    targetId: id,
    targetName: buildUntranslatedName(name),
    details: { departmentId },
  });
}

/** The key derives from `requestId`, which is not stored, so only a retry of this call can return it again. */
export async function createApiKey(
  context: CallerContext,
  input: CallableInput<typeof createApiKeyContract>,
): Promise<IssuedApiKey> {
  const { firestore, caller, now } = context;
  const { name, departmentId } = input;
  if (departmentId !== null) {
    requireExistingDepartment(
      await firestore.doc(`departments/${departmentId}`).get(),
    );
  }
  const requestId = input.requestId ?? randomUUID();
  const id =
    API_KEY_ID_PREFIX + deriveDocumentId('apiKeys', caller.id, requestId);
  const apiKey = `jiwar_${computeHmac(context, 'apiKey', id, requestId)}`;
  const fields = { id, name, departmentId, keyHash: hashApiKey(apiKey) };

  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getApiKeyReference(context, id));
    if (!snapshot.exists) {
      transaction.create(snapshot.ref, {
        ...fields,
        revokedAt: null,
        createdAt: now,
      });
      addApiKeyAuditEntry(context, transaction, 'created', fields);
    } else if (saveDocument(transaction, snapshot, fields)) {
      addApiKeyAuditEntry(context, transaction, 'updated', fields);
    }
  });
  return { apiKeyId: id, apiKey, endpointUrl: getEndpointUrl(context) };
}

/** The document stays, because a pending update of duplicates reads its name. */
export async function revokeApiKey(
  context: CallerContext,
  { apiKeyId }: CallableInput<typeof revokeApiKeyContract>,
): Promise<void> {
  const reference = getApiKeyReference(context, apiKeyId);
  await context.firestore.runTransaction(async transaction => {
    const apiKey = parseDocument(
      apiKeySchema,
      await transaction.get(reference),
    );
    if (apiKey.revokedAt === null) {
      transaction.update(reference, { revokedAt: context.now });
      addApiKeyAuditEntry(context, transaction, 'revoked', apiKey);
    }
  });
}
