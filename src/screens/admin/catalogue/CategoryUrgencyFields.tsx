import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { REQUIRED_URGENT_FIELDS } from '../../../../domain/catalogue/catalogue';
import { SAFETY_TEXT_MAX_LENGTH } from '../../../../domain/catalogue/categoryLimits';
import NumberField from '../../../components/form/NumberField';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import { useLocale } from '../../../i18n/useLocale';
import type {
  CategoryFormOutput,
  CategoryFormValues,
} from './categoryFormSchema';

interface CategoryUrgencyFieldsProps {
  control: Control<CategoryFormValues, unknown, CategoryFormOutput>;
}

export default function CategoryUrgencyFields({
  control,
}: CategoryUrgencyFieldsProps): ReactNode {
  const { t } = useLocale();
  const isUrgent = useWatch({ control, name: 'isUrgent' });
  const { errors } = useFormState({ control });
  // The values are saved also while the switch is off, so an invalid one must stay visible.
  const hasError = [...REQUIRED_URGENT_FIELDS, 'hotline' as const].some(
    name => errors[name],
  );
  return (
    <>
      <SwitchField
        control={control}
        name="isUrgent"
        label={t('categoryForm.isUrgent')}
        hint={t('categoryForm.isUrgentHint')}
      />
      {(isUrgent || hasError) && (
        <>
          <NumberField
            control={control}
            name="targetHours"
            label={t('categoryForm.targetHours')}
            hint={t('categoryForm.targetHoursHint')}
          />
          {(['safetyTextAr', 'safetyTextEn'] as const).map(name => (
            <TextField
              key={name}
              control={control}
              name={name}
              label={t(`categoryForm.${name}`)}
              isLeftToRight={name === 'safetyTextEn'}
              maxCodePoints={SAFETY_TEXT_MAX_LENGTH}
              multiline
            />
          ))}
          <TextField
            control={control}
            name="hotline"
            label={t('categoryForm.hotline')}
            hint={t('categoryForm.hotlineHint')}
            icon="call-outline"
            keyboardType="phone-pad"
            returnKeyType="done"
          />
        </>
      )}
    </>
  );
}
