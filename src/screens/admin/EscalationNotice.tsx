import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useFocusedRemoteValue } from '../../hooks/useFocusedRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createDepartmentStaffingSource } from '../../services/assignmentService';

interface EscalationNoticeProps {
  departmentId: string;
}

/** Shows an admin, who cannot reply to the owner, how to get an escalation answered. */
export default function EscalationNotice({
  departmentId,
}: EscalationNoticeProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const staffing = useFocusedRemoteValue(
    createDepartmentStaffingSource(firebase, departmentId),
  ).value;
  if (!staffing) {
    return null;
  }
  return staffing.hasOfficer ? (
    <InlineNotice
      icon="flag-outline"
      text={t('following.escalation.adminHint')}
    />
  ) : (
    <InlineNotice
      icon="flag-outline"
      text={t('following.escalation.unstaffedHint')}
      actions={[
        {
          label: t('following.escalation.addOfficer'),
          onPress: () => navigation.navigate('StaffForm', { departmentId }),
        },
      ]}
    />
  );
}
