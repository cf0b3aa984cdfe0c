import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AdaptiveRow from '../../../components/AdaptiveRow';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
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
        <AdaptiveRow style={styles.row}>
          {VIEWS.map(view => (
            <AppPressable
              key={view}
              role="button"
              aria-label={t('assignment.countLabel', {
                name: t('common.department'),
                view: t(`assignment.view.${view}`),
                number: countByView[view],
              })}
              style={styles.figure}
              onPress={() => navigation.navigate('ComplaintQueue', { view })}
            >
              <AppText
                variant="display"
                color="primary"
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {countByView[view]}
              </AppText>
              <AppText
                variant="caption"
                color="textInverseSecondary"
                isCentered
              >
                {t(`assignment.view.${view}`)}
              </AppText>
            </AppPressable>
          ))}
        </AdaptiveRow>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
  row: { alignItems: 'flex-start' },
  figure: { flex: 1 },
});
