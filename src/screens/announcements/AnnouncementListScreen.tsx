import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ANNOUNCEMENT_TYPES } from '../../../domain/announcements/announcement';
import ChoiceChips from '../../components/ChoiceChips';
import DepartmentFilterChip from '../../components/DepartmentFilterChip';
import FilterBar from '../../components/FilterBar';
import FloatingAddButton from '../../components/FloatingAddButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createAnnouncementListSource,
  type AnnouncementFilter,
} from '../../services/announcementService';
import AnnouncementListItem from './AnnouncementListItem';
import AnnouncementSlide from './AnnouncementSlide';

export default function AnnouncementListScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  const [filter, setFilter] = useState<AnnouncementFilter>({
    departmentId: user?.departmentId ?? null,
    type: null,
  });
  const list = usePagedList(createAnnouncementListSource(firebase, filter));
  const typeOptions = ANNOUNCEMENT_TYPES.map(value => ({
    value,
    label: t(`announcements.type.${value}`),
  }));
  const isFiltered = filter.departmentId !== null || filter.type !== null;
  const clearAction = {
    label: t('common.clearFilters'),
    onPress: () => setFilter({ departmentId: null, type: null }),
  };
  return (
    <ScreenLayout title={t('announcements.title')} color="background">
      <FilterBar>
        <DepartmentFilterChip
          value={filter.departmentId}
          onChange={departmentId => setFilter({ ...filter, departmentId })}
        />
        <ChoiceChips
          options={[{ value: null, label: t('common.all') }, ...typeOptions]}
          value={filter.type}
          onChange={type => setFilter({ ...filter, type })}
        />
      </FilterBar>
      <PagedList
        list={list}
        ItemComponent={AnnouncementListItem}
        FirstItemComponent={AnnouncementSlide}
        emptyState={{
          icon: 'newspaper-outline',
          title: t('announcements.emptyTitle'),
          message: t(
            isFiltered ? 'common.changeFilters' : 'announcements.emptyMessage',
          ),
          action: isFiltered ? clearAction : undefined,
        }}
      />
      {user && user.role !== 'citizen' && (
        <FloatingAddButton
          label={t('announcements.compose')}
          onPress={() => navigation.navigate('AnnouncementForm', {})}
        />
      )}
    </ScreenLayout>
  );
}
