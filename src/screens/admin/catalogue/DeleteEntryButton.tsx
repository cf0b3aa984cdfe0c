import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { CatalogueEntryType } from '../../../../domain/catalogue/dependents';
import { getLocalisedName } from '../../../../domain/language';
import Column from '../../../components/Column';
import DeleteButton from '../../../components/dialogs/DeleteButton';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createDeletionRefusalSource } from '../../../services/catalogueService';
import type { CatalogueEntry } from './CatalogueCard';
import InUseNotice from './InUseNotice';

interface DeleteEntryButtonProps<Values extends { active: boolean }, Output> {
  control: Control<Values, unknown, Output>;
  entryType: CatalogueEntryType;
  entry: CatalogueEntry;
  onDelete(): Promise<unknown>;
}

/** Disabled, with the reason and an offer of deactivation, once the entry is known to be in use. */
export default function DeleteEntryButton<
  Values extends { active: boolean },
  Output,
>({
  control,
  entryType,
  entry,
  onDelete,
}: DeleteEntryButtonProps<Values, Output>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { value: refusalReason, refresh } = useRemoteValue(
    createDeletionRefusalSource(firebase, entryType, entry.id),
  );

  async function deleteEntry(): Promise<void> {
    try {
      await onDelete();
    } catch (error) {
      // The entry can have come into use since the form opened.
      refresh();
      throw error;
    }
  }

  return (
    <Column gap="sm">
      <DeleteButton
        isClosingScreen
        name={getLocalisedName(entry, language)}
        message={t(`catalogue.deleteMessage.${entryType}`)}
        isDisabled={Boolean(refusalReason)}
        onDelete={deleteEntry}
      />
      {refusalReason && (
        <InUseNotice control={control} refusalReason={refusalReason} />
      )}
    </Column>
  );
}
