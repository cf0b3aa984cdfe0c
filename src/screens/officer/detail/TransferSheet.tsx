import type { ReactNode } from 'react';
import type * as z from 'zod';
import {
  listActiveCategories,
  listComplaintDepartments,
} from '../../../../domain/catalogue/catalogue';
import { REPLY_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { transferComplaintContract } from '../../../../domain/complaints/contracts';
import InlineNotice from '../../../components/feedback/InlineNotice';
import ChoiceField from '../../../components/form/ChoiceField';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { getNameOptions } from '../../../components/getNameOptions';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useFormRequestId } from '../../../hooks/useFormRequestId';
import {
  useCatalogueNames,
  useGovernorate,
} from '../../../hooks/useGovernorate';
import { useViewerRole } from '../../../hooks/useSession';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { transferComplaint } from '../../../services/complaintService';
import { useStaffingCheck } from '../assignment/useStaffingCheck';
import type { StaffSheetProps } from './staffAction';

const transferFormSchema = transferComplaintContract.inputSchema.pick({
  departmentId: true,
  categoryId: true,
  text: true,
});

export default function TransferSheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t, language } = useLocale();
  const closeScreen = useCloseForm();
  const { firebase } = useDependencies();
  const { departments, categories } = useGovernorate();
  const { getDepartmentName } = useCatalogueNames();
  const role = useViewerRole();
  const showMessage = useFlashMessage();
  const identifyRequest = useFormRequestId();
  const form = useValidatedForm(transferFormSchema, {
    departmentId: '',
    categoryId: '',
    text: '',
  });
  const departmentId = form.watch('departmentId');
  const { isUnstaffed, requireWarningShown } = useStaffingCheck(departmentId);
  const otherDepartments = listComplaintDepartments(
    departments,
    categories,
  ).filter(({ id }) => id !== complaint.departmentId);

  async function sendTransfer(
    values: z.output<typeof transferFormSchema>,
  ): Promise<void> {
    await requireWarningShown();
    await transferComplaint(firebase, {
      ...values,
      ...identifyRequest(values),
      complaintId: complaint.id,
    });
    const successText = t('complaints.transferredTo', {
      department: getDepartmentName(values.departmentId),
    });
    // An officer can no longer read the complaint.
    if (role === 'officer') {
      closeScreen(successText);
    } else {
      showMessage('success', successText);
    }
  }

  return (
    <FormSheet
      title={t('officer.transferTitle')}
      submitLabel={t(
        isUnstaffed ? 'assignment.transferAnyway' : 'common.confirm',
      )}
      form={form}
      onSubmit={sendTransfer}
      unavailableText={unavailableText}
      onClose={onClose}
    >
      {complaint.duplicateCount > 0 && (
        <InlineNotice
          icon="copy-outline"
          text={t('duplicates.transferGroup', {
            count: complaint.duplicateCount,
          })}
        />
      )}
      <ChoiceField
        control={form.control}
        name="departmentId"
        label={t('common.department')}
        options={getNameOptions(otherDepartments, language)}
        onChange={() => form.setValue('categoryId', '')}
      />
      {isUnstaffed && (
        <InlineNotice
          tone="primary"
          icon="warning"
          text={t('assignment.unstaffedWarning', {
            department: getDepartmentName(departmentId),
          })}
        />
      )}
      {departmentId !== '' && (
        <ChoiceField
          control={form.control}
          name="categoryId"
          label={t('common.category')}
          options={getNameOptions(
            listActiveCategories(categories, departmentId),
            language,
          )}
        />
      )}
      <TextField
        control={form.control}
        name="text"
        label={t('common.reason')}
        hint={t('officer.transferHint')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
      />
    </FormSheet>
  );
}
