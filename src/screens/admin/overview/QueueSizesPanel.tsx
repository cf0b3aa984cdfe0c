import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PanelFigure from '../../../components/charts/PanelFigure';
import InlineNotice from '../../../components/feedback/InlineNotice';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createQueueSizesSource } from '../../../services/overviewService';

const QUEUES = [
  { name: 'openComplaints', route: 'ComplaintQueue' },
  { name: 'openReports', route: 'OpenReports' },
  { name: 'openTickets', route: 'OpenTickets' },
] as const;

export default function QueueSizesPanel(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { describeError } = useErrorText();
  const {
    value: queueSizes,
    error,
    isRefreshing,
    refresh,
  } = useFocusedRemoteValue(createQueueSizesSource(useDependencies().firebase));
  return (
    <Panel color="surfaceInverse">
      <Row style={styles.row}>
        {QUEUES.map(({ name, route }) => {
          const label = t(`admin.${name}`);
          const valueText = String(queueSizes?.[name] ?? '–');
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
      </Row>
      {isOnline && error !== null && !isRefreshing && (
        <InlineNotice
          tone="danger"
          text={describeError(error)}
          actions={[{ label: t('common.retry'), onPress: refresh }]}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
