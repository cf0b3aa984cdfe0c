import type { ReactNode } from 'react';
import type { AuditEntry } from '../../../../domain/audit/auditEntry';
import PickerSheet from '../../../components/dialogs/PickerSheet';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createAuditActorsSource } from '../../../services/auditService';

interface AuditPersonSheetProps {
  personId: string | null;
  /** They supply the names of staff whose accounts are deleted. */
  loadedEntries: AuditEntry[];
  onChange(personId: string | null, personName: string | undefined): void;
  onClose(): void;
}

export default function AuditPersonSheet({
  personId,
  loadedEntries,
  onChange,
  onClose,
}: AuditPersonSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const staff = [
    useRemoteValue(createAuditActorsSource(firebase, 'current')),
    useRemoteValue(createAuditActorsSource(firebase, 'former')),
  ].flatMap(({ value }) => value ?? []);
  const nameById = new Map<string | null, string>(
    [
      ...loadedEntries.map(entry => ({
        id: entry.actorId,
        displayName: entry.actorName,
      })),
      ...staff,
    ].flatMap(({ id, displayName }) =>
      displayName ? [[id, displayName]] : [],
    ),
  );
  const options = [...nameById]
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <PickerSheet
      title={t('audit.filter.person')}
      options={[{ value: null, label: t('common.all') }, ...options]}
      value={personId}
      onChange={id => onChange(id, nameById.get(id))}
      onClose={onClose}
    />
  );
}
