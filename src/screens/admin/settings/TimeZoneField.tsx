import { useState, type ReactNode } from 'react';
import PickerButton from '../../../components/form/PickerButton';
import { useFormField } from '../../../components/form/useFormField';
import { useLocale } from '../../../i18n/useLocale';
import type { SettingsFormState } from './settingsFormSchema';
import TimeZoneSheet from './TimeZoneSheet';

export default function TimeZoneField({
  control,
}: Pick<SettingsFormState, 'control'>): ReactNode {
  const { t } = useLocale();
  const { field, errorText } = useFormField({ control, name: 'timeZone' });
  const [isOpen, setIsOpen] = useState(false);
  const timeZone = String(field.value);
  return (
    <>
      <PickerButton
        icon="chevron-down"
        label={t('settings.timeZone')}
        hint={t('settings.timeZoneHint')}
        errorText={errorText}
        focusRef={field.ref}
        valueText={timeZone || null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSheet
          timeZone={timeZone}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
