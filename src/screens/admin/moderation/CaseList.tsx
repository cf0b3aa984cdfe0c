import { useState, type ReactNode } from 'react';
import type { ModerationCase } from '../../../../domain/moderation/moderationCase';
import ChoiceChips from '../../../components/ChoiceChips';
import FilterBar from '../../../components/FilterBar';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createCaseListSource } from '../../../services/moderationService';
import CaseRow from './CaseRow';

const STATUSES: ModerationCase['status'][] = ['open', 'closed'];

export default function CaseList(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const [status, setStatus] = useState<ModerationCase['status']>('open');
  const list = usePagedList(createCaseListSource(firebase, status));
  return (
    <>
      <FilterBar>
        <ChoiceChips
          options={STATUSES.map(value => ({
            value,
            label: t(`moderation.case.status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </FilterBar>
      <PagedList
        isCompact
        list={list}
        ItemComponent={CaseRow}
        emptyState={{
          icon: 'shield-checkmark-outline',
          title: t('moderation.noReportsTitle'),
          message: t(`moderation.case.emptyMessage.${status}`),
        }}
      />
    </>
  );
}
