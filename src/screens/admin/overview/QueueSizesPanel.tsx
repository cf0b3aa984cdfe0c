import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import InlineNotice from '../../../components/feedback/InlineNotice';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createQueueSizesSource } from '../../../services/administrationService';

const QUEUE_NAMES = ['openComplaints', 'openReports', 'openTickets'] as const;

export default function QueueSizesPanel(): ReactNode {
  const { t } = useLocale();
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
