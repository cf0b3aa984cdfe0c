import type { ReactNode } from 'react';
import type * as z from 'zod';
import { DEPARTMENT_ICONS } from '../../../../domain/catalogue/catalogue';
import { saveDepartmentContract } from '../../../../domain/catalogue/contracts';
import { DEPARTMENT_APPEARANCE } from '../../../components/departmentAppearance';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import SelectField from '../../../components/form/SelectField';
import ScrollIntoView from '../../../components/layout/ScrollIntoView';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useEditForm } from '../../../hooks/useEditForm';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useOpenComplaintsWarning } from '../../../hooks/useOpenComplaintsWarning';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  deleteDepartment,
  saveDepartment,
} from '../../../services/catalogueService';
import ActiveField from './ActiveField';
import BilingualNameFields from './BilingualNameFields';
import DeleteEntryButton from './DeleteEntryButton';

const departmentFormSchema = saveDepartmentContract.inputSchema.omit({
  departmentId: true,
});

const NEW_DEPARTMENT = {
  nameAr: '',
  nameEn: '',
  icon: 'general',
  active: true,
} as const;

export default function DepartmentFormScreen({
  route,
}: AppScreenProps<'DepartmentForm'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const closeForm = useCloseForm();
  const department =
    useGovernorate().departments.find(
      ({ id }) => id === route.params.departmentId,
    ) ?? null;
  const { form, baseDocument, newDocumentId, precondition, conflict } =
    useEditForm(
      departmentFormSchema,
      department,
      document => document ?? NEW_DEPARTMENT,
    );
  const departmentId = baseDocument?.id ?? newDocumentId;
  const deactivationWarning = useOpenComplaintsWarning(
    department?.active ? departmentId : null,
  );
  const isInactive = !form.watch('active');

  async function saveValues(
    values: z.output<typeof departmentFormSchema>,
  ): Promise<void> {
    await saveDepartment(firebase, {
      ...values,
      ...precondition,
      departmentId,
    });
    closeForm(t('common.saved'));
  }

  return (
    <FormScreenLayout
      title={t(
        baseDocument ? 'catalogue.editDepartment' : 'catalogue.addDepartment',
      )}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      isSubmitDisabled={isInactive && deactivationWarning.isLoading}
      onSubmit={saveValues}
    >
      <BilingualNameFields control={form.control} />
      <SelectField
        control={form.control}
        name="icon"
        label={t('catalogue.icon')}
        options={DEPARTMENT_ICONS.map(value => ({
          value,
          label: t(`catalogue.icons.${value}`),
          appearance: DEPARTMENT_APPEARANCE[value],
        }))}
      />
      <ActiveField control={form.control} />
      {isInactive && deactivationWarning.notice !== null && (
        <ScrollIntoView isActive={!deactivationWarning.isLoading}>
          {deactivationWarning.notice}
        </ScrollIntoView>
      )}
      {baseDocument && (
        <DeleteEntryButton
          control={form.control}
          entryType="department"
          entry={baseDocument}
          onDelete={() => deleteDepartment(firebase, { departmentId })}
        />
      )}
    </FormScreenLayout>
  );
}
