import { useMemo, type ReactNode } from 'react';
import DepartmentField from '../../../components/form/DepartmentField';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import NumberField from '../../../components/form/NumberField';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useEditForm } from '../../../hooks/useEditForm';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  deleteCategory,
  saveCategory,
} from '../../../services/catalogueService';
import ActiveField from './ActiveField';
import BilingualNameFields from './BilingualNameFields';
import CategoryFilingFields from './CategoryFilingFields';
import {
  buildBlankCategory,
  createCategoryFormSchema,
  getCategoryFormValues,
  type CategoryFormOutput,
} from './categoryFormSchema';
import CategoryUrgencyFields from './CategoryUrgencyFields';
import DeleteEntryButton from './DeleteEntryButton';

export default function CategoryFormScreen({
  route,
}: AppScreenProps<'CategoryForm'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const closeForm = useCloseForm();
  const formSchema = useMemo(() => createCategoryFormSchema(t), [t]);
  const category =
    useGovernorate().categories.find(
      ({ id }) => id === route.params.categoryId,
    ) ?? null;
  const { form, baseDocument, newDocumentId, precondition, conflict } =
    useEditForm(formSchema, category, document =>
      getCategoryFormValues(
        document ?? buildBlankCategory(route.params.departmentId ?? ''),
        language,
      ),
    );
  const categoryId = baseDocument?.id ?? newDocumentId;

  async function saveValues(values: CategoryFormOutput): Promise<void> {
    await saveCategory(firebase, { ...values, ...precondition, categoryId });
    closeForm(t('common.saved'));
  }

  return (
    <FormScreenLayout
      title={t(
        baseDocument ? 'catalogue.editCategory' : 'catalogue.addCategory',
      )}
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
      <NumberField
        control={form.control}
        name="targetWorkingDays"
        label={t('catalogue.targetWorkingDays')}
        hint={t('catalogue.targetHint')}
      />
      <ActiveField control={form.control} />
      <CategoryUrgencyFields control={form.control} />
      <CategoryFilingFields control={form.control} categoryId={categoryId} />
      {baseDocument && (
        <DeleteEntryButton
          control={form.control}
          entryType="category"
          entry={baseDocument}
          onDelete={() => deleteCategory(firebase, { categoryId })}
        />
      )}
    </FormScreenLayout>
  );
}
