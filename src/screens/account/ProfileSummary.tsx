import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhoneNumber } from '../../../domain/auth/phoneNumber';
import AppButton from '../../components/AppButton';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import UserText from '../../components/UserText';
import { useOptionalUser, useStartSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { iconSizes, radii, spacing } from '../../theme/metrics';

export default function ProfileSummary(): ReactNode {
  const { t } = useLocale();
  const user = useOptionalUser();
  const startSignIn = useStartSignIn();
  return (
    <View style={styles.band}>
      <View style={styles.avatar}>
        <AppIcon
          name="person"
          size={iconSizes.emptyState}
          color="primaryText"
        />
      </View>
      {user ? (
        <View>
          <UserText variant="headline" isCentered>
            {user.displayName}
          </UserText>
          <AppText isCentered>{formatPhoneNumber(user.phone)}</AppText>
        </View>
      ) : (
        <>
          <AppText isCentered>{t('account.guestMessage')}</AppText>
          <AppButton
            icon="log-in-outline"
            label={t('auth.signIn')}
            onPress={startSignIn}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.primarySurface,
  },
  avatar: {
    alignSelf: 'center',
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primaryBorder,
  },
});
