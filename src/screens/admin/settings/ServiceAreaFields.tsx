import { useMemo, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import {
  coordinatesSchema,
  type Coordinates,
} from '../../../../domain/geography/coordinates';
import { importServiceArea } from '../../../../domain/geography/importServiceArea';
import type { ServiceArea } from '../../../../domain/geography/serviceArea';
import type { settingsInputSchema } from '../../../../domain/settings/contracts';
import AppText from '../../../components/AppText';
import InlineNotice from '../../../components/feedback/InlineNotice';
import NumberField from '../../../components/form/NumberField';
import TextField from '../../../components/form/TextField';
import MapFrame from '../../../components/map/MapFrame';
import { getRegionContaining } from '../../../components/map/mapRegions';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import { useErrorText } from '../../../hooks/useErrorText';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';

interface ServiceAreaFieldsProps {
  form: UseFormReturn<
    z.input<typeof settingsInputSchema>,
    unknown,
    z.output<typeof settingsInputSchema>
  >;
}

function previewServiceArea(text: string): {
  serviceArea?: ServiceArea;
  error?: unknown;
} {
  try {
    return text.trim() === '' ? {} : { serviceArea: importServiceArea(text) };
  } catch (error) {
    return { error };
  }
}

export default function ServiceAreaFields({
  form,
}: ServiceAreaFieldsProps): ReactNode {
  const { t } = useLocale();
  const { MapView } = useDependencies().views;
  const { describeError } = useErrorText();
  const { control, formState, setValue } = form;
  const [text, center] = useWatch({ control, name: ['serviceArea', 'center'] });
  const { serviceArea, error } = useMemo(
    () => previewServiceArea(text),
    [text],
  );

  function moveCenter({ lat, lng }: Coordinates): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('center.lat', Number(lat.toFixed(5)), options);
    setValue('center.lng', Number(lng.toFixed(5)), options);
  }

  return (
    <>
      <TextField
        control={control}
        name="serviceArea"
        label={t('settings.boundary')}
        hint={t('settings.boundaryHint')}
        isLeftToRight
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      {error !== undefined && !formState.errors.serviceArea && (
        <InlineNotice tone="danger" text={describeError(error)} />
      )}
      {serviceArea && (
        <>
          <MapFrame height={260}>
            <MapView
              accessibilityLabel={t('location.map')}
              region={getRegionContaining(serviceArea)}
              serviceArea={serviceArea}
              pin={coordinatesSchema.safeParse(center).data}
              isInteractive
              onPinChange={moveCenter}
            />
          </MapFrame>
          <AppText variant="secondary">{t('settings.centerHint')}</AppText>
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
    </>
  );
}
