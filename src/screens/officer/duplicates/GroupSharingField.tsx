import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import SwitchField from '../../../components/form/SwitchField';
import type { ControlledFieldProps } from '../../../components/form/TextField';
import { useLocale } from '../../../i18n/useLocale';

interface GroupSharingFieldProps<
  Values extends FieldValues,
  Output,
> extends Pick<ControlledFieldProps<Values, Output>, 'control' | 'name'> {
  contentKind: 'reply' | 'resolution' | 'dueDate';
  duplicateCount: number;
}

/** Shows which owners will see an officer's text. Renders nothing without duplicates. */
export default function GroupSharingField<Values extends FieldValues, Output>({
  control,
  name,
  contentKind,
  duplicateCount,
}: GroupSharingFieldProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  const isShared = useWatch({ control, name });
  return (
    duplicateCount > 0 && (
      <SwitchField
        control={control}
        name={name}
        label={t('duplicates.share', { count: duplicateCount })}
        hint={t(
          `duplicates.${isShared ? 'shared' : 'unshared'}.${contentKind}`,
        )}
      />
    )
  );
}
