import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  isDatedTemplate,
  type SlotTemplate,
} from '../../../../domain/appointments/slotTemplate';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { type ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import Row from '../../../components/Row';
import StatusChip from '../../../components/StatusChip';
import { formatDateRange, formatWeekday } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';

export default function SlotTemplateCard({
  item: template,
}: ListItemProps<SlotTemplate>): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const isDated = isDatedTemplate(template);
  return (
    <Card
      onPress={() =>
        navigation.navigate('SlotTemplateForm', {
          serviceId: template.serviceId,
          templateId: template.id,
        })
      }
    >
      <Row isJustified isWrapping>
        <AppText variant="screenTitle">
          {isolateLeftToRight(`${template.startTime} – ${template.endTime}`)}
        </AppText>
        <StatusChip
          tone={isDated ? 'accent' : 'neutral'}
          label={t(isDated ? 'schedule.dated' : 'schedule.regular')}
        />
      </Row>
      <AppText>
        {template.weekdays
          .map(index => formatWeekday(index, language))
          .join(' · ')}
      </AppText>
      {isDated && (
        <MetadataItem
          icon="calendar-outline"
          text={formatDateRange(template.validFrom, template.validTo, language)}
        />
      )}
    </Card>
  );
}
