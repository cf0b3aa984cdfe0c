import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AdaptiveRow from '../../../components/AdaptiveRow';
import PanelFigure from '../../../components/charts/PanelFigure';
import Panel from '../../../components/Panel';
import { useLocale } from '../../../i18n/useLocale';
import type { TeamWorkload } from '../../../services/workloadService';
import { spacing } from '../../../theme/metrics';

const VIEWS = ['open', 'unassigned', 'overdue'] as const;

export default function TeamTotalsPanel({
  countByView,
}: Pick<TeamWorkload, 'countByView'>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Panel color="surfaceInverse">
        <AdaptiveRow>
          {VIEWS.map(view => (
            <PanelFigure
              key={view}
              label={t(`assignment.view.${view}`)}
              valueText={String(countByView[view])}
              description={t('assignment.countLabel', {
                name: t('common.department'),
                view: t(`assignment.view.${view}`),
                number: countByView[view],
              })}
              onPress={() => navigation.navigate('ComplaintQueue', { view })}
            />
          ))}
        </AdaptiveRow>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
});
