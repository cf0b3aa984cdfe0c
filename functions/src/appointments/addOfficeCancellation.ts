import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { appointmentSchema } from '../../../domain/appointments/appointment';
import { getNotificationParameters } from '../../../domain/appointments/getNotificationParameters';
import { DEFAULT_LANGUAGE, type BilingualText } from '../../../domain/language';
import type { User } from '../../../domain/users/user';
import { parseDocument, type AtomicWriter } from '../database/documents';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { addQueuedSms } from '../sms/addQueuedSms';
import { writeCancellation } from './appointmentDocuments';
import { formatCancellationSms } from './cancellationText';

interface OfficeCancellation {
  /** Holds an appointment with the status `booked`. */
  snapshot: DocumentSnapshot;
  owner: User | null;
  reason: string | BilingualText;
  /** The id of the bulk cancellation, which counts its failed messages. */
  causeId?: string;
}

/** Adds the cancellation to the commit, with the owner's inbox item and SMS. */
export function addOfficeCancellation(
  context: ServerContext,
  writer: AtomicWriter,
  { snapshot, owner, reason, causeId }: OfficeCancellation,
): void {
  const appointment = parseDocument(appointmentSchema, snapshot);
  const { id, end } = appointment;
  const language = owner?.language ?? DEFAULT_LANGUAGE;
  const reasonText = typeof reason === 'string' ? reason : reason[language];
  const reasonByLanguage = typeof reason === 'string' ? undefined : reason;
  writeCancellation(context, writer, snapshot, reasonText, reasonByLanguage);
  addNotification(context, writer, owner, {
    kind: 'appointment_cancelled',
    targetId: id,
    targetTitle: appointment.serviceName,
    parameters: {
      ...getNotificationParameters(appointment),
      reason: reasonText,
      ...(reasonByLanguage && { reasonByLanguage }),
    },
  });
  addQueuedSms(context, writer, owner, {
    text: formatCancellationSms(appointment, reasonText, language),
    causeId,
    sendBefore: end,
  });
}
