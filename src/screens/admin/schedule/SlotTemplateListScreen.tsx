import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  isDatedTemplate,
  type SlotTemplate,
} from '../../../../domain/appointments/slotTemplate';
import { getLocalisedName } from '../../../../domain/language';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FloatingAddButton from '../../../components/FloatingAddButton';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListHeader from '../../../components/list/ListHeader';
import PagedList, {
  type ListItemProps,
} from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import Row from '../../../components/Row';
import SectionHeading from '../../../components/SectionHeading';
import StatusChip from '../../../components/StatusChip';
import { usePagedList } from '../../../hooks/usePagedList';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { formatDateRange, formatWeekday } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createServiceSource,
  createSlotTemplateListSource,
} from '../../../services/scheduleService';

function SlotTemplateCard({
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

export default function SlotTemplateListScreen({
  navigation,
  route,
}: AppScreenProps<'SlotTemplateList'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { serviceId } = route.params;
  const service = useRemoteValue(
    createServiceSource(firebase, serviceId),
  ).value;
  const list = usePagedList(createSlotTemplateListSource(firebase, serviceId));
  const action = {
    label: t('schedule.addHours'),
    onPress: () => navigation.navigate('SlotTemplateForm', { serviceId }),
  };
  return (
    <ScreenLayout title={t('schedule.openingHours')} color="background">
      <PagedList
        list={list}
        ItemComponent={SlotTemplateCard}
        header={
          service && (
            <ListHeader>
              <SectionHeading title={getLocalisedName(service, language)} />
            </ListHeader>
          )
        }
        emptyState={{
          icon: 'time-outline',
          title: t('schedule.noHoursTitle'),
          message: t('schedule.noHoursMessage'),
          action,
        }}
      />
      <FloatingAddButton {...action} />
    </ScreenLayout>
  );
}
