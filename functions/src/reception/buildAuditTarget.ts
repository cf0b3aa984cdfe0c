import type { Appointment } from '../../../domain/appointments/appointment';
import type { AuditEntry } from '../../../domain/audit/auditEntry';

/** Identifies an appointment by its service and time, because the audit log holds no resident's name. */
export function buildAuditTarget({
  id,
  serviceName,
  departmentId,
  localDate,
  localTime,
}: Appointment): Pick<
  AuditEntry,
  'targetType' | 'targetId' | 'targetName' | 'details'
> {
  return {
    targetType: 'appointment',
    targetId: id,
    targetName: serviceName,
    details: { departmentId, localDate, localTime },
  };
}
