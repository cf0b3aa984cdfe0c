import type { ReactNode } from 'react';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createDistrictBackfillSource } from '../../../services/districtService';

interface BackfillNoticeProps {
  backfillId: string;
}

export default function BackfillNotice({
  backfillId,
}: BackfillNoticeProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { value: backfill } = useRemoteValue(
    createDistrictBackfillSource(firebase, backfillId),
  );
  if (!backfill) {
    return null;
  }
  return backfill.isComplete ? (
    <InlineNotice
      tone="success"
      icon="checkmark-circle"
      text={t('districts.backfillComplete')}
    />
  ) : (
    <InlineNotice icon="sync" text={t('districts.backfillRunning')} />
  );
}
