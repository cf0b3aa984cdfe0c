import { useMemo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  coordinatesSchema,
  type Coordinates,
} from '../../../../domain/geography/coordinates';
import {
  isInsideServiceArea,
  parseStoredServiceArea,
} from '../../../../domain/geography/serviceArea';
import AppText from '../../../components/AppText';
import InlineNotice from '../../../components/feedback/InlineNotice';
import NumberField from '../../../components/form/NumberField';
import {
  getConflictingValue,
  getFieldErrorText,
} from '../../../components/form/useFormField';
import MapFrame from '../../../components/map/MapFrame';
import {
  formatCoordinates,
  getRegionContaining,
} from '../../../components/map/mapRegions';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import BoundaryFileField from '../boundaries/BoundaryFileField';
import type { BoundaryFile } from '../boundaries/useBoundaryFile';
import type { SettingsFormState } from './settingsFormSchema';

interface ServiceAreaFieldsProps {
  form: SettingsFormState;
  file: BoundaryFile;
}

export default function ServiceAreaFields({
  form,
  file,
}: ServiceAreaFieldsProps): ReactNode {
  const { t } = useLocale();
  const { MapView } = useDependencies().views;
  const { control, formState, setValue } = form;
  const { value: text, ref: focusRef } = useController({
    control,
    name: 'serviceArea',
  }).field;
  const center = coordinatesSchema.safeParse(
    useWatch({ control, name: 'center' }),
  ).data;
  const serviceArea = useMemo(
    () => (text ? parseStoredServiceArea(text) : null),
    [text],
  );
  // An edit conflict is an error of `center`, which its two number fields do not receive.
  const centerErrorText = getFieldErrorText(
    formState,
    'center',
    value => formatCoordinates(coordinatesSchema.parse(value)),
    t,
  );

  function moveCenter({ lat, lng }: Coordinates): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('center.lat', Number(lat.toFixed(5)), options);
    setValue('center.lng', Number(lng.toFixed(5)), options);
  }

  return (
    <>
      <BoundaryFileField
        file={file}
        errorText={formState.errors.serviceArea?.message}
        focusRef={focusRef}
        conflictingGeoJson={getConflictingValue(formState, 'serviceArea')}
      />
      {serviceArea && (
        <>
          <MapFrame height={260}>
            <MapView
              accessibilityLabel={t('location.map')}
              region={getRegionContaining(serviceArea)}
              serviceArea={serviceArea}
              pin={center}
              isInteractive
              onPinChange={moveCenter}
            />
          </MapFrame>
          {center && !isInsideServiceArea(center, serviceArea) ? (
            <InlineNotice tone="danger" text={t('settings.centerOutside')} />
          ) : (
            <AppText variant="secondary">{t('settings.centerHint')}</AppText>
          )}
        </>
      )}
      <TwoColumnGrid>
        <NumberField
          control={control}
          name="center.lat"
          label={t('settings.latitude')}
          format="decimal"
        />
        <NumberField
          control={control}
          name="center.lng"
          label={t('settings.longitude')}
          format="decimal"
        />
      </TwoColumnGrid>
      {centerErrorText ? (
        <InlineNotice tone="danger" text={centerErrorText} />
      ) : null}
    </>
  );
}
