import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import AppText from '../../../components/AppText';
import TintedStrip from '../../../components/TintedStrip';
import { useLocale } from '../../../i18n/useLocale';

interface SimilarComplaintStripProps {
  complaintId: string;
}

export default function SimilarComplaintStrip({
  complaintId,
}: SimilarComplaintStripProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <TintedStrip
      icon="people-outline"
      tone="primary"
      onPress={() => navigation.navigate('PublicComplaint', { complaintId })}
    >
      <AppText variant="label" color="textPrimary">
        {t('wizard.duplicatesHeading')}
      </AppText>
    </TintedStrip>
  );
}
