import { useState, type ReactNode } from 'react';
import { coordinatesSchema } from '../../../../domain/geography/coordinates';
import AppButton from '../../../components/AppButton';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useFormField } from '../../../components/form/useFormField';
import LocationPicker from '../../../components/map/LocationPicker';
import { formatCoordinates } from '../../../components/map/mapRegions';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type { ServiceFormControl } from './serviceFormValues';

interface OfficePinFieldProps {
  control: ServiceFormControl;
}

export default function OfficePinField({
  control,
}: OfficePinFieldProps): ReactNode {
  const { t } = useLocale();
  const { settings } = useGovernorate();
  const { field, errorText } = useFormField({ control, name: 'pin' }, value =>
    formatCoordinates(coordinatesSchema.parse(value)),
  );
  const [isAdding, setIsAdding] = useState(false);
  const pin = coordinatesSchema.safeParse(field.value).data ?? null;

  function removePin(): void {
    field.onChange(null);
    setIsAdding(false);
  }

  if (!settings) {
    return null;
  }
  if (pin === null && !isAdding) {
    return (
      <AppButton
        isCompact
        variant="secondary"
        icon="location-outline"
        label={t('visit.addPin')}
        onPress={() => setIsAdding(true)}
      />
    );
  }
  return (
    <>
      <LocationPicker
        isRemoteLocation
        settings={settings}
        value={pin}
        errorText={errorText}
        focusRef={field.ref}
        onChange={({ lat, lng }) => field.onChange({ lat, lng })}
      />
      {pin === null && <InlineNotice text={t('visit.pinUnset')} />}
      <AppButton
        variant="link"
        label={t('visit.removePin')}
        onPress={removePin}
      />
    </>
  );
}
