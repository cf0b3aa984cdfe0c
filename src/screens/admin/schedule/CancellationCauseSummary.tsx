import type { ReactNode } from 'react';
import type { CancellationCause } from '../../../../domain/appointments/bulkCancellation';
import { getLocalisedName } from '../../../../domain/language';
import AppText from '../../../components/AppText';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import MetadataItem from '../../../components/MetadataItem';
import { useLocale } from '../../../i18n/useLocale';
import ClosureSummary from './ClosureSummary';

interface CancellationCauseSummaryProps {
  cause: CancellationCause;
}

export default function CancellationCauseSummary({
  cause,
}: CancellationCauseSummaryProps): ReactNode {
  const { t, language } = useLocale();
  if (cause.type === 'closure') {
    return <ClosureSummary closure={cause.closure} />;
  }
  return (
    <>
      <AppText variant="title">
        {getLocalisedName(cause.service, language)}
      </AppText>
      <MetadataItem icon="time-outline" text={t('schedule.hoursChanged')} />
      <DepartmentMetadataItem departmentId={cause.service.departmentId} />
    </>
  );
}
