import { type ReactNode } from 'react';
import RemoteScreen from '../../../components/layout/RemoteScreen';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createSlotTemplateSource } from '../../../services/scheduleService';
import SlotTemplateForm from './SlotTemplateForm';

export default function SlotTemplateFormScreen({
  route,
}: AppScreenProps<'SlotTemplateForm'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { serviceId, templateId } = route.params;
  if (!templateId) {
    return <SlotTemplateForm serviceId={serviceId} template={null} />;
  }
  return (
    <RemoteScreen
      title={t('schedule.editHours')}
      source={createSlotTemplateSource(firebase, templateId)}
    >
      {template => (
        <SlotTemplateForm serviceId={serviceId} template={template} />
      )}
    </RemoteScreen>
  );
}
