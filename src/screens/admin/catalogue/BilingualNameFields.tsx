import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { CATALOGUE_NAME_LENGTH } from '../../../../domain/catalogue/contracts';
import type { BilingualName } from '../../../../domain/language';
import TextField from '../../../components/form/TextField';
import { useLocale } from '../../../i18n/useLocale';

interface BilingualNameFieldsProps<Values extends BilingualName, Output> {
  control: Control<Values, unknown, Output>;
}

export default function BilingualNameFields<
  Values extends BilingualName,
  Output,
>({ control }: BilingualNameFieldsProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  return (['nameAr', 'nameEn'] as const).map(name => (
    <TextField
      key={name}
      control={control}
      name={name as FieldPath<Values>}
      label={t(`common.${name}`)}
      isLeftToRight={name === 'nameEn'}
      maxCodePoints={CATALOGUE_NAME_LENGTH.max}
      returnKeyType="done"
    />
  ));
}
