import { useState, type ReactNode } from 'react';
import PickerButton from '../../../components/form/PickerButton';
import { useFormField } from '../../../components/form/useFormField';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createHasFutureBookingsSource } from '../../../services/settingsService';
import type { SettingsFormState } from './settingsFormSchema';
import TimeZoneSheet from './TimeZoneSheet';

export default function TimeZoneField({
  control,
}: Pick<SettingsFormState, 'control'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { settings } = useGovernorate();
  const hasFutureBookings = useRemoteValue(
    createHasFutureBookingsSource(firebase),
  ).value;
  const { field, errorText } = useFormField({ control, name: 'timeZone' });
  const [isOpen, setIsOpen] = useState(false);
  const timeZone = String(field.value);
  // A zone that was picked before the bookings loaded can still be reverted.
  const isDisabled = hasFutureBookings && timeZone === settings?.timeZone;
  return (
    <>
      <PickerButton
        icon={isDisabled ? 'lock-closed-outline' : 'chevron-down'}
        label={t('settings.timeZone')}
        hint={t(
          isDisabled ? 'settings.timeZoneLocked' : 'settings.timeZoneHint',
        )}
        errorText={errorText}
        focusRef={field.ref}
        valueText={timeZone || null}
        isDisabled={isDisabled}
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
