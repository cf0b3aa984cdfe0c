import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppButton from '../../../components/AppButton';
import InlineNotice from '../../../components/feedback/InlineNotice';
import RemoteScreen from '../../../components/layout/RemoteScreen';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useAccountDescription } from '../../../hooks/useAccountDescription';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createUserSource } from '../../../services/userService';
import { spacing } from '../../../theme/metrics';
import AccountRow from './AccountRow';

export default function AccountScreen({
  navigation,
  route,
}: AppScreenProps<'Account'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { formatRole } = useAccountDescription();
  const title = t('audit.targetType.user');
  return (
    <RemoteScreen
      title={title}
      source={createUserSource(firebase, route.params.userId)}
    >
      {account => (
        <ScreenLayout title={title}>
          <ScrollContent>
            {!account || account.deleted ? (
              <InlineNotice text={t('staff.accountDeleted')} />
            ) : (
              <>
                <InlineNotice
                  text={t('staff.currentRole', { role: formatRole(account) })}
                />
                <View style={styles.row}>
                  <AccountRow item={account} />
                </View>
              </>
            )}
            <AppButton
              variant="secondary"
              icon="receipt-outline"
              label={t('audit.personEntries')}
              onPress={() =>
                navigation.push('AuditLog', { personId: route.params.userId })
              }
            />
          </ScrollContent>
        </ScreenLayout>
      )}
    </RemoteScreen>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -spacing.lg } });
