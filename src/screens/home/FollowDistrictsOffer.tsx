import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useDistricts } from '../../hooks/useDistricts';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { setFollowedDistricts } from '../../services/serviceNoticeService';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import FollowDistrictsSheet from '../announcements/FollowDistrictsSheet';
import { useFollowTitle } from '../announcements/useFollowTitle';

/** Shown until the user chooses districts or declines. Either answer needs a connection. */
export default function FollowDistrictsOffer(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { districts } = useDistricts();
  const { followedDistrictIds } = useSignedInUser();
  const isOnline = useIsOnline();
  const title = useFollowTitle();
  const showMessage = useFlashMessage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const declineAction = useServerAction(async () => {
    await setFollowedDistricts(firebase, { districtIds: [] });
    showMessage('info', t('announcements.followLater'));
  });
  const isOffered =
    isOnline && districts.length > 0 && followedDistrictIds === null;
  return (
    <>
      {isOffered && (
        <Row style={styles.offer}>
          <AppPressable
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          >
            <AppIcon name="notifications-outline" color="primaryText" />
            <Column isFlexible>
              <AppText variant="label" color="primaryText">
                {title}
              </AppText>
              <AppText variant="secondary">
                {t('announcements.followHint')}
              </AppText>
            </Column>
          </AppPressable>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('announcements.declineFollow')}
            isDisabled={declineAction.isPending}
            onPress={declineAction.execute}
          />
        </Row>
      )}
      {isSheetOpen && (
        <FollowDistrictsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
  },
});
