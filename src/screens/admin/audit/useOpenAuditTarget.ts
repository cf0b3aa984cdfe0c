import { useNavigation } from '@react-navigation/native';
import type { AuditEntry } from '../../../../domain/audit/auditEntry';
import { useGovernorate } from '../../../hooks/useGovernorate';

/** Returns undefined if the target has no screen, or is known to be deleted. */
export function useOpenAuditTarget({
  action,
  targetType,
  targetId,
  changes,
  details,
}: AuditEntry): (() => void) | undefined {
  const { navigate } = useNavigation();
  const { departments, categories, districts } = useGovernorate();

  if (action === 'deleted') {
    return undefined;
  }
  switch (targetType) {
    case 'settings':
      return changes.some(({ field }) => field === 'retentionMonths')
        ? () => navigate('Retention')
        : () => navigate('Settings');
    case 'apiKey':
      return () => navigate('ApiKeyList');
    // The form of an absent district, department or category would create a new one.
    case 'district':
      return districts.some(({ id }) => id === targetId)
        ? () => navigate('DistrictForm', { districtId: targetId })
        : undefined;
    case 'department':
      return departments.some(({ id }) => id === targetId)
        ? () => navigate('DepartmentForm', { departmentId: targetId })
        : undefined;
    case 'category':
      return categories.some(({ id }) => id === targetId)
        ? () => navigate('CategoryForm', { categoryId: targetId })
        : undefined;
    case 'service':
      return () => navigate('ServiceForm', { serviceId: targetId });
    case 'slotTemplate':
      return () =>
        navigate('OpeningHours', { serviceId: String(details.serviceId) });
    case 'officeClosure':
      return () => navigate('ClosureForm', { closureId: targetId });
    case 'user':
      return () => navigate('Account', { userId: targetId });
    case 'complaint':
      return () => navigate('StaffComplaint', { complaintId: targetId });
    case 'appointment':
      return () => navigate('AppointmentDetail', { appointmentId: targetId });
    case 'lostFoundPost':
      return () => navigate('LostFoundPost', { postId: targetId });
    case 'announcement':
      return () => navigate('Announcement', { announcementId: targetId });
    case 'abuseReport':
      return () => navigate('ModerationCase', { caseId: targetId });
    default:
      return undefined;
  }
}
