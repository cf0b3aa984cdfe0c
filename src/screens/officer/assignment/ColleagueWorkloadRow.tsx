import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import CompactRow from '../../../components/list/CompactRow';
import type { ListItemProps } from '../../../components/list/PagedList';
import Row from '../../../components/Row';
import { useDistricts } from '../../../hooks/useDistricts';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../i18n/useLocale';
import type { ColleagueWorkload } from '../../../services/workloadService';
import { colors } from '../../../theme/colors';
import { radii, sizes, spacing } from '../../../theme/metrics';

export default function ColleagueWorkloadRow({
  item: colleague,
}: ListItemProps<ColleagueWorkload>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { formatDistrictNames } = useDistricts();
  const name = colleague.displayName || t('staff.notSignedIn');
  const duties = [
    colleague.isSupervisor && t('assignment.supervisor'),
    formatDistrictNames(colleague.districtIds) || t('common.wholeGovernorate'),
  ].filter(Boolean);

  function renderCount(view: 'open' | 'overdue', count: number): ReactNode {
    const viewName = t(`assignment.view.${view}`);
    const isHighlighted = view === 'overdue' && count > 0;
    return (
      <AppPressable
        role="button"
        aria-label={t('assignment.countLabel', {
          name,
          view: viewName,
          number: count,
        })}
        style={[
          styles.count,
          isLargeText && styles.wideCount,
          isHighlighted && styles.highlighted,
        ]}
        onPress={() =>
          navigation.navigate('ComplaintQueue', {
            view,
            assigneeId: colleague.id,
          })
        }
      >
        <AppText
          variant="title"
          color={isHighlighted ? 'danger' : 'textPrimary'}
        >
          {count}
        </AppText>
        <AppText
          variant="caption"
          color={isHighlighted ? 'danger' : 'textSecondary'}
        >
          {viewName}
        </AppText>
      </AppPressable>
    );
  }

  const counts = (
    <Row style={[styles.counts, !isLargeText && styles.endGutter]}>
      {renderCount('open', colleague.openCount)}
      {renderCount('overdue', colleague.overdueCount)}
    </Row>
  );
  return (
    <CompactRow title={name} actions={!isLargeText && counts}>
      <AppText variant="secondary" numberOfLines={2}>
        {duties.join(' · ')}
      </AppText>
      {isLargeText && counts}
    </CompactRow>
  );
}

const styles = StyleSheet.create({
  counts: { paddingVertical: spacing.sm },
  endGutter: { paddingEnd: spacing.lg },
  count: {
    minWidth: sizes.button,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  wideCount: { flex: 1 },
  highlighted: { backgroundColor: colors.dangerSurface },
});
