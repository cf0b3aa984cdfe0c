import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createQueueSizesSource } from '../../../services/administrationService';

const QUEUE_NAMES = ['openComplaints', 'openReports', 'openTickets'] as const;

export default function QueueSizesPanel(): ReactNode {
  const { t } = useLocale();
  const queueSizes = useFocusedRemoteValue(
    createQueueSizesSource(useDependencies().firebase),
  ).value;
  return (
    <Panel color="surfaceInverse">
      <Row style={styles.row}>
        {QUEUE_NAMES.map(name => (
          <Column key={name} accessible testID={name} isFlexible>
            <AppText
              variant="display"
              color="primary"
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {queueSizes?.[name] ?? '–'}
            </AppText>
            <AppText variant="caption" color="textInverseSecondary" isCentered>
              {t(`admin.${name}`)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
