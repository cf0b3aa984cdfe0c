import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SupportTicket } from '../../../domain/supportTickets/supportTicket';
import AttachmentThumbnail from '../../components/attachments/AttachmentThumbnail';
import { LIST_THUMBNAIL_SIZE } from '../../components/attachments/ListThumbnail';
import Card from '../../components/Card';
import Column from '../../components/Column';
import FontScaleLimit from '../../components/FontScaleLimit';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import UserText from '../../components/UserText';
import { useViewerRole } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import TicketStatusChip from './TicketStatusChip';

interface TicketSummaryProps {
  ticket: SupportTicket;
}

export default function TicketSummary({
  ticket,
}: TicketSummaryProps): ReactNode {
  const { t } = useLocale();
  const role = useViewerRole();
  return (
    <FontScaleLimit>
      <Card>
        <Row gap="md">
          <Column isFlexible gap="xs">
            <UserText variant="label" numberOfLines={2}>
              {ticket.subject}
            </UserText>
            <Row isWrapping>
              <TicketStatusChip status={ticket.status} />
              {role === 'admin' && (
                <MetadataItem icon="person-outline" text={ticket.displayName} />
              )}
            </Row>
          </Column>
          {ticket.attachments.map(screenshot => (
            <View key={screenshot.id} style={styles.screenshot}>
              <AttachmentThumbnail
                attachment={screenshot}
                label={t('supportTickets.screenshot')}
              />
            </View>
          ))}
        </Row>
      </Card>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  screenshot: { width: LIST_THUMBNAIL_SIZE },
});
