import type { ReactNode } from 'react';
import {
  listRequiredDocuments,
  type VisitDetails,
} from '../../../domain/appointments/visitDetails';
import { useLocale } from '../../i18n/useLocale';
import VisitDetailRow from './VisitDetailRow';

interface VisitDetailListProps {
  visitDetails: VisitDetails;
}

export default function VisitDetailList({
  visitDetails: { officeName, address, phone, requiredDocuments, fee },
}: VisitDetailListProps): ReactNode {
  const { t, language } = useLocale();
  const documents = listRequiredDocuments(requiredDocuments[language]);
  const contactLines = [address[language], phone ?? ''].filter(Boolean);
  return (
    <>
      {(officeName[language] !== '' || contactLines.length > 0) && (
        <VisitDetailRow
          icon="location-outline"
          title={officeName[language] || t('visit.office')}
          lines={contactLines}
        />
      )}
      {documents.length > 0 && (
        <VisitDetailRow
          icon="document-text-outline"
          title={t('visit.requiredDocuments')}
          lines={documents.map(document => `• ${document}`)}
        />
      )}
      {fee[language] !== '' && (
        <VisitDetailRow
          icon="cash-outline"
          title={t('visit.fee')}
          lines={[fee[language]]}
        />
      )}
    </>
  );
}
