import { geohashForLocation } from 'geofire-common';
import * as z from 'zod';
import { attachmentSchema } from '../media/attachment';
import { complaintSchema, type Complaint } from './complaint';

/** `publicComplaints/{complaintId}`. Its keys are the allowlist of what a guest can read. */
export const publicComplaintSchema = complaintSchema
  .pick({
    id: true,
    refNo: true,
    title: true,
    description: true,
    departmentId: true,
    categoryId: true,
    lat: true,
    lng: true,
    districtId: true,
    status: true,
    statusHistory: true,
    supportCount: true,
    resolutionNote: true,
    resolutionPhoto: true,
    createdAt: true,
    publicModifiedAt: true,
  })
  .extend({
    geohash: z.string(),
    photos: z.array(attachmentSchema),
  });

export type PublicComplaint = z.infer<typeof publicComplaintSchema>;

type ComplaintVisibility =
  'public' | 'private' | 'hiddenFromPublic' | 'noLongerPublic';

/** `isPublic` is only the owner's choice. A withdrawal and moderation override it. */
export function getComplaintVisibility({
  isPublic,
  hidden,
  status,
}: Complaint): ComplaintVisibility {
  if (!isPublic) {
    return 'private';
  }
  if (status === 'withdrawn') {
    return 'noLongerPublic';
  }
  return hidden ? 'hiddenFromPublic' : 'public';
}

export function isPubliclyVisible(complaint: Complaint): boolean {
  return getComplaintVisibility(complaint) === 'public';
}

export function getStatusChangeTime({
  statusHistory,
  createdAt,
}: Pick<Complaint, 'statusHistory' | 'createdAt'>): Date {
  return statusHistory.at(-1)?.changedAt ?? createdAt;
}

export function getPublicModificationTime(
  complaint: Complaint | PublicComplaint,
): Date {
  return complaint.publicModifiedAt ?? getStatusChangeTime(complaint);
}

export function buildPublicComplaint(complaint: Complaint): PublicComplaint {
  const { attachments, hiddenAttachmentIds, resolutionPhoto } = complaint;
  // Parsing removes every key that is not in the allowlist.
  return publicComplaintSchema.parse({
    ...complaint,
    geohash: geohashForLocation([complaint.lat, complaint.lng]),
    publicModifiedAt: getPublicModificationTime(complaint),
    photos: attachments.filter(
      ({ id, kind }) => kind === 'photo' && !hiddenAttachmentIds.includes(id),
    ),
    resolutionPhoto:
      resolutionPhoto && hiddenAttachmentIds.includes(resolutionPhoto.id)
        ? null
        : resolutionPhoto,
  });
}
