import type { ReactNode } from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createDuplicateListSource } from '../../../services/duplicateService';
import DuplicateRow from './DuplicateRow';

export default function DuplicateListScreen({
  route,
}: AppScreenProps<'DuplicateList'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const list = usePagedList(createDuplicateListSource(firebase, route.params));
  return (
    <ScreenLayout title={t('duplicates.groupTitle')} color="background">
      <PagedList
        list={list}
        isCompact
        ItemComponent={DuplicateRow}
        emptyState={{
          icon: 'copy-outline',
          title: t('duplicates.emptyGroupTitle'),
          message: t('duplicates.emptyGroupMessage'),
        }}
      />
    </ScreenLayout>
  );
}
