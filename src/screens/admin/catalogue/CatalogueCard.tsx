import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getLocalisedName,
  type BilingualName,
} from '../../../../domain/language';
import AdaptiveRow from '../../../components/AdaptiveRow';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import StatusChip from '../../../components/StatusChip';
import UserText from '../../../components/UserText';
import { useLocale } from '../../../i18n/useLocale';
import { spacing } from '../../../theme/metrics';

export interface CatalogueEntry extends BilingualName {
  id: string;
  active: boolean;
  /** A department has none. */
  departmentId?: string;
}

interface CatalogueCardProps {
  entry: CatalogueEntry;
  actions?: ReactNode;
  children?: ReactNode;
  onPress(): void;
}

/** A department, category or service in the admin's lists. */
export default function CatalogueCard({
  entry,
  actions,
  children,
  onPress,
}: CatalogueCardProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Card actions={actions} onPress={onPress}>
      <AdaptiveRow>
        <Column isFlexible>
          <UserText variant="title">
            {getLocalisedName(entry, language)}
          </UserText>
          <UserText variant="secondary">
            {getLocalisedName(entry, language === 'ar' ? 'en' : 'ar')}
          </UserText>
        </Column>
        <StatusChip
          tone={entry.active ? 'success' : 'neutral'}
          label={t(entry.active ? 'common.active' : 'common.inactive')}
        />
      </AdaptiveRow>
      {children ? <View style={styles.metadata}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
