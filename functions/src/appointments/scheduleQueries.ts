import { Filter, type Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../runtime/context';

export function buildTemplatesQuery(
  { firestore }: Pick<ServerContext, 'firestore'>,
  serviceId: string,
): Query {
  return firestore
    .collection('slotTemplates')
    .where('serviceId', '==', serviceId);
}

export function buildFutureBookingsQuery(
  { firestore }: Pick<ServerContext, 'firestore'>,
  serviceId: string,
  now: Date,
): Query {
  return firestore
    .collection('appointments')
    .where('status', '==', 'booked')
    .where('serviceId', '==', serviceId)
    .where('start', '>', now)
    .orderBy('start');
}

/** Selects the closures that apply to `departmentId` on any date from `firstDate` to `lastDate`. */
export function buildClosuresQuery(
  { firestore }: ServerContext,
  departmentId: string,
  firstDate: string,
  lastDate: string,
): Query {
  return firestore
    .collection('officeClosures')
    .where(
      Filter.or(
        Filter.where('departmentId', '==', departmentId),
        Filter.where('departmentId', '==', null),
      ),
    )
    .where('endDate', '>=', firstDate)
    .where('startDate', '<=', lastDate);
}
