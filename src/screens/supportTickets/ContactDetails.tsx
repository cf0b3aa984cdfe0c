import type { ReactNode } from 'react';
import { formatPhoneNumber } from '../../../domain/auth/phoneNumber';
import { getLocalisedName } from '../../../domain/language';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ListRow from '../../components/ListRow';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocale } from '../../i18n/useLocale';

export default function ContactDetails(): ReactNode {
  const { t, language } = useLocale();
  const { settings } = useGovernorate();
  const openUrl = useOpenUrl();
  if (!settings) {
    return null;
  }
  const { contactPhone, contactEmail } = settings;
  return (
    <Card>
      <AppText role="heading" variant="caption">
        {getLocalisedName(settings, language)}
      </AppText>
      <Column>
        <ListRow
          icon="call-outline"
          tone="success"
          title={t('supportTickets.call')}
          subtitle={formatPhoneNumber(contactPhone)}
          onPress={() => openUrl(`tel:${contactPhone}`)}
        />
        {contactEmail !== null && (
          <ListRow
            icon="mail-outline"
            tone="info"
            title={t('supportTickets.email')}
            subtitle={isolateLeftToRight(contactEmail)}
            onPress={() => openUrl(`mailto:${contactEmail}`)}
          />
        )}
      </Column>
    </Card>
  );
}
