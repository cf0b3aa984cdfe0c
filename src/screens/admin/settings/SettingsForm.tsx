import type { ReactNode } from 'react';
import type * as z from 'zod';
import { DEFAULT_DISTRICT_TERM } from '../../../../domain/districts/district';
import type { settingsInputSchema } from '../../../../domain/settings/contracts';
import type { PrivateSettings } from '../../../../domain/settings/settings';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import NumberField from '../../../components/form/NumberField';
import TextField from '../../../components/form/TextField';
import WeekdaysField from '../../../components/form/WeekdaysField';
import SectionHeading from '../../../components/SectionHeading';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useEditForm } from '../../../hooks/useEditForm';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { updateSettings } from '../../../services/settingsService';
import { APP_VERSION } from '../../../utils/appVersion';
import BilingualNameFields from '../catalogue/BilingualNameFields';
import ServiceAreaFields from './ServiceAreaFields';
import { createSettingsFormSchema } from './settingsFormSchema';
import TimeZoneField from './TimeZoneField';
import { useServiceAreaFile } from './useServiceAreaFile';

const BLANK_SETTINGS = {
  nameAr: '',
  nameEn: '',
  serviceArea: '',
  districtTermAr: DEFAULT_DISTRICT_TERM.nameAr,
  districtTermEn: DEFAULT_DISTRICT_TERM.nameEn,
  timeZone: '',
  workingDays: [],
  defaultPhoneRegion: '',
  contactPhone: '',
  contactEmail: '',
  emergencyPhone: '',
  minimumAppVersion: '',
  androidStoreUrl: '',
  iosStoreUrl: '',
};

const CODE_INPUT_PROPS = {
  isLeftToRight: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;

interface SettingsFormProps {
  privateSettings: PrivateSettings | null;
}

export default function SettingsForm({
  privateSettings,
}: SettingsFormProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const closeForm = useCloseForm();
  const { settings } = useGovernorate();
  const schema = createSettingsFormSchema(settings?.minimumAppVersion ?? null);
  const { form, precondition, conflict } = useEditForm(
    schema,
    settings && { ...settings, ...privateSettings },
    document => document ?? { ...BLANK_SETTINGS, ...privateSettings },
  );
  const { control } = form;
  const boundaryFile = useServiceAreaFile(form);

  async function saveSettings(
    values: z.output<typeof settingsInputSchema>,
  ): Promise<void> {
    await updateSettings(firebase, {
      ...values,
      ...precondition,
    });
    closeForm(t('common.saved'));
  }

  return (
    <FormScreenLayout
      title={t('settings.title')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      isSubmitDisabled={boundaryFile.isPending}
      onSubmit={saveSettings}
    >
      <SectionHeading title={t('settings.governorate')} />
      <BilingualNameFields control={control} />
      <TimeZoneField control={control} />
      <WeekdaysField
        control={control}
        name="workingDays"
        label={t('settings.workingDays')}
        hint={t('settings.workingDaysHint')}
      />
      <SectionHeading title={t('settings.serviceArea')} />
      <ServiceAreaFields form={form} file={boundaryFile} />
      <SectionHeading title={t('districts.title')} />
      <TextField
        control={control}
        name="districtTermAr"
        label={t('districts.termAr')}
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="districtTermEn"
        label={t('districts.termEn')}
        hint={t('districts.termHint')}
        isLeftToRight
        returnKeyType="done"
      />
      <SectionHeading title={t('settings.contact')} />
      <TextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="contactPhone"
        label={t('settings.contactPhone')}
        keyboardType="phone-pad"
      />
      <TextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="contactEmail"
        label={t('settings.contactEmail')}
        keyboardType="email-address"
      />
      <TextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="emergencyPhone"
        label={t('settings.emergencyPhone')}
        keyboardType="phone-pad"
      />
      <SectionHeading title={t('settings.signIn')} />
      <TextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="defaultPhoneRegion"
        label={t('settings.phoneRegion')}
        hint={t('settings.phoneRegionHint')}
        autoCapitalize="characters"
      />
      <NumberField
        control={control}
        name="domesticSmsDailyBudget"
        label={t('settings.domesticBudget')}
      />
      <NumberField
        control={control}
        name="foreignSmsDailyBudget"
        label={t('settings.foreignBudget')}
      />
      <NumberField
        control={control}
        name="reservedSmsDailyBudget"
        label={t('settings.reservedBudget')}
        hint={t('settings.reservedBudgetHint')}
      />
      <NumberField
        control={control}
        name="hourlyCodesPerAddress"
        label={t('settings.addressLimit')}
        hint={t('settings.addressLimitHint')}
      />
      <SectionHeading title={t('settings.otherMessages')} />
      <NumberField
        control={control}
        name="queuedSmsDailyBudget"
        label={t('settings.queuedBudget')}
        hint={t('settings.queuedBudgetHint')}
      />
      <SectionHeading title={t('appUpdate.settingsHeading')} />
      <TextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="minimumAppVersion"
        label={t('appUpdate.minimumVersion')}
        hint={t('appUpdate.minimumVersionHint', { version: APP_VERSION })}
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="androidStoreUrl"
        label={t('appUpdate.androidStoreUrl')}
        keyboardType="url"
      />
      <TextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="iosStoreUrl"
        label={t('appUpdate.iosStoreUrl')}
        keyboardType="url"
      />
    </FormScreenLayout>
  );
}
