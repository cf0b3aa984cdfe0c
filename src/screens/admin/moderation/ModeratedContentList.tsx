import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import type { LostFoundPost } from '../../../../domain/lostFound/lostFoundPost';
import ChoiceChips from '../../../components/ChoiceChips';
import FilterBar from '../../../components/FilterBar';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createModeratedComplaintListSource,
  createModeratedPostListSource,
} from '../../../services/moderationService';
import ModeratedContentCard from './ModeratedContentCard';

interface ModeratedContentListProps {
  section: 'complaints' | 'posts';
}

export default function ModeratedContentList({
  section,
}: ModeratedContentListProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const [isHidden, setIsHidden] = useState(false);
  const createSource =
    section === 'complaints'
      ? createModeratedComplaintListSource
      : createModeratedPostListSource;
  const list = usePagedList<Complaint | LostFoundPost>(
    createSource(firebase, isHidden),
  );
  return (
    <>
      <FilterBar>
        <ChoiceChips
          options={[
            { value: false, label: t('moderation.visible') },
            { value: true, label: t('moderation.hidden') },
          ]}
          value={isHidden}
          onChange={setIsHidden}
        />
      </FilterBar>
      <PagedList
        list={list}
        ItemComponent={ModeratedContentCard}
        emptyState={{
          icon: 'eye-outline',
          title: t('moderation.emptyTitle'),
          message: t(
            isHidden
              ? 'moderation.noHiddenMessage'
              : 'moderation.noVisibleMessage',
          ),
        }}
      />
    </>
  );
}
