import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import IconButton from '../../../components/IconButton';
import { useLocale } from '../../../i18n/useLocale';
import type { QueueQuery } from '../../../services/queueQuery';

interface QueueToolButtonsProps {
  queueQuery: QueueQuery;
}

export default function QueueToolButtons({
  queueQuery,
}: QueueToolButtonsProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="search"
        label={t('queue.search')}
        onPress={() => navigation.navigate('ComplaintSearch')}
      />
      <IconButton
        icon="map-outline"
        label={t('queue.map')}
        onPress={() => navigation.navigate('QueueMap', queueQuery)}
      />
    </>
  );
}
