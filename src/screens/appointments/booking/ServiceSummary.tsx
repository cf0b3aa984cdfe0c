import type { ReactNode } from 'react';
import type { Service } from '../../../../domain/appointments/service';
import { listRequiredDocuments } from '../../../../domain/appointments/visitDetails';
import { getLocalisedName } from '../../../../domain/language';
import { isolateNumbers } from '../../../../domain/text/bidi';
import type { IconName } from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import MetadataItem from '../../../components/MetadataItem';
import { useLocale } from '../../../i18n/useLocale';

interface ServiceSummaryProps {
  service: Service;
}

function renderLine(icon: IconName, text: string): ReactNode {
  return (
    text !== '' && (
      <MetadataItem icon={icon} text={isolateNumbers(text)} numberOfLines={1} />
    )
  );
}

/** Limits each detail to one line, so that the times stay in view. `ServiceDetails` has the full texts. */
export default function ServiceSummary({
  service,
}: ServiceSummaryProps): ReactNode {
  const { language } = useLocale();
  const { visitDetails } = service;
  return (
    <Column>
      <AppText role="heading" variant="screenTitle">
        {getLocalisedName(service, language)}
      </AppText>
      {visitDetails && (
        <>
          {renderLine(
            'location-outline',
            visitDetails.officeName[language] || visitDetails.address[language],
          )}
          {renderLine(
            'document-text-outline',
            listRequiredDocuments(
              visitDetails.requiredDocuments[language],
            ).join(' · '),
          )}
          {renderLine('cash-outline', visitDetails.fee[language])}
        </>
      )}
    </Column>
  );
}
