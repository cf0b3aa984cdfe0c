import type { ReactNode } from 'react';
import {
  getClosureReason,
  type OfficeClosure,
} from '../../../../domain/appointments/officeClosure';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import MetadataItem from '../../../components/MetadataItem';
import UserText from '../../../components/UserText';
import { formatDateRange } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';

interface ClosureSummaryProps {
  closure: OfficeClosure;
}

export default function ClosureSummary({
  closure,
}: ClosureSummaryProps): ReactNode {
  const { language } = useLocale();
  return (
    <>
      <UserText variant="title">{getClosureReason(closure)[language]}</UserText>
      <MetadataItem
        icon="calendar-outline"
        text={formatDateRange(closure.startDate, closure.endDate, language)}
      />
      <DepartmentMetadataItem departmentId={closure.departmentId} />
    </>
  );
}
