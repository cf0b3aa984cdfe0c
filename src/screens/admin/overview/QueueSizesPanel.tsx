import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import AdaptiveRow from '../../../components/AdaptiveRow';
import PanelFigure from '../../../components/charts/PanelFigure';
import Panel from '../../../components/Panel';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createQueueSizesSource } from '../../../services/overviewService';
import LoadFailureNotice from './LoadFailureNotice';

const QUEUES = [
  { name: 'openComplaints', route: 'ComplaintQueue' },
  { name: 'openReports', route: 'OpenReports' },
  { name: 'openTickets', route: 'OpenTickets' },
] as const;

export default function QueueSizesPanel(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const queueSizes = useFocusedRemoteValue(
    createQueueSizesSource(useDependencies().firebase),
  );
  return (
    <Panel color="surfaceInverse">
      <AdaptiveRow>
        {QUEUES.map(({ name, route }) => {
          const label = t(`admin.${name}`);
          const valueText = String(queueSizes.value?.[name] ?? '–');
          return (
            <PanelFigure
              key={name}
              label={label}
              valueText={valueText}
              description={`${label}: ${valueText}`}
              onPress={() => navigation.navigate(route)}
            />
          );
        })}
      </AdaptiveRow>
      <LoadFailureNotice remoteValue={queueSizes} />
    </Panel>
  );
}
