import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ListRow from '../../components/ListRow';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/metrics';
import { APP_VERSION } from '../../utils/appVersion';
import AlertToggles from './AlertToggles';
import DeleteAccountRow from './DeleteAccountRow';
import DisplayNameRow from './DisplayNameRow';
import ExportDataRow from './ExportDataRow';
import FollowedDistrictsRow from './FollowedDistrictsRow';
import FormerRoleDraftsRow from './FormerRoleDraftsRow';
import LanguageRow from './LanguageRow';
import ProfileSummary from './ProfileSummary';
import RowGroup from './RowGroup';
import SignOutOtherDevicesRow from './SignOutOtherDevicesRow';
import SignOutRow from './SignOutRow';

export default function MoreScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const user = useOptionalUser();
  return (
    <ScreenLayout title={t('tabs.more')}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <ProfileSummary />
        <RowGroup title={t('account.profile')}>
          {user && <DisplayNameRow />}
          <LanguageRow />
          {user && <FormerRoleDraftsRow />}
          {user && user.role !== 'citizen' && (
            <ListRow
              icon="document-text-outline"
              title={t('personalItems.title')}
              onPress={() => navigation.navigate('PersonalItems')}
            />
          )}
        </RowGroup>
        {user?.role === 'citizen' && (
          <RowGroup title={t('lostFound.title')}>
            <ListRow
              icon="search-outline"
              tone="accent"
              title={t('lostFound.myPosts')}
              onPress={() => navigation.navigate('OwnPostList')}
            />
            <ListRow
              icon="chatbubbles-outline"
              tone="accent"
              title={t('threads.title')}
              onPress={() => navigation.navigate('ThreadList', {})}
            />
            <ListRow
              icon="ban-outline"
              tone="accent"
              title={t('threads.blockedUsers')}
              onPress={() => navigation.navigate('BlockedUserList')}
            />
          </RowGroup>
        )}
        {user?.role === 'officer' && (
          <RowGroup title={t('admin.tools')}>
            {user.isSupervisor && (
              <ListRow
                icon="people-outline"
                title={t('assignment.team')}
                onPress={() => navigation.navigate('TeamWorkload')}
              />
            )}
            <ListRow
              icon="bookmark-outline"
              title={t('officer.templates')}
              onPress={() => navigation.navigate('ReplyTemplateList')}
            />
            <ListRow
              icon="download-outline"
              title={t('officer.export')}
              onPress={() => navigation.navigate('ComplaintExport')}
            />
          </RowGroup>
        )}
        {user && (
          <RowGroup title={t('account.alerts')}>
            <FollowedDistrictsRow />
            <AlertToggles />
          </RowGroup>
        )}
        <RowGroup title={t('account.help')}>
          {user?.role !== 'admin' && (
            <ListRow
              icon="headset-outline"
              tone="success"
              title={t('supportTickets.title')}
              onPress={() => navigation.navigate('TechnicalSupport')}
            />
          )}
          <ListRow
            icon="stats-chart-outline"
            tone="info"
            title={t('statistics.title')}
            onPress={() => navigation.navigate('Statistics')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            tone="neutral"
            title={t('account.privacy')}
            onPress={() =>
              navigation.navigate('LegalDocument', { name: 'privacy' })
            }
          />
          <ListRow
            icon="document-text-outline"
            tone="neutral"
            title={t('account.terms')}
            onPress={() =>
              navigation.navigate('LegalDocument', { name: 'terms' })
            }
          />
        </RowGroup>
        {user && (
          <RowGroup title={t('account.account')}>
            <ExportDataRow />
            <SignOutOtherDevicesRow />
            <SignOutRow />
            <DeleteAccountRow />
          </RowGroup>
        )}
        <AppText variant="secondary" isCentered style={styles.version}>
          {t('account.version', { version: APP_VERSION })}
        </AppText>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ version: { padding: spacing.xl } });
