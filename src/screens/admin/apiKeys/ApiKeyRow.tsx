import { useState, type ReactNode } from 'react';
import type { ApiKey } from '../../../../domain/apiKeys/apiKey';
import AppText from '../../../components/AppText';
import OverflowMenu from '../../../components/dialogs/OverflowMenu';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import CompactRow from '../../../components/list/CompactRow';
import type { ListItemProps } from '../../../components/list/PagedList';
import StatusChip from '../../../components/StatusChip';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { revokeApiKey } from '../../../services/apiKeyService';

export default function ApiKeyRow({
  item: { id, name, departmentId, createdAt, revokedAt },
}: ListItemProps<ApiKey>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { getDepartmentName, getDepartmentNameAt } = useCatalogueNames();
  const [isRevoking, setIsRevoking] = useState(false);
  return (
    <>
      <CompactRow
        title={name}
        marks={
          revokedAt && (
            <StatusChip tone="neutral" label={t('apiKeys.revoked')} />
          )
        }
        actions={
          <OverflowMenu
            subject={name}
            items={[
              revokedAt === null && {
                label: t('apiKeys.revoke'),
                icon: 'close-circle-outline',
                isDestructive: true,
                onPress: () => setIsRevoking(true),
              },
            ]}
          />
        }
      >
        <AppText variant="secondary" numberOfLines={1}>
          {departmentId
            ? getDepartmentName(departmentId) ||
              getDepartmentNameAt(departmentId, createdAt)
            : t('common.wholeGovernorate')}
        </AppText>
        <AppText variant="secondary">
          {t(revokedAt ? 'apiKeys.revokedOn' : 'apiKeys.createdOn', {
            date: formatInstant(revokedAt ?? createdAt, 'date', language),
          })}
        </AppText>
      </CompactRow>
      {isRevoking && (
        <ServerActionDialog
          title={t('apiKeys.revokeTitle')}
          subject={name}
          message={t('apiKeys.revokeMessage')}
          confirmLabel={t('apiKeys.revoke')}
          isDestructive
          onConfirm={() => revokeApiKey(firebase, { apiKeyId: id })}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
