import { useState, type ReactNode } from 'react';
import InlineNotice from '../../../components/feedback/InlineNotice';
import FloatingAddButton from '../../../components/FloatingAddButton';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListHeader from '../../../components/list/ListHeader';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createApiKeyListSource } from '../../../services/apiKeyService';
import ApiKeyFormSheet from './ApiKeyFormSheet';
import ApiKeyRow from './ApiKeyRow';
import IssuedApiKeySheet, { type NamedApiKey } from './IssuedApiKeySheet';

export default function ApiKeyListScreen(): ReactNode {
  const { t } = useLocale();
  const list = usePagedList(createApiKeyListSource(useDependencies().firebase));
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [issuedKey, setIssuedKey] = useState<NamedApiKey | null>(null);
  const action = {
    label: t('apiKeys.add'),
    onPress: () => setIsFormOpen(true),
  };
  return (
    <ScreenLayout title={t('apiKeys.title')}>
      <PagedList
        isCompact
        list={list}
        ItemComponent={ApiKeyRow}
        header={
          Boolean(list.value?.items.length) && (
            <ListHeader>
              <InlineNotice tone="info" text={t('apiKeys.introduction')} />
            </ListHeader>
          )
        }
        emptyState={{
          icon: 'key-outline',
          title: t('apiKeys.emptyTitle'),
          message: t('apiKeys.introduction'),
          action,
        }}
      />
      <FloatingAddButton {...action} />
      {isFormOpen && (
        <ApiKeyFormSheet
          onCreate={setIssuedKey}
          onClose={() => setIsFormOpen(false)}
        />
      )}
      {issuedKey && !isFormOpen && (
        <IssuedApiKeySheet
          issuedKey={issuedKey}
          onClose={() => setIssuedKey(null)}
        />
      )}
    </ScreenLayout>
  );
}
