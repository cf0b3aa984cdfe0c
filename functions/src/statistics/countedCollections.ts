import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { OPEN_COMPLAINT_STATUSES } from '../../../domain/complaints/complaintStatus';
import { getStatusChangeTime } from '../../../domain/complaints/publicComplaint';
import {
  countedAppointmentSchema,
  countedComplaintSchema,
  listAppointmentFigures,
  listComplaintFigures,
} from '../../../domain/statistics/figures';
import { parseDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { getLocalDayStart } from '../settings/localTime';
import type { CountedItem } from './aggregate';
import { applyGroupDates } from './applyGroupDates';

export interface CountedCollection {
  collectionId: string;
  /** Together they select every document that can count in a computed month or in the backlog. They can overlap. */
  queries: Query[];
  loadItem(snapshot: DocumentSnapshot): Promise<CountedItem>;
}

/** `months` are newest first. */
export function describeComplaints(
  { firestore, now }: ServerContext,
  months: string[],
  timeZone: string,
): CountedCollection {
  const monthStarts = months.map(month =>
    getLocalDayStart(`${month}-01`, timeZone),
  );
  const periodStart = monthStarts[months.length - 1];
  const findMonth = (instant: Date): string | undefined =>
    months.find((_, index) => monthStarts[index] <= instant);
  const complaints = firestore
    .collection('complaints')
    .select(...Object.keys(countedComplaintSchema.shape), 'updatedAt');
  const olderComplaints = complaints.where('updatedAt', '<', periodStart);
  return {
    collectionId: 'complaints',
    queries: [
      olderComplaints
        .where('status', 'in', OPEN_COMPLAINT_STATUSES)
        .orderBy('updatedAt'),
      olderComplaints
        .where('originalDueAt', '>', periodStart)
        .orderBy('originalDueAt')
        .orderBy('updatedAt'),
      // Last, because a complaint that changes during the run moves to the end of this query.
      complaints.where('updatedAt', '>=', periodStart).orderBy('updatedAt'),
    ],
    async loadItem(snapshot) {
      const complaint = await applyGroupDates(
        firestore,
        parseDocument(countedComplaintSchema, snapshot),
      );
      return {
        targetId: complaint.id,
        departmentId: complaint.departmentId,
        districtId: complaint.districtId,
        categoryId: complaint.categoryId,
        occurredAt: complaint.createdAt,
        memberships: listComplaintFigures(complaint, now, findMonth),
        resolutionDays: complaint.resolutionDays,
        // The owner rates with the final transition.
        rating:
          complaint.rating === null
            ? null
            : {
                value: complaint.rating,
                ratedAt: getStatusChangeTime(complaint),
              },
      };
    },
  };
}

/** `months` are newest first. */
export function describeAppointments(
  { firestore, now }: ServerContext,
  months: string[],
): CountedCollection {
  return {
    collectionId: 'appointments',
    queries: [
      firestore
        .collection('appointments')
        .select(...Object.keys(countedAppointmentSchema.shape))
        .where('localDate', '>=', `${months.at(-1)}-01`)
        .orderBy('localDate'),
    ],
    async loadItem(snapshot) {
      const appointment = parseDocument(countedAppointmentSchema, snapshot);
      return {
        targetId: appointment.id,
        departmentId: appointment.departmentId,
        districtId: null,
        categoryId: null,
        occurredAt: appointment.start,
        memberships: listAppointmentFigures(appointment, now),
        resolutionDays: null,
        rating: null,
      };
    },
  };
}
