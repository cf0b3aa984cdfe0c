import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isolateLeftToRight } from '../../../../../domain/text/bidi';
import AppButton from '../../../../components/AppButton';
import AppIcon from '../../../../components/AppIcon';
import AppText from '../../../../components/AppText';
import Column from '../../../../components/Column';
import BottomSheet from '../../../../components/dialogs/BottomSheet';
import InlineNotice from '../../../../components/feedback/InlineNotice';
import CompactRow from '../../../../components/list/CompactRow';
import UserText from '../../../../components/UserText';
import { useErrorText } from '../../../../hooks/useErrorText';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useLocale } from '../../../../i18n/useLocale';
import { spacing } from '../../../../theme/metrics';
import { formatBulkResult } from './formatBulkResult';
import type { BulkResult } from './useBulkAction';

interface BulkResultSheetProps {
  result: BulkResult;
  onClose(): void;
}

/** Counts the changed and the unsent complaints, and lists each refused one with its reason. */
export default function BulkResultSheet({
  result,
  onClose,
}: BulkResultSheetProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { describeRefusal } = useErrorText();
  const { action, appliedCount, refusals, unsentComplaints } = result;
  const isStopped = unsentComplaints.length > 0;
  const refusedTitle = t('queue.refusedTitle', {
    complaints: t('queue.complaintCount', { count: refusals.length }),
  });
  const text = 'text' in action ? action.text : null;
  return (
    <BottomSheet
      title={isStopped ? t('queue.stoppedTitle') : refusedTitle}
      footer={<AppButton label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {appliedCount > 0 && (
        <InlineNotice
          tone="success"
          icon="checkmark-circle"
          text={formatBulkResult(result, t)}
        />
      )}
      {isStopped && (
        <InlineNotice
          tone="neutral"
          icon="checkbox-outline"
          text={t('queue.unsent', {
            complaints: t('queue.complaintCount', {
              count: unsentComplaints.length,
            }),
          })}
        />
      )}
      {isStopped && refusals.length > 0 && (
        <AppText role="heading" variant="label">
          {refusedTitle}
        </AppText>
      )}
      {refusals.length > 0 && (
        <Column style={styles.rows}>
          {refusals.map(({ complaint: { id, title, refNo }, details }) => (
            <CompactRow
              key={id}
              title={title}
              marks={
                !isLargeText && (
                  <AppIcon name="chevron-forward" color="textMuted" />
                )
              }
              onPress={() =>
                navigation.navigate('StaffComplaint', { complaintId: id })
              }
            >
              <AppText variant="caption">{isolateLeftToRight(refNo)}</AppText>
              <AppText variant="secondary" color="danger">
                {describeRefusal(details)}
              </AppText>
            </CompactRow>
          ))}
        </Column>
      )}
      {text !== null && (
        <Column>
          <AppText variant="caption">{t('queue.refusedText')}</AppText>
          <UserText selectable>{text}</UserText>
        </Column>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The rows have their own gutter.
  rows: { marginHorizontal: -spacing.lg },
});
