import type { ReactNode } from 'react';
import type { CaseAction } from '../../../../domain/moderation/moderationCase';
import MetadataItem from '../../../components/MetadataItem';
import Timeline from '../../../components/Timeline';
import { useAccountName } from '../../../hooks/useAccountName';
import { useLocale } from '../../../i18n/useLocale';

function ActorName({ actorId }: Pick<CaseAction, 'actorId'>): ReactNode {
  const name = useAccountName(actorId);
  return name !== '' && <MetadataItem icon="person-outline" text={name} />;
}

interface CaseHistoryProps {
  actions: CaseAction[];
}

export default function CaseHistory({ actions }: CaseHistoryProps): ReactNode {
  const { t } = useLocale();
  return (
    <Timeline
      entries={actions.map(({ kind, actorId, reason, createdAt }, index) => ({
        id: String(index),
        title: t(`moderation.case.action.${kind}`),
        text: reason,
        details: <ActorName actorId={actorId} />,
        createdAt,
      }))}
    />
  );
}
