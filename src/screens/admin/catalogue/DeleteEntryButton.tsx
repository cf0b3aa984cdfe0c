import type { ReactNode } from 'react';
import type { CatalogueEntryType } from '../../../../domain/catalogue/dependents';
import { getLocalisedName } from '../../../../domain/language';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import DeleteButton from '../../../components/dialogs/DeleteButton';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createDeletionRefusalSource } from '../../../services/catalogueService';
import type { CatalogueEntry } from './CatalogueCard';

interface DeleteEntryButtonProps {
  entryType: CatalogueEntryType;
  entry: CatalogueEntry;
  onDelete(): Promise<unknown>;
}

/** Disabled, with the reason, once the entry is known to be in use. */
export default function DeleteEntryButton({
  entryType,
  entry,
  onDelete,
}: DeleteEntryButtonProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { value: refusalReason } = useRemoteValue(
    createDeletionRefusalSource(firebase, entryType, entry.id),
  );
  return (
    <Column gap="xs">
      <DeleteButton
        isClosingScreen
        name={getLocalisedName(entry, language)}
        message={t(`catalogue.deleteMessage.${entryType}`)}
        isDisabled={Boolean(refusalReason)}
        onDelete={onDelete}
      />
      {refusalReason && (
        <AppText variant="secondary">{t(`refusals.${refusalReason}`)}</AppText>
      )}
      {refusalReason && entry.active && (
        <AppText variant="secondary">{t('catalogue.deactivateHint')}</AppText>
      )}
    </Column>
  );
}
