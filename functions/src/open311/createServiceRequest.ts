import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { isDepartmentInScope } from '../../../domain/apiKeys/apiKey';
import {
  ADDRESS_NOTE_MAX_LENGTH,
  COMPLAINT_TITLE_LENGTH,
} from '../../../domain/complaints/complaintLimits';
import { coordinatesSchema } from '../../../domain/geography/coordinates';
import { getLocalisedName, type Language } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import { normaliseSingleLineText } from '../../../domain/text/normalisation';
import { createOptionalTextSchema } from '../../../domain/text/textSchema';
import { buildApiKeyCaller } from '../apiKeys/apiKeyAccess';
import { addAuditEntry } from '../audit/addAuditEntry';
import { createComplaint } from '../complaints/createComplaint';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { loadCatalogue } from './catalogue';
import {
  requireApiKey,
  type Open311Context,
  type Open311Result,
} from './open311Context';
import { parseParameters } from './parameters';
import { requireService } from './services';

/** GeoReport's limit, which exceeds the wizard's. */
const DESCRIPTION_MAX_LENGTH = 4000;

/** Each sentence alone reaches `COMPLAINT_DESCRIPTION_LENGTH.min`. */
const DESCRIPTION_PREFIX: Record<Language, string> = {
  ar: 'وردت هذه الشكوى من نظام آخر.',
  en: 'This complaint came from another system.',
};

const degreesSchema = z.coerce.number({
  error: 'Expected lat and long in degrees, because addresses are not geocoded',
});

/** It omits GeoReport's personal parameters, such as `phone`, so they are never stored. */
const inputSchema = z.object({
  service_code: z.string(),
  lat: degreesSchema.pipe(coordinatesSchema.shape.lat),
  long: degreesSchema.pipe(coordinatesSchema.shape.lng),
  address_string: createOptionalTextSchema(ADDRESS_NOTE_MAX_LENGTH),
  description: createOptionalTextSchema(DESCRIPTION_MAX_LENGTH),
  media_url: z
    .url({ protocol: /^https?$/, normalize: true })
    .max(2048)
    .optional(),
  'attribute[external_id]': z.string().optional(),
});

function deriveTitle(categoryName: string, description: string): string {
  const { max } = COMPLAINT_TITLE_LENGTH;
  const title = normaliseSingleLineText(`${categoryName}: ${description}`);
  const codePoints = Array.from(title);
  return codePoints.length > max
    ? `${codePoints.slice(0, max - 1).join('')}…`
    : title;
}

function buildResult(refNo: string): Open311Result {
  return {
    payload: [
      { service_request_id: refNo, service_notice: null, account_id: null },
    ],
  };
}

/** Creates a private complaint without an owner. */
export async function createServiceRequest(
  context: Open311Context,
): Promise<Open311Result> {
  const { firestore, language } = context;
  const apiKey = requireApiKey(context);
  const input = parseParameters(inputSchema, context.parameters);
  const reference = getIdempotentReference(
    firestore.collection('complaints'),
    apiKey.id,
    input['attribute[external_id]'] ?? randomUUID(),
  );
  const [snapshot, catalogue] = await Promise.all([
    reference.get(),
    loadCatalogue(context),
  ]);
  // Return before validating, so that a replay succeeds after its category is deactivated.
  if (snapshot.exists) {
    return buildResult(snapshot.get('refNo'));
  }

  const category = requireService(catalogue, input.service_code);
  const { departmentId } = category;
  if (!isDepartmentInScope(apiKey, departmentId)) {
    throw new RefusalError(
      'permission-denied',
      `api_key is not valid for the department of service_code=${category.id}`,
    );
  }
  const caller = buildApiKeyCaller(apiKey, departmentId);
  const prefix = DESCRIPTION_PREFIX[language];
  const { refNo } = await createComplaint(context, {
    author: caller,
    fields: {
      id: reference.id,
      userId: null,
      displayName: null,
      draftId: null,
      channel: 'open311',
      departmentId,
      categoryId: category.id,
      title: deriveTitle(
        getLocalisedName(category, language),
        input.description ?? prefix,
      ),
      // `media_url` is stored as text, so that the server never fetches a caller's URL.
      description: [prefix, input.description, input.media_url]
        .filter(Boolean)
        .join('\n'),
      lat: input.lat,
      lng: input.long,
      addressNote: input.address_string,
      isPublic: false,
    },
    loadAttachments: async () => [],
    relatedWrites: {
      references: [],
      addWrites: (batch, _snapshots, complaint) =>
        addAuditEntry({ ...context, caller }, batch, {
          action: 'created',
          targetType: 'complaint',
          targetId: complaint.id,
          details: { refNo: complaint.refNo, departmentId },
        }),
    },
  });
  return buildResult(refNo);
}
