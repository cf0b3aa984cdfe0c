import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { getLocalisedName } from '../../../../domain/language';
import Column from '../../../components/Column';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import SectionHeading from '../../../components/SectionHeading';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type {
  CategoryFormOutput,
  CategoryFormValues,
} from './categoryFormSchema';

interface CategoryFilingFieldsProps {
  control: Control<CategoryFormValues, unknown, CategoryFormOutput>;
  categoryId: string;
}

/** The fields that decide how the wizard offers a category. */
export default function CategoryFilingFields({
  control,
  categoryId,
}: CategoryFilingFieldsProps): ReactNode {
  const { t, language } = useLocale();
  const otherFallback = useGovernorate().categories.find(
    ({ id, isFallback }) => isFallback && id !== categoryId,
  );
  return (
    <>
      <SectionHeading title={t('categoryForm.filingHeading')} />
      <TextField
        control={control}
        name="keywords"
        label={t('categoryForm.keywords')}
        hint={t('categoryForm.keywordsHint')}
        autoCapitalize="none"
        multiline
      />
      {(['phrasesAr', 'phrasesEn'] as const).map(name => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`categoryForm.${name}`)}
          hint={t('categoryForm.phrasesHint')}
          isLeftToRight={name === 'phrasesEn'}
          multiline
        />
      ))}
      <Column>
        <SwitchField
          control={control}
          name="isCommon"
          label={t('categoryForm.isCommon')}
          hint={t('categoryForm.isCommonHint')}
        />
        <SwitchField
          control={control}
          name="isFallback"
          label={t('categoryForm.isFallback')}
          hint={
            otherFallback
              ? t('categoryForm.replacesFallback', {
                  name: getLocalisedName(otherFallback, language),
                })
              : t('categoryForm.isFallbackHint')
          }
        />
      </Column>
    </>
  );
}
