import type { ReactNode } from 'react';
import { getOfficerDepartmentId } from '../../../domain/users/user';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList from '../../components/list/PagedList';
import { getSinglePageList } from '../../hooks/usePagedList';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createReplyTemplatesSource } from '../../services/officerToolService';
import ReplyTemplateCard from './ReplyTemplateCard';

export default function ReplyTemplateListScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const templates = useRemoteValue(
    createReplyTemplatesSource(
      firebase,
      getOfficerDepartmentId(useSignedInUser()),
    ),
  );
  return (
    <ScreenLayout title={t('officer.templates')} color="background">
      <PagedList
        list={getSinglePageList(templates, items => items)}
        ItemComponent={ReplyTemplateCard}
        emptyState={{
          icon: 'bookmark-outline',
          title: t('officer.noTemplatesTitle'),
          message: t('officer.noTemplatesMessage'),
        }}
      />
    </ScreenLayout>
  );
}
