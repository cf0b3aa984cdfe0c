import type { ReactNode } from 'react';
import type { AuditEntry } from '../../../../domain/audit/auditEntry';
import { isolateUserText } from '../../../../domain/text/bidi';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import Row from '../../../components/Row';
import StatusChip from '../../../components/StatusChip';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useAuditDetails } from './useAuditDetails';
import { useAuditSentence } from './useAuditSentence';
import { useOpenAuditTarget } from './useOpenAuditTarget';

export default function AuditEntryCard({
  item: entry,
}: ListItemProps<AuditEntry>): ReactNode {
  const { t, language } = useLocale();
  const isLargeText = useIsLargeText();
  const sentence = useAuditSentence(entry);
  const detailLines = useAuditDetails(entry);
  const openTarget = useOpenAuditTarget(entry);
  const reason = entry.details.moderationReason ?? entry.details.reason;
  return (
    <Card onPress={openTarget}>
      <Row isJustified isWrapping>
        <StatusChip
          tone="neutral"
          label={t(`audit.targetType.${entry.targetType}`)}
        />
        <MetadataItem
          icon="time-outline"
          text={formatInstant(entry.createdAt, 'time', language)}
        />
      </Row>
      <Row>
        <Column gap="xs" isFlexible>
          <AppText variant="label">{sentence}</AppText>
          {detailLines.map(line => (
            <AppText key={line} variant="secondary">
              {line}
            </AppText>
          ))}
          {typeof reason === 'string' && (
            <AppText variant="secondary" color="textBody">
              {t('audit.reason', { reason: isolateUserText(reason) })}
            </AppText>
          )}
        </Column>
        {openTarget && !isLargeText && (
          <AppIcon name="chevron-forward" color="textMuted" />
        )}
      </Row>
    </Card>
  );
}
