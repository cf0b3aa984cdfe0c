import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatPhoneNumber } from '../../../../domain/auth/phoneNumber';
import type { User } from '../../../../domain/users/user';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import Row from '../../../components/Row';
import UserText from '../../../components/UserText';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useDistricts } from '../../../hooks/useDistricts';
import { formatSuspensionReason } from '../../../i18n/formatSuspensionReason';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { setUserSuspended } from '../../../services/moderationService';
import AccountMenu from './AccountMenu';

export default function AccountCard({
  item: account,
}: ListItemProps<User>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const unsuspendAction = useServerAction(() =>
    setUserSuspended(firebase, { userId: account.id, suspended: false }),
  );
  const isStaff = account.role !== 'citizen';
  const phoneText = formatPhoneNumber(account.phone);
  const districtNames = useDistricts().formatDistrictNames(account.districtIds);

  const actions = (isStaff || account.suspended) && (
    <ButtonRow>
      {account.suspended && (
        <AppButton
          isCompact
          variant="successTint"
          label={t('staff.liftSuspension')}
          isPending={unsuspendAction.isPending}
          onPress={unsuspendAction.execute}
        />
      )}
      {isStaff && (
        <AppButton
          isCompact
          variant="secondary"
          label={t('staff.changeRole')}
          onPress={() =>
            navigation.navigate('StaffForm', { userId: account.id })
          }
        />
      )}
    </ButtonRow>
  );
  return (
    <Card actions={actions}>
      <Row>
        <Column isFlexible>
          <UserText variant="title">
            {account.displayName || t('staff.notSignedIn')}
          </UserText>
        </Column>
        <AccountMenu account={account} />
      </Row>
      <Row gap="md" isWrapping>
        <MetadataItem icon="call-outline" text={phoneText} />
        {account.departmentId !== null && (
          <DepartmentMetadataItem departmentId={account.departmentId} />
        )}
        {account.isSupervisor && (
          <MetadataItem
            icon="ribbon-outline"
            text={t('assignment.supervisor')}
          />
        )}
        {districtNames !== '' && (
          <MetadataItem icon="location-outline" text={districtNames} />
        )}
      </Row>
      {account.suspended && (
        <AppText variant="secondary">
          {t('moderation.accountSuspendedNotice', {
            reason: formatSuspensionReason(account, t),
          })}
        </AppText>
      )}
    </Card>
  );
}
