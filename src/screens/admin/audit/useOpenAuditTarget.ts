import { useNavigation } from '@react-navigation/native';
import type { AuditEntry } from '../../../../domain/audit/auditEntry';
import { useGovernorate } from '../../../hooks/useGovernorate';

/** Returns undefined if the target has no screen, or is known to be deleted. */
export function useOpenAuditTarget({
  action,
  targetType,
  targetId,
  targetName,
  details,
}: AuditEntry): (() => void) | undefined {
  const { navigate } = useNavigation();
  const { departments, categories } = useGovernorate();
  const openComplaint = (): void =>
    navigate('StaffComplaint', { complaintId: targetId });
  const openPost = (): void => navigate('LostFoundPost', { postId: targetId });

  if (action === 'deleted') {
    return undefined;
  }
  switch (targetType) {
    case 'settings':
      return () => navigate('Settings');
    case 'apiKey':
      return () => navigate('ApiKeyList');
    case 'district':
      return () => navigate('DistrictForm', { districtId: targetId });
    // The form of an absent department or category would create a new one.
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
      return openComplaint;
    case 'lostFoundPost':
      return openPost;
    case 'announcement':
      return () => navigate('Announcement', { announcementId: targetId });
    // `targetId` is that of the reported complaint, post or message.
    case 'abuseReport':
      if (details.refNo) {
        return openComplaint;
      }
      return targetName ? openPost : undefined;
    default:
      return undefined;
  }
}
