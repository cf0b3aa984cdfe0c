import { addMilliseconds, subMilliseconds } from 'date-fns';
import * as z from 'zod';
import {
  COMPLAINT_STATUSES,
  isOpenComplaintStatus,
  type ComplaintStatus,
} from '../../../domain/complaints/complaintStatus';
import { DAY_MS } from '../../../domain/dateTime';
import { documentIdSchema } from '../../../domain/identifiers';
import { RefusalError } from '../../../domain/refusal';
import type { Open311Context } from './open311Context';
import {
  createListSchema,
  parseParameters,
  w3cDateTimeSchema,
} from './parameters';

/** This limit and the next are GeoReport's. */
const MAX_RANGE_DAY_COUNT = 90;
const MAX_PAGE_SIZE = 1000;
/** Firestore bills the documents that an offset skips, so later pages need a cursor. */
const MAX_OFFSET = 1000;
/** Firestore's limit for the product of the sizes of a query's `in` filters. */
export const MAX_DISJUNCTION_COUNT = 30;

/** The sort time and id of the previous page's last document. */
export type Cursor = [Date, string];

export interface RequestFilter {
  /** This list and the next are empty when they do not filter. */
  categoryIds: string[];
  statuses: ComplaintStatus[];
  /** Inclusive. Null only with `updatedAfter`. */
  creationRange: { start: Date; end: Date } | null;
  updatedAfter?: Date;
  pageSize: number;
  offset: number;
  cursor?: Cursor;
}

export function getOpen311Status(status: ComplaintStatus): 'open' | 'closed' {
  return isOpenComplaintStatus(status) ? 'open' : 'closed';
}

export function formatCursor([time, id]: Cursor): string {
  return `${time.toISOString()}~${id}`;
}

const filterSchema = z.object({
  service_code: createListSchema(documentIdSchema, MAX_DISJUNCTION_COUNT),
  status: createListSchema(
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(['open', 'closed'])),
    2,
  ),
  start_date: w3cDateTimeSchema.optional(),
  end_date: w3cDateTimeSchema.optional(),
  updated_after: w3cDateTimeSchema.optional(),
  page_size: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(MAX_PAGE_SIZE),
  page: z.coerce.number().int().min(1).default(1),
  cursor: z
    .string()
    .transform(text => text.split('~'))
    .pipe(z.tuple([w3cDateTimeSchema, documentIdSchema]))
    .optional(),
});

function computeCreationRange(
  input: z.infer<typeof filterSchema>,
  now: Date,
): RequestFilter['creationRange'] {
  const maxRangeMs = MAX_RANGE_DAY_COUNT * DAY_MS;
  // A poll must also find a change of a complaint that is older than the default range.
  if (input.updated_after && !input.start_date && !input.end_date) {
    return null;
  }
  const start =
    input.start_date ?? subMilliseconds(input.end_date ?? now, maxRangeMs);
  const end = input.end_date ?? addMilliseconds(start, maxRangeMs);
  if (end < start || end > addMilliseconds(start, maxRangeMs)) {
    throw new RefusalError(
      'invalid-input',
      `end_date=${end.toISOString()} must be 0 to ${MAX_RANGE_DAY_COUNT} days after start_date=${start.toISOString()}`,
    );
  }
  return { start, end };
}

export function parseRequestFilter({
  parameters,
  now,
}: Open311Context): RequestFilter {
  const input = parseParameters(filterSchema, parameters);
  const offset = (input.page - 1) * input.page_size;
  if (offset > MAX_OFFSET) {
    throw new RefusalError(
      'invalid-input',
      `page=${input.page} skips more than ${MAX_OFFSET} requests. Follow the Link header instead`,
    );
  }
  return {
    categoryIds: input.service_code,
    statuses: COMPLAINT_STATUSES.filter(status =>
      input.status.includes(getOpen311Status(status)),
    ),
    creationRange: computeCreationRange(input, now),
    updatedAfter: input.updated_after,
    pageSize: input.page_size,
    offset,
    cursor: input.cursor,
  };
}
