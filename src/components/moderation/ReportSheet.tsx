import type { ReactNode } from 'react';
import {
  ABUSE_CATEGORIES,
  type AbuseReport,
} from '../../../domain/moderation/abuseReport';
import {
  reportAbuseContract,
  type ReportTarget,
} from '../../../domain/moderation/contracts';
import { REPORT_QUOTA } from '../../../domain/quotas';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { reportAbuse } from '../../services/moderationService';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';

const reportFormSchema = reportAbuseContract.inputSchema.pick({
  category: true,
});

interface ReportSheetProps {
  target: ReportTarget;
  onClose(): void;
}

export default function ReportSheet({
  target,
  onClose,
}: ReportSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const form = useValidatedForm(reportFormSchema, {});

  async function sendReport({
    category,
  }: Pick<AbuseReport, 'category'>): Promise<void> {
    await reportAbuse(firebase, { target, category });
    showMessage('success', t('moderation.reportSent'));
  }

  return (
    <FormSheet
      title={t('moderation.report')}
      submitLabel={t('moderation.sendReport')}
      form={form}
      quota={REPORT_QUOTA}
      onSubmit={sendReport}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="category"
        label={t('common.reason')}
        hint={t(
          target.type === 'message'
            ? 'moderation.messageReportHint'
            : 'moderation.reportHint',
        )}
        options={ABUSE_CATEGORIES.map(value => ({
          value,
          label: t(`moderation.category.${value}`),
        }))}
      />
    </FormSheet>
  );
}
