import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import SwitchField from '../../../components/form/SwitchField';
import { useLocale } from '../../../i18n/useLocale';

interface ActiveFieldProps<Values extends { active: boolean }, Output> {
  control: Control<Values, unknown, Output>;
}

/** Edits the `active` flag of a department, category or service. */
export default function ActiveField<
  Values extends { active: boolean },
  Output,
>({ control }: ActiveFieldProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  return (
    <SwitchField
      control={control}
      name={'active' as FieldPath<Values>}
      label={t('common.active')}
      hint={t('catalogue.activeHint')}
    />
  );
}
