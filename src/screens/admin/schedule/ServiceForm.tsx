import { useState, type ReactNode } from 'react';
import type * as z from 'zod';
import {
  serviceFormSchema,
  type Service,
} from '../../../../domain/appointments/service';
import DepartmentField from '../../../components/form/DepartmentField';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import NumberField from '../../../components/form/NumberField';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useReplaceScreen } from '../../../hooks/useReplaceScreen';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { deleteService, saveService } from '../../../services/scheduleService';
import { createUniqueId } from '../../../utils/createUniqueId';
import ActiveField from '../catalogue/ActiveField';
import BilingualNameFields from '../catalogue/BilingualNameFields';
import DeleteEntryButton from '../catalogue/DeleteEntryButton';

const NEW_SERVICE = {
  departmentId: '',
  nameAr: '',
  nameEn: '',
  slotMinutes: 30,
  capacityPerSlot: 1,
  active: true,
};

interface ServiceFormProps {
  service?: Service;
}

export default function ServiceForm({ service }: ServiceFormProps): ReactNode {
  const { t } = useLocale();
  const replaceScreen = useReplaceScreen();
  const { firebase } = useDependencies();
  const closeForm = useCloseForm();
  const [serviceId] = useState(() => service?.id ?? createUniqueId());
  const form = useValidatedForm(serviceFormSchema, service ?? NEW_SERVICE);

  async function saveValues(
    values: z.output<typeof serviceFormSchema>,
  ): Promise<void> {
    await saveService(firebase, { ...values, serviceId });
    if (service) {
      closeForm(t('common.saved'));
    } else {
      // A new service has no slots until it has opening hours.
      replaceScreen('SlotTemplateList', { serviceId });
    }
  }

  return (
    <FormScreenLayout
      title={t(service ? 'schedule.editService' : 'schedule.addService')}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={saveValues}
    >
      <DepartmentField
        control={form.control}
        name="departmentId"
        isFixed={service !== undefined}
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
      {service && (
        <DeleteEntryButton
          onDelete={() => deleteService(firebase, { serviceId })}
          onDeactivate={() =>
            saveService(firebase, { ...service, serviceId, active: false })
          }
        />
      )}
    </FormScreenLayout>
  );
}
