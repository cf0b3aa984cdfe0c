import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createPublicDuplicateCountSource } from '../../../services/duplicateService';
import ResolutionAudience from '../resolution/ResolutionAudience';

interface PublicDuplicatesNoticeProps {
  primary: Complaint;
}

/** Shows whether a shared resolution becomes public through a duplicate. */
export default function PublicDuplicatesNotice({
  primary,
}: PublicDuplicatesNoticeProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const count = useRemoteValue(
    createPublicDuplicateCountSource(firebase, primary),
  ).value;
  if (count === 0) {
    return (
      <ResolutionAudience
        isPublic={false}
        text={t('duplicates.noPublicDuplicates')}
      />
    );
  }
  return (
    <ResolutionAudience
      isPublic
      text={
        count === undefined
          ? t('duplicates.unknownPublicDuplicates')
          : t('duplicates.publicDuplicates', { count })
      }
    />
  );
}
