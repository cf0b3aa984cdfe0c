import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { MAX_VISIT_TEXT_LENGTHS } from '../../../../domain/appointments/visitDetails';
import { LANGUAGES } from '../../../../domain/language';
import AppText from '../../../components/AppText';
import InlineNotice from '../../../components/feedback/InlineNotice';
import TextField from '../../../components/form/TextField';
import SectionHeading from '../../../components/SectionHeading';
import { useLocale } from '../../../i18n/useLocale';
import OfficePinField from './OfficePinField';
import type { ServiceFormControl } from './serviceFormValues';

interface VisitDetailsFieldsProps {
  control: ServiceFormControl;
}

export default function VisitDetailsFields({
  control,
}: VisitDetailsFieldsProps): ReactNode {
  const { t } = useLocale();
  const { errors } = useFormState({ control });

  function renderTranslatedFields(
    name: keyof typeof MAX_VISIT_TEXT_LENGTHS,
  ): ReactNode {
    // An edit conflict is reported for both languages together.
    const conflictText = errors[name]?.message;
    return (
      <>
        {LANGUAGES.map(language => (
          <TextField
            key={language}
            control={control}
            name={`${name}.${language}`}
            label={t(`visit.fields.${name}.${language}`)}
            isLeftToRight={language === 'en'}
            multiline={name === 'requiredDocuments'}
            maxCodePoints={MAX_VISIT_TEXT_LENGTHS[name]}
          />
        ))}
        {conflictText ? (
          <InlineNotice tone="danger" text={conflictText} />
        ) : null}
      </>
    );
  }

  return (
    <>
      <SectionHeading title={t('visit.office')} />
      {renderTranslatedFields('officeName')}
      {renderTranslatedFields('address')}
      <TextField
        control={control}
        name="phone"
        label={t('visit.phone')}
        isLeftToRight
        keyboardType="phone-pad"
        returnKeyType="done"
      />
      <OfficePinField control={control} />
      <SectionHeading title={t('visit.requiredDocuments')} />
      <AppText variant="secondary">{t('visit.documentsHint')}</AppText>
      {renderTranslatedFields('requiredDocuments')}
      <SectionHeading title={t('visit.fee')} />
      <AppText variant="secondary">{t('visit.feeHint')}</AppText>
      {renderTranslatedFields('fee')}
    </>
  );
}
