import type { ReactNode } from 'react';
import type { AuditEntry } from '../../../../domain/audit/auditEntry';
import { getLocalisedName } from '../../../../domain/language';
import {
  isolateLeftToRight,
  isolateUserText,
} from '../../../../domain/text/bidi';
import { roleSchema } from '../../../../domain/users/user';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import Row from '../../../components/Row';
import StatusChip from '../../../components/StatusChip';
import UserText from '../../../components/UserText';
import { useAccountName } from '../../../hooks/useAccountName';
import { useDistricts } from '../../../hooks/useDistricts';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';

export default function AuditEntryCard({
  item,
}: ListItemProps<AuditEntry>): ReactNode {
  const { t, language } = useLocale();
  const { getDepartmentNameAt } = useCatalogueNames();
  const { formatDistrictNames } = useDistricts();
  const { actorId, targetType, targetId, targetName, details, createdAt } =
    item;
  const actorName = useAccountName(actorId);
  const targetAccountName = useAccountName(
    targetType === 'user' ? targetId : null,
  );
  const role = roleSchema.safeParse(details.role).data;
  const departmentId =
    targetType === 'complaintExport' && targetId !== 'all'
      ? targetId
      : details.departmentId;
  const descriptionParts = [
    targetAccountName ||
      (targetName && getLocalisedName(targetName, language)) ||
      details.refNo ||
      details.reason,
    role && t(`staff.role.${role}`),
    typeof departmentId === 'string' &&
      getDepartmentNameAt(departmentId, createdAt),
    details.isSupervisor && t('assignment.supervisor'),
    typeof details.districtIds === 'string' &&
      formatDistrictNames(details.districtIds.split(',')),
    typeof details.rowCount === 'number' &&
      t('publicComplaints.complaintCount', { count: details.rowCount }),
  ].filter(Boolean);

  return (
    <Card>
      <Row isJustified isWrapping>
        <AppText variant="title">{t(`audit.action.${item.action}`)}</AppText>
        <StatusChip
          tone="neutral"
          label={t(`audit.targetType.${targetType}`)}
        />
      </Row>
      {descriptionParts.length > 0 && (
        <UserText selectable>{descriptionParts.join(' · ')}</UserText>
      )}
      {descriptionParts.length === 0 && targetType !== 'settings' && (
        <MetadataItem
          icon="finger-print-outline"
          text={isolateLeftToRight(targetId)}
        />
      )}
      {typeof details.moderationReason === 'string' && (
        <AppText selectable>
          {t('audit.moderationReason', {
            reason: isolateUserText(details.moderationReason),
          })}
        </AppText>
      )}
      <Row isJustified isWrapping>
        <MetadataItem
          icon="person-outline"
          text={actorId === null ? t('audit.operator') : actorName}
        />
        <MetadataItem
          icon="time-outline"
          text={formatInstant(createdAt, 'time', language)}
        />
      </Row>
    </Card>
  );
}
