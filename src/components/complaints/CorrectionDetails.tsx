import type { ReactNode } from 'react';
import type { Correction } from '../../../domain/complaints/complaintEvent';
import { getLocalisedName } from '../../../domain/language';
import { useLocale } from '../../i18n/useLocale';
import AppText from '../AppText';
import { formatCoordinates } from '../map/mapRegions';

interface CorrectionDetailsProps {
  correction: Correction;
}

export default function CorrectionDetails({
  correction: { categoryName, previousCategoryName, previousPin },
}: CorrectionDetailsProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <>
      {categoryName && (
        <AppText>
          {t('fieldWork.newCategory', {
            name: getLocalisedName(categoryName, language),
          })}
        </AppText>
      )}
      {previousCategoryName && (
        <AppText variant="secondary">
          {t('fieldWork.previousCategory', {
            name: getLocalisedName(previousCategoryName, language),
          })}
        </AppText>
      )}
      {previousPin && (
        <AppText variant="secondary">
          {t('fieldWork.previousPin', {
            coordinates: formatCoordinates(previousPin),
          })}
        </AppText>
      )}
    </>
  );
}
