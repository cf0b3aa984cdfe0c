import type { AuditEntry } from '../../../../domain/audit/auditEntry';
import { getLocalisedName } from '../../../../domain/language';
import {
  isolateLeftToRight,
  isolateUserText,
} from '../../../../domain/text/bidi';
import { useAccountName } from '../../../hooks/useAccountName';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';

/** An entry stores no citizen's name, so that comes from the account while it exists. */
export function useAuditSentence({
  actorId,
  actorName,
  action,
  targetType,
  targetId,
  targetName,
  details,
  createdAt,
}: AuditEntry): string {
  const { t, language } = useLocale();
  const { getDepartmentNameAt } = useCatalogueNames();
  const currentActorName = useAccountName(actorName === null ? actorId : null);
  const currentAccountName = useAccountName(
    targetType === 'user' && targetName === null ? targetId : null,
  );

  function findTargetName(): string | null {
    if (typeof details.refNo === 'string') {
      return isolateLeftToRight(details.refNo);
    }
    if (targetType === 'complaintExport' && targetId !== 'all') {
      return getDepartmentNameAt(targetId, createdAt);
    }
    const name = targetName
      ? getLocalisedName(targetName, language)
      : currentAccountName;
    return name ? isolateUserText(name) : null;
  }

  const name = findTargetName();
  const unnamedActor = t(
    actorId === null ? 'audit.operator' : 'audit.staffMember',
  );
  return t(`audit.sentence.${action}`, {
    actor: isolateUserText(actorName || currentActorName || unnamedActor),
    target: name
      ? t(`audit.namedTarget.${targetType}`, { name })
      : t(`audit.unnamedTarget.${targetType}`),
  });
}
