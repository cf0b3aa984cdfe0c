import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import AppText from '../../components/AppText';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/metrics';
import LanguageRow from './LanguageRow';
import ProfileSummary from './ProfileSummary';
import RowGroup from './RowGroup';
import SignOutRow from './SignOutRow';

export default function MoreScreen(): ReactNode {
  const { t } = useLocale();
  const user = useOptionalUser();
  return (
    <ScreenLayout title={t('tabs.more')}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <ProfileSummary />
        <RowGroup title={t('account.profile')}>
          <LanguageRow />
        </RowGroup>
        {user && (
          <RowGroup title={t('account.account')}>
            <SignOutRow />
          </RowGroup>
        )}
        <AppText variant="secondary" isCentered style={styles.version}>
          {t('account.version', { version })}
        </AppText>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ version: { padding: spacing.xl } });
