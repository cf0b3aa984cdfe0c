import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CallableInput } from '../../../../domain/callableContract';
import { countExpiredRecordsContract } from '../../../../domain/personalData/contracts';
import {
  RECORD_TYPES,
  RETENTION_MONTH_OPTIONS,
  retentionMonthsSchema,
  type RecordType,
  type RetentionMonths,
} from '../../../../domain/personalData/retention';
import type { PublicSettings } from '../../../../domain/settings/settings';
import AdaptiveRow from '../../../components/AdaptiveRow';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import InlineNotice from '../../../components/feedback/InlineNotice';
import ChoiceField from '../../../components/form/ChoiceField';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import IconTile from '../../../components/IconTile';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import SectionHeading from '../../../components/SectionHeading';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useEditForm } from '../../../hooks/useEditForm';
import { formatRetentionPeriod } from '../../../i18n/formatRetentionPeriod';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { countExpiredRecords } from '../../../services/personalDataService';
import { updateSettings } from '../../../services/settingsService';

const EFFECTS = [
  { name: 'anonymised', icon: 'person-remove-outline', tone: 'primary' },
  { name: 'deleted', icon: 'trash-outline', tone: 'danger' },
  { name: 'kept', icon: 'stats-chart-outline', tone: 'success' },
] as const;

interface RetentionFormProps {
  settings: PublicSettings;
}

interface RetentionPreview {
  retentionMonths: RetentionMonths;
  expiredCounts: Record<RecordType, number>;
}

export default function RetentionForm({
  settings,
}: RetentionFormProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const closeForm = useCloseForm();
  const [preview, setPreview] = useState<RetentionPreview | null>(null);
  const { form, precondition, conflict } = useEditForm(
    countExpiredRecordsContract.inputSchema,
    settings,
    document => ({
      retentionMonths: retentionMonthsSchema.safeParse(
        document?.retentionMonths,
      ).data,
    }),
  );

  const expiredTypes = RECORD_TYPES.filter(
    recordType => preview?.expiredCounts[recordType],
  );
  const hasExpiredRecords = expiredTypes.length > 0;

  async function previewPeriod(
    values: CallableInput<typeof countExpiredRecordsContract>,
  ): Promise<void> {
    const expiredCounts = await countExpiredRecords(firebase, values);
    setPreview({ ...values, expiredCounts });
  }

  async function savePeriod(retentionMonths: RetentionMonths): Promise<void> {
    await updateSettings(firebase, { retentionMonths, ...precondition });
    closeForm(t('common.saved'));
  }

  return (
    <FormScreenLayout
      title={t('personalData.retentionTitle')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      onSubmit={previewPeriod}
    >
      {settings.retentionMonths === null && (
        <InlineNotice text={t('personalData.notChosen')} />
      )}
      <ChoiceField
        control={form.control}
        name="retentionMonths"
        label={t('personalData.period')}
        options={RETENTION_MONTH_OPTIONS.map(value => ({
          value,
          label: formatRetentionPeriod(value, t),
        }))}
      />
      <SectionHeading title={t('personalData.effectsHeading')} />
      {EFFECTS.map(({ name, icon, tone }) => (
        <AdaptiveRow key={name} gap="md" style={styles.effect}>
          <IconTile icon={icon} tone={tone} />
          <Column isFlexible>
            <AppText>{t(`personalData.${name}`)}</AppText>
          </Column>
        </AdaptiveRow>
      ))}
      {preview && (
        <ServerActionDialog
          isDestructive={hasExpiredRecords}
          title={t('personalData.confirmTitle')}
          subject={formatRetentionPeriod(preview.retentionMonths, t)}
          message={t(
            hasExpiredRecords
              ? 'personalData.confirmMessage'
              : 'personalData.noExpiredMessage',
          )}
          confirmLabel={t(
            hasExpiredRecords ? 'personalData.confirm' : 'common.confirm',
          )}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => savePeriod(preview.retentionMonths)}
          onClose={() => setPreview(null)}
        >
          {hasExpiredRecords && (
            <Panel color="background">
              {expiredTypes.map(recordType => (
                <Row
                  key={recordType}
                  accessible
                  testID={`expired-${recordType}`}
                >
                  <Column isFlexible>
                    <AppText variant="secondary">
                      {t(`personalData.expiredCount.${recordType}`)}
                    </AppText>
                  </Column>
                  <AppText variant="title">
                    {preview.expiredCounts[recordType]}
                  </AppText>
                </Row>
              ))}
            </Panel>
          )}
        </ServerActionDialog>
      )}
    </FormScreenLayout>
  );
}

const styles = StyleSheet.create({ effect: { alignItems: 'flex-start' } });
