import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhoneNumber } from '../../../../domain/auth/phoneNumber';
import type { User } from '../../../../domain/users/user';
import AdaptiveRow from '../../../components/AdaptiveRow';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import ModalButton from '../../../components/dialogs/ModalButton';
import IconButton from '../../../components/IconButton';
import CompactRow from '../../../components/list/CompactRow';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import LiftSuspensionDialog from '../../../components/moderation/LiftSuspensionDialog';
import { useDistricts } from '../../../hooks/useDistricts';
import { formatSuspensionReason } from '../../../i18n/formatSuspensionReason';
import { useLocale } from '../../../i18n/useLocale';
import { spacing } from '../../../theme/metrics';
import AccountMenu from './AccountMenu';

export default function AccountRow({
  item: account,
}: ListItemProps<User>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isStaff = account.role !== 'citizen';
  const phoneText = formatPhoneNumber(account.phone);
  const districtNames = useDistricts().formatDistrictNames(account.districtIds);

  const actions = (
    <AdaptiveRow gap="xs">
      {isStaff && (
        <IconButton
          icon="create-outline"
          label={t('staff.changeRole')}
          onPress={() =>
            navigation.navigate('StaffForm', { userId: account.id })
          }
        />
      )}
      <AccountMenu account={account} />
    </AdaptiveRow>
  );
  return (
    <CompactRow
      title={account.displayName || t('staff.notSignedIn')}
      actions={actions}
    >
      <View style={styles.metadata}>
        {account.departmentId !== null && (
          <DepartmentMetadataItem departmentId={account.departmentId} />
        )}
        {account.isSupervisor && (
          <MetadataItem
            icon="ribbon-outline"
            color="primaryText"
            text={t('assignment.supervisor')}
          />
        )}
        {districtNames !== '' && (
          <MetadataItem icon="location-outline" text={districtNames} />
        )}
      </View>
      <MetadataItem icon="call-outline" text={phoneText} />
      {account.suspended && (
        <Column gap="sm">
          <AppText variant="secondary" color="danger">
            {t('moderation.accountSuspendedNotice', {
              reason: formatSuspensionReason(account, t),
            })}
          </AppText>
          <ModalButton variant="successTint" label={t('staff.liftSuspension')}>
            {closeModal => (
              <LiftSuspensionDialog account={account} onClose={closeModal} />
            )}
          </ModalButton>
        </Column>
      )}
    </CompactRow>
  );
}

const styles = StyleSheet.create({
  metadata: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
