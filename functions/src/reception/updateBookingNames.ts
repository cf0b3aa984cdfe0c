import { DAY_MS } from '../../../domain/dateTime';
import { updateAppointment } from '../appointments/appointmentDocuments';
import type { ServerContext } from '../runtime/context';
import { parseActiveUser } from '../users/findActiveUser';

/**
 * Copies the account's name to its own bookings for today and later. Triggers can run
 * out of order or after a deletion, so the transaction reads the current name.
 */
export function updateBookingNames(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { firestore, now } = context;
  return firestore.runTransaction(async transaction => {
    const user = parseActiveUser(
      await transaction.get(firestore.doc(`users/${userId}`)),
    );
    if (!user) {
      return;
    }
    const { displayName } = user;
    const { docs } = await transaction.get(
      firestore
        .collection('appointments')
        .where('userId', '==', userId)
        .where('start', '>', new Date(now.getTime() - DAY_MS))
        .orderBy('start', 'desc'),
    );
    for (const snapshot of docs) {
      if (
        !snapshot.get('isBookedByStaff') &&
        snapshot.get('displayName') !== displayName
      ) {
        updateAppointment(context, transaction, snapshot, { displayName });
      }
    }
  });
}
