import type { ReactNode } from 'react';
import {
  serviceFormSchema,
  type Service,
} from '../../../../domain/appointments/service';
import { visitDetailsFormSchema } from '../../../../domain/appointments/visitDetails';
import DepartmentField from '../../../components/form/DepartmentField';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import NumberField from '../../../components/form/NumberField';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useEditForm } from '../../../hooks/useEditForm';
import { useReplaceScreen } from '../../../hooks/useReplaceScreen';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { deleteService, saveService } from '../../../services/scheduleService';
import ActiveField from '../catalogue/ActiveField';
import BilingualNameFields from '../catalogue/BilingualNameFields';
import DeleteEntryButton from '../catalogue/DeleteEntryButton';
import {
  getServiceFormValues,
  serviceEditorSchema,
  type ServiceFormValues,
} from './serviceFormValues';
import VisitDetailsFields from './VisitDetailsFields';

interface ServiceFormProps {
  service: Service | null;
}

export default function ServiceForm({ service }: ServiceFormProps): ReactNode {
  const { t } = useLocale();
  const replaceScreen = useReplaceScreen();
  const { firebase } = useDependencies();
  const closeForm = useCloseForm();
  const { form, baseDocument, newDocumentId, precondition, conflict } =
    useEditForm(serviceEditorSchema, service, getServiceFormValues);
  const serviceId = baseDocument?.id ?? newDocumentId;

  async function saveValues(values: ServiceFormValues): Promise<void> {
    await saveService(firebase, {
      ...serviceFormSchema.parse(values),
      ...precondition,
      serviceId,
      visitDetails: visitDetailsFormSchema.parse(values),
    });
    if (baseDocument) {
      closeForm(t('common.saved'));
    } else {
      // A new service has no slots until it has opening hours.
      replaceScreen('OpeningHours', { serviceId });
    }
  }

  return (
    <FormScreenLayout
      title={t(baseDocument ? 'schedule.editService' : 'schedule.addService')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      onSubmit={saveValues}
    >
      <DepartmentField
        control={form.control}
        name="departmentId"
        isReadOnly={baseDocument !== null}
      />
      <BilingualNameFields control={form.control} />
      <TwoColumnGrid>
        <NumberField
          control={form.control}
          name="slotMinutes"
          label={t('schedule.slotMinutes')}
        />
        <NumberField
          control={form.control}
          name="capacityPerSlot"
          label={t('schedule.capacity')}
        />
      </TwoColumnGrid>
      <ActiveField control={form.control} />
      <VisitDetailsFields control={form.control} />
      {baseDocument && (
        <DeleteEntryButton
          control={form.control}
          entryType="service"
          entry={baseDocument}
          onDelete={() => deleteService(firebase, { serviceId })}
        />
      )}
    </FormScreenLayout>
  );
}
