import { useState, type ReactNode } from 'react';
import {
  AUDIT_ACTIONS,
  AUDIT_TARGET_TYPES,
  type AuditEntry,
} from '../../../../domain/audit/auditEntry';
import ChoiceChip from '../../../components/ChoiceChip';
import FilterBar from '../../../components/FilterBar';
import PickerChip from '../../../components/PickerChip';
import { useAccountName } from '../../../hooks/useAccountName';
import { useLocale } from '../../../i18n/useLocale';
import type { AuditFilters } from '../../../services/auditService';
import AuditPersonSheet from './AuditPersonSheet';
import DateFilterChip from './DateFilterChip';

interface AuditFilterBarProps {
  filters: AuditFilters;
  loadedEntries: AuditEntry[];
  onChange(filters: AuditFilters): void;
}

export default function AuditFilterBar({
  filters,
  loadedEntries,
  onChange,
}: AuditFilterBarProps): ReactNode {
  const { t } = useLocale();
  const [isPickingPerson, setIsPickingPerson] = useState(false);
  // A deleted account's name comes only from the sheet.
  const [pickedName, setPickedName] = useState<string>();
  const accountName = useAccountName(pickedName ? null : filters.personId);

  /** A date beyond the other end of the range moves that end too. */
  function changeDate(
    name: 'fromDate' | 'toDate',
    localDate: string | null,
  ): void {
    const changedFilters = { ...filters, [name]: localDate };
    const { fromDate, toDate } = changedFilters;
    onChange(
      fromDate && toDate && fromDate > toDate
        ? { ...filters, fromDate: localDate, toDate: localDate }
        : changedFilters,
    );
  }

  return (
    <FilterBar>
      <PickerChip
        title={t('audit.filter.targetType')}
        options={AUDIT_TARGET_TYPES.map(value => ({
          value,
          label: t(`audit.targetType.${value}`),
        }))}
        value={filters.targetType}
        onChange={targetType => onChange({ ...filters, targetType })}
      />
      <PickerChip
        title={t('audit.filter.action')}
        options={AUDIT_ACTIONS.map(value => ({
          value,
          label: t(`audit.action.${value}`),
        }))}
        value={filters.action}
        onChange={action => onChange({ ...filters, action })}
      />
      <ChoiceChip
        role="button"
        label={pickedName || accountName || t('audit.filter.person')}
        isSelected={filters.personId !== null}
        onPress={() => setIsPickingPerson(true)}
      />
      {(['fromDate', 'toDate'] as const).map(name => (
        <DateFilterChip
          key={name}
          title={t(`common.${name}`)}
          localDate={filters[name]}
          onChange={localDate => changeDate(name, localDate)}
        />
      ))}
      {isPickingPerson && (
        <AuditPersonSheet
          personId={filters.personId}
          loadedEntries={loadedEntries}
          onChange={(personId, name) => {
            setPickedName(name);
            onChange({ ...filters, personId });
          }}
          onClose={() => setIsPickingPerson(false)}
        />
      )}
    </FilterBar>
  );
}
