import type { ReactNode } from 'react';
import * as z from 'zod';
import { listActiveCategories } from '../../../../domain/catalogue/catalogue';
import { documentIdSchema } from '../../../../domain/identifiers';
import ChoiceField from '../../../components/form/ChoiceField';
import FormSheet from '../../../components/form/FormSheet';
import { getNameOptions } from '../../../components/getNameOptions';
import { useEditForm } from '../../../hooks/useEditForm';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { updateComplaintDetails } from '../../../services/fieldWorkService';
import type { StaffSheetProps } from './staffAction';

const categoryFormSchema = z.object({ categoryId: documentIdSchema });

export default function CategorySheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { categories } = useGovernorate();
  const { form, precondition, conflict } = useEditForm(
    categoryFormSchema,
    complaint,
    version => ({ categoryId: version?.categoryId }),
  );
  return (
    <FormSheet
      title={t('fieldWork.correctCategory')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      onSubmit={values =>
        updateComplaintDetails(firebase, {
          ...values,
          ...precondition,
          complaintId: complaint.id,
        })
      }
      unavailableText={unavailableText}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="categoryId"
        label={t('common.category')}
        hint={t('fieldWork.correctCategoryHint')}
        options={getNameOptions(
          listActiveCategories(categories, complaint.departmentId),
          language,
        )}
      />
    </FormSheet>
  );
}
