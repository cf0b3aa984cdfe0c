import type { Complaint } from '../../../domain/complaints/complaint';
import { COMPLAINT_STATUS_NAMES } from '../../../domain/complaints/complaintStatusNames';
import {
  buildPublicComplaint,
  getPublicModificationTime,
  isPubliclyVisible,
} from '../../../domain/complaints/publicComplaint';
import type { District } from '../../../domain/districts/district';
import { findLocalisedName } from '../../../domain/language';
import { buildPublicPhotoUrl } from '../../../domain/sharing/shareUrls';
import { loadDistricts } from '../districts/districtDocuments';
import { loadPrimaryRefNos } from '../duplicates/loadPrimaryRefNos';
import { loadCatalogue, type Catalogue } from './catalogue';
import type { ReadableComplaint } from './complaintQueries';
import type { Open311Context } from './open311Context';
import { getOpen311Status } from './requestFilter';
import type { Payload } from './serialisePayload';

interface ServiceRequest {
  standardFields: Record<string, Payload>;
  /** The fields that GeoReport does not define. */
  extendedFields: Record<string, Payload>;
}

interface RelatedData extends Catalogue {
  districts: District[];
  primaryRefNos: Map<string | null, string>;
}

function hasPrivateFields(
  complaint: ReadableComplaint,
): complaint is Complaint {
  return 'isPublic' in complaint;
}

/** Anyone can open the URL, so a private complaint has none, even for a key. */
function findMediaUrl(
  context: Open311Context,
  complaint: ReadableComplaint,
): string | null {
  if (hasPrivateFields(complaint)) {
    return isPubliclyVisible(complaint)
      ? findMediaUrl(context, buildPublicComplaint(complaint))
      : null;
  }
  const photo = complaint.photos.at(0);
  return photo
    ? buildPublicPhotoUrl(
        context.getFunctionsUrl(),
        { itemType: 'complaints', itemId: complaint.id },
        photo.id,
      )
    : null;
}

function describeComplaint(
  context: Open311Context,
  complaint: ReadableComplaint,
  { departments, categories, districts, primaryRefNos }: RelatedData,
): ServiceRequest {
  const { language } = context;
  const privateFields = hasPrivateFields(complaint) ? complaint : null;
  const district = findLocalisedName(districts, complaint.districtId, language);
  const statusName = COMPLAINT_STATUS_NAMES[language][complaint.status];
  const modifiedAt = privateFields
    ? (privateFields.modifiedAt ?? privateFields.updatedAt)
    : getPublicModificationTime(complaint);
  const addressParts = [privateFields?.addressNote, district].filter(Boolean);
  return {
    standardFields: {
      service_request_id: complaint.refNo,
      status: getOpen311Status(complaint.status),
      status_notes: complaint.resolutionNote
        ? `${statusName}: ${complaint.resolutionNote}`
        : statusName,
      service_name: findLocalisedName(
        categories,
        complaint.categoryId,
        language,
      ),
      service_code: complaint.categoryId,
      description: complaint.description,
      agency_responsible: findLocalisedName(
        departments,
        complaint.departmentId,
        language,
      ),
      service_notice: null,
      requested_datetime: complaint.createdAt.toISOString(),
      updated_datetime: modifiedAt.toISOString(),
      expected_datetime: privateFields?.dueAt.toISOString() ?? null,
      address: addressParts.join(', ') || null,
      address_id: null,
      zipcode: null,
      lat: complaint.lat,
      long: complaint.lng,
      media_url: findMediaUrl(context, complaint),
    },
    extendedFields: {
      title: complaint.title,
      detailed_status: complaint.status,
      district,
      support_count: complaint.supportCount,
      ...(privateFields && {
        channel: privateFields.channel,
        is_public: isPubliclyVisible(privateFields),
        is_urgent: privateFields.isUrgent,
        primary_service_request_id:
          primaryRefNos.get(privateFields.primaryComplaintId) ?? null,
      }),
    },
  };
}

export async function describeComplaints(
  context: Open311Context,
  complaints: ReadableComplaint[],
): Promise<ServiceRequest[]> {
  // Most polls find nothing, and then need no catalogue.
  if (complaints.length === 0) {
    return [];
  }
  const primaryComplaintIds = complaints
    .filter(hasPrivateFields)
    .map(({ primaryComplaintId }) => primaryComplaintId);
  const [catalogue, districts, primaryRefNos] = await Promise.all([
    loadCatalogue(context),
    loadDistricts(context),
    loadPrimaryRefNos(context, primaryComplaintIds),
  ]);
  const relatedData = { ...catalogue, districts, primaryRefNos };
  return complaints.map(complaint =>
    describeComplaint(context, complaint, relatedData),
  );
}
