import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import {
  listTransitions,
  type ComplaintTransition,
} from '../../../../domain/complaints/transitions';
import AppButton from '../../../components/AppButton';
import Row from '../../../components/Row';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useContentRequestId } from '../../../hooks/useContentRequestId';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { changeComplaintStatus } from '../../../services/complaintService';
import type { StaffActionProps } from './staffAction';

export default function OfficerActionBar({
  complaint,
  onSelectAction,
}: StaffActionProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { getRequestId } = useContentRequestId();
  const nextTransition = listTransitions(complaint.status, 'officer').find(
    ({ name }) => name === 'receive' || name === 'start',
  );
  const transitionAction = useServerAction(
    ({ fromStatus, toStatus }: ComplaintTransition) =>
      changeComplaintStatus(firebase, {
        requestId: getRequestId(toStatus),
        complaintId: complaint.id,
        fromStatus,
        toStatus,
      }),
  );
  return (
    <Row isWrapping>
      {nextTransition && (
        <View style={styles.cell}>
          <AppButton
            isCompact
            isNarrow
            label={t(`complaints.transition.${nextTransition.name}`)}
            isPending={transitionAction.isPending}
            onPress={() => transitionAction.execute(nextTransition)}
          />
        </View>
      )}
      {isOpenComplaintStatus(complaint.status) && (
        <View style={styles.cell}>
          <AppButton
            isCompact
            isNarrow
            variant={nextTransition ? 'successTint' : 'primary'}
            label={t('complaints.transition.resolve')}
            onPress={() => onSelectAction('resolve')}
          />
        </View>
      )}
      <View style={styles.cell}>
        <AppButton
          isCompact
          isNarrow
          variant="secondary"
          label={t('officer.reply')}
          onPress={() => onSelectAction('reply')}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
