import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { UpdatePolicy } from '../../../domain/settings/updatePolicy';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useOwnDrafts } from '../../hooks/useOwnDrafts';
import { useStartSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { APP_VERSION } from '../../utils/appVersion';
import SignInLayout from '../auth/SignInLayout';
import ContactDetails from '../supportTickets/ContactDetails';

interface UpdateRequiredScreenProps {
  policy: UpdatePolicy;
  canSignIn: boolean;
  onSkip?(): void;
}

export default function UpdateRequiredScreen({
  policy: { minimumAppVersion, androidStoreUrl, iosStoreUrl },
  canSignIn,
  onSkip,
}: UpdateRequiredScreenProps): ReactNode {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  const startSignIn = useStartSignIn();
  const draftCount = useOwnDrafts().length;
  const storeUrl = Platform.OS === 'ios' ? iosStoreUrl : androidStoreUrl;

  const buttons = (
    <>
      {storeUrl !== null && (
        <AppButton
          label={t('appUpdate.openStore')}
          onPress={() => openUrl(storeUrl)}
        />
      )}
      {canSignIn && (
        <AppButton
          variant="link"
          label={t('appUpdate.adminSignIn')}
          onPress={startSignIn}
        />
      )}
      {onSkip && (
        <AppButton
          variant="secondary"
          label={t('appUpdate.continueAsAdmin')}
          onPress={onSkip}
        />
      )}
    </>
  );
  return (
    <SignInLayout
      icon="cloud-download-outline"
      title={t('appUpdate.title')}
      explanation={t('appUpdate.explanation')}
      errorText={null}
      submitButton={buttons}
    >
      {draftCount > 0 && (
        <InlineNotice
          icon="save-outline"
          text={t('appUpdate.savedDrafts', { count: draftCount })}
        />
      )}
      <ContactDetails />
      <AppText variant="secondary" isCentered>
        {t('appUpdate.versions', { version: APP_VERSION, minimumAppVersion })}
      </AppText>
    </SignInLayout>
  );
}
