import { useState, type ReactNode } from 'react';
import { parseMobileNumber } from '../../../../domain/auth/phoneNumber';
import type { CallableRequest } from '../../../../domain/callableContract';
import { RefusalError } from '../../../../domain/refusal';
import { getRevision } from '../../../../domain/revision';
import { setStaffRoleContract } from '../../../../domain/users/contracts';
import type { User } from '../../../../domain/users/user';
import AppText from '../../../components/AppText';
import ModalButton from '../../../components/dialogs/ModalButton';
import DistrictsField from '../../../components/districts/DistrictsField';
import InlineNotice from '../../../components/feedback/InlineNotice';
import ChoiceField from '../../../components/form/ChoiceField';
import DepartmentField from '../../../components/form/DepartmentField';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import Panel from '../../../components/Panel';
import UserText from '../../../components/UserText';
import { useAccountDescription } from '../../../hooks/useAccountDescription';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useEditForm } from '../../../hooks/useEditForm';
import {
  useCatalogueNames,
  useGovernorate,
} from '../../../hooks/useGovernorate';
import { useOpenComplaintsWarning } from '../../../hooks/useOpenComplaintsWarning';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  findAccountByPhone,
  setStaffRole,
} from '../../../services/administrationService';
import RevokeSessionsDialog from './RevokeSessionsDialog';
import RoleChangeDialog, { type RoleChange } from './RoleChangeDialog';
import { useIsLastAdmin } from './useIsLastAdmin';

type Assignment = CallableRequest<typeof setStaffRoleContract>;

const STAFF_ROLES = ['officer', 'admin'] as const;

interface StaffFormProps {
  member: User | null;
  /** Preselected for a new member. */
  departmentId?: string;
}

export default function StaffForm({
  member,
  departmentId,
}: StaffFormProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const closeForm = useCloseForm();
  const { getDepartmentName } = useCatalogueNames();
  const { settings } = useGovernorate();
  const { formatRole } = useAccountDescription();
  const [unconfirmedChange, setUnconfirmedChange] = useState<RoleChange | null>(
    null,
  );
  const adminId = useSignedInUser().id;
  const { form, baseDocument, precondition, conflict } = useEditForm(
    setStaffRoleContract.inputSchema,
    member,
    (document): Assignment =>
      document ?? {
        phone: '',
        role: 'officer',
        departmentId: departmentId ?? null,
        isSupervisor: false,
        districtIds: [],
      },
  );
  const isNewMember = baseDocument === null;
  const isOfficer = form.watch('role') === 'officer';
  const nextDepartmentId = isOfficer ? form.watch('departmentId') : null;
  const formerDepartmentId =
    member && member.departmentId !== nextDepartmentId
      ? member.departmentId
      : null;
  const warning = useOpenComplaintsWarning(formerDepartmentId, member?.id);
  const isDemotingLastAdmin = useIsLastAdmin(member?.id) && isOfficer;

  async function saveAssignment(assignment: Assignment): Promise<void> {
    await setStaffRole(firebase, { ...precondition, ...assignment });
    closeForm(t('common.saved'));
  }

  async function submitAssignment(assignment: Assignment): Promise<void> {
    if (baseDocument?.role === assignment.role) {
      await saveAssignment(assignment);
      return;
    }
    const phone = parseMobileNumber(
      assignment.phone,
      settings?.defaultPhoneRegion ?? null,
    )?.e164;
    if (!phone) {
      throw new RefusalError('invalid-phone', 'phone is not a mobile number', {
        field: 'phone',
      });
    }
    const account = baseDocument ?? (await findAccountByPhone(firebase, phone));
    setUnconfirmedChange({
      phone,
      account,
      role: assignment.role,
      departmentId: nextDepartmentId ?? null,
      // The server refuses if the role that the dialog names has changed.
      saveChange: () =>
        saveAssignment({
          ...assignment,
          expectedRevision: account && getRevision(account),
        }),
    });
  }

  return (
    <FormScreenLayout
      title={t(isNewMember ? 'staff.add' : 'staff.changeRole')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      isSubmitDisabled={warning.isLoading || isDemotingLastAdmin}
      onSubmit={submitAssignment}
    >
      {member && (
        <Panel color="background">
          <UserText variant="title">
            {member.displayName || t('staff.notSignedIn')}
          </UserText>
          <AppText variant="secondary">
            {t('staff.currentRole', { role: formatRole(member) })}
          </AppText>
        </Panel>
      )}
      <TextField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        hint={isNewMember ? t('staff.phoneHint') : undefined}
        icon="call-outline"
        isLeftToRight
        readOnly={!isNewMember}
        keyboardType="phone-pad"
        returnKeyType="done"
      />
      <ChoiceField
        control={form.control}
        name="role"
        label={t('staff.roleLabel')}
        options={STAFF_ROLES.map(value => ({
          value,
          label: t(`staff.role.${value}`),
        }))}
      />
      {isDemotingLastAdmin && (
        <InlineNotice tone="danger" text={t('refusals.last-admin')} />
      )}
      {isOfficer && (
        <DepartmentField control={form.control} name="departmentId" />
      )}
      {formerDepartmentId ? (
        <>
          <InlineNotice
            tone="primary"
            text={t('assignment.releaseNotice', {
              department: getDepartmentName(formerDepartmentId),
            })}
          />
          {warning.notice}
        </>
      ) : null}
      {isOfficer && (
        <>
          <DistrictsField
            control={form.control}
            name="districtIds"
            label={t('assignment.coverage')}
            hint={t('assignment.coverageHint')}
          />
          <SwitchField
            control={form.control}
            name="isSupervisor"
            label={t('assignment.supervisor')}
            hint={t('assignment.supervisorHint')}
          />
        </>
      )}
      {/* The notification of a sign-in on a new device opens this form. */}
      {member && member.id !== adminId && (
        <ModalButton icon="log-out-outline" label={t('staff.signOutDevices')}>
          {closeModal => (
            <RevokeSessionsDialog account={member} onClose={closeModal} />
          )}
        </ModalButton>
      )}
      {unconfirmedChange && (
        <RoleChangeDialog
          change={unconfirmedChange}
          onClose={() => setUnconfirmedChange(null)}
        />
      )}
    </FormScreenLayout>
  );
}
