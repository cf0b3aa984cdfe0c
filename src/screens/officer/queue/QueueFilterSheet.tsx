import type { ReactNode } from 'react';
import {
  COMPLAINT_STATUSES,
  OPEN_COMPLAINT_STATUSES,
} from '../../../../domain/complaints/complaintStatus';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import ChipGroup from '../../../components/ChipGroup';
import ChoiceChips from '../../../components/ChoiceChips';
import Column from '../../../components/Column';
import DepartmentFilterChip from '../../../components/DepartmentFilterChip';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import DistrictFilterChip from '../../../components/districts/DistrictFilterChip';
import { getNameOptions } from '../../../components/getNameOptions';
import PickerChip from '../../../components/PickerChip';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import {
  EMPTY_QUEUE_FILTERS,
  SELECTABLE_QUEUE_SORTS,
  type QueueSort,
} from '../../../services/queueQuery';
import { appendCount } from './appendCount';
import { useNamedColleagues } from './ColleaguesProvider';
import { useQueueLabels } from './useQueueLabels';
import type { QueueQueryProps } from './useQueueQuery';

interface QueueFilterSheetProps extends QueueQueryProps {
  /** Undefined while it loads. */
  complaintCount: number | undefined;
  onClose(): void;
}

function renderSection(title: string, chips: ReactNode): ReactNode {
  return (
    <Column>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <ChipGroup>{chips}</ChipGroup>
    </Column>
  );
}

/** Each choice applies at once. */
export default function QueueFilterSheet({
  queueQuery,
  complaintCount,
  onChange,
  onClose,
}: QueueFilterSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { view, departmentId, officerId } = queueQuery;
  const colleagues = useNamedColleagues();
  const { filterLabels } = useQueueLabels(queueQuery);
  const categories = useGovernorate().categories.filter(
    category => departmentId === null || category.departmentId === departmentId,
  );
  const statuses =
    view === 'overdue' ? OPEN_COMPLAINT_STATUSES : COMPLAINT_STATUSES;

  const sortChips = (
    <ChoiceChips<QueueSort>
      options={SELECTABLE_QUEUE_SORTS.map(value => ({
        value,
        label: t(`queue.sort.${value}`),
      }))}
      value={queueQuery.sort}
      onChange={sort => onChange({ sort })}
    />
  );
  const pickerChips = (
    <>
      {officerId === null && (
        <DepartmentFilterChip
          value={departmentId}
          onChange={id =>
            onChange({ departmentId: id, categoryId: null, assigneeId: null })
          }
        />
      )}
      <DistrictFilterChip
        value={queueQuery.districtId}
        onChange={districtId => onChange({ districtId })}
      />
      <PickerChip
        title={t('common.category')}
        options={getNameOptions(categories, language)}
        value={queueQuery.categoryId}
        onChange={categoryId => onChange({ categoryId })}
      />
      {colleagues.length > 0 && (
        <PickerChip
          title={t('queue.assignee')}
          options={colleagues.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
          }))}
          value={queueQuery.assigneeId}
          onChange={assigneeId => onChange({ assigneeId })}
        />
      )}
    </>
  );
  const statusChips = (
    <ChoiceChips
      options={[
        {
          value: null,
          label: t(
            view === 'unanswered' ? 'queue.anyStatus' : 'queue.anyOpenStatus',
          ),
        },
        ...statuses.map(value => ({
          value,
          label: t(`complaints.status.${value}`),
        })),
      ]}
      value={queueQuery.status}
      onChange={status => onChange({ status })}
    />
  );
  const footer = (
    <>
      <AppButton
        label={appendCount(t('queue.showResults'), complaintCount)}
        onPress={onClose}
      />
      <AppButton
        variant="link"
        label={t('common.clearFilters')}
        isDisabled={filterLabels.length === 0}
        onPress={() => onChange(EMPTY_QUEUE_FILTERS)}
      />
    </>
  );
  return (
    <BottomSheet title={t('queue.filters')} footer={footer} onClose={onClose}>
      {view === 'open' && renderSection(t('queue.sortTitle'), sortChips)}
      {renderSection(t('queue.filterTitle'), pickerChips)}
      {renderSection(t('common.status'), statusChips)}
    </BottomSheet>
  );
}
