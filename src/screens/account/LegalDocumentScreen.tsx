import { Fragment, type ReactNode } from 'react';
import { buildLegalDocument } from '../../../domain/legal/legalDocuments';
import AppText from '../../components/AppText';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionHeading from '../../components/SectionHeading';
import { useRemoteGovernorate } from '../../hooks/useGovernorate';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import ContactDetails from '../supportTickets/ContactDetails';

export default function LegalDocumentScreen({
  route,
}: AppScreenProps<'LegalDocument'>): ReactNode {
  const { language } = useLocale();
  const settings = useRemoteGovernorate().value?.settings;
  const { title, sections } = buildLegalDocument(
    route.params.name,
    language,
    settings?.retentionMonths ?? null,
  );
  return (
    <ScreenLayout title={title}>
      <ScrollContent>
        {sections.map(({ heading, paragraphs }) => (
          <Fragment key={heading}>
            <SectionHeading title={heading} />
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} selectable>
                {paragraph}
              </AppText>
            ))}
          </Fragment>
        ))}
        <ContactDetails />
      </ScrollContent>
    </ScreenLayout>
  );
}
