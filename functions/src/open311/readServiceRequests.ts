import * as z from 'zod';
import {
  createRequestNotFoundError,
  loadAllComplaintPages,
  loadComplaintPage,
  loadComplaintsByRefNo,
  type ComplaintPage,
} from './complaintQueries';
import { describeComplaints } from './describeComplaints';
import type { Open311Context, Open311Result } from './open311Context';
import { createListSchema, parseParameters } from './parameters';
import { parseRequestFilter } from './requestFilter';

const MAX_REQUEST_ID_COUNT = 100;
const PAGING_PARAMETERS = ['page_size', 'page', 'cursor'];

const idListSchema = z.object({
  service_request_id: createListSchema(z.string(), MAX_REQUEST_ID_COUNT),
});
const extensionsSchema = z.object({
  extensions: z.stringbool().default(false),
});

/** `service_request_id` overrides every other filter. */
function loadRequestedPage(
  context: Open311Context,
  loadFilteredPage: typeof loadComplaintPage,
): Promise<ComplaintPage> {
  const { service_request_id: serviceRequestIds } = parseParameters(
    idListSchema,
    context.parameters,
  );
  return serviceRequestIds.length > 0
    ? loadComplaintsByRefNo(context, serviceRequestIds)
    : loadFilteredPage(context, parseRequestFilter(context));
}

async function buildListResult(
  context: Open311Context,
  { complaints, ...paging }: ComplaintPage,
): Promise<Open311Result> {
  const { extensions } = parseParameters(extensionsSchema, context.parameters);
  const requests = await describeComplaints(context, complaints);
  return {
    ...paging,
    payload: requests.map(({ standardFields, extendedFields }) =>
      extensions
        ? { ...standardFields, extended_attributes: extendedFields }
        : standardFields,
    ),
  };
}

export async function listServiceRequests(
  context: Open311Context,
): Promise<Open311Result> {
  return buildListResult(
    context,
    await loadRequestedPage(context, loadComplaintPage),
  );
}

export async function getServiceRequest(
  context: Open311Context,
  serviceRequestId: string,
): Promise<Open311Result> {
  const page = await loadComplaintsByRefNo(context, [serviceRequestId]);
  if (page.complaints.length === 0) {
    throw createRequestNotFoundError();
  }
  return buildListResult(context, page);
}

/** The properties are flat, because a GIS shows them as columns. */
export async function getFeatureCollection(
  context: Open311Context,
): Promise<Open311Result> {
  // A GIS ignores the Link header, so it would show one page as the whole layer.
  const isPaged = PAGING_PARAMETERS.some(name => name in context.parameters);
  const { complaints, ...paging } = await loadRequestedPage(
    context,
    isPaged ? loadComplaintPage : loadAllComplaintPages,
  );
  const requests = await describeComplaints(context, complaints);
  return {
    ...paging,
    payload: {
      type: 'FeatureCollection',
      // GDAL's layer name, which otherwise depends on the URL.
      name: 'requests',
      features: requests.map(({ standardFields, extendedFields }) => ({
        type: 'Feature',
        geometry: {
          type: 'Point',
          coordinates: [standardFields.long, standardFields.lat],
        },
        properties: { ...standardFields, ...extendedFields },
      })),
    },
  };
}
