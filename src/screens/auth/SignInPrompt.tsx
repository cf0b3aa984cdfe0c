import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import ConfirmationDialog from '../../components/dialogs/ConfirmationDialog';
import { useLocale } from '../../i18n/useLocale';
import { useStores } from '../../stores/StoresContext';

export default function SignInPrompt(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { signInPromptStore } = useStores();
  const isPromptVisible = useStore(
    signInPromptStore,
    state => state.isPromptVisible,
  );

  function startSignIn(): void {
    signInPromptStore.setState({ isPromptVisible: false });
    navigation.navigate('PhoneSignIn');
  }

  return (
    isPromptVisible && (
      <ConfirmationDialog
        title={t('auth.promptTitle')}
        message={t('auth.promptMessage')}
        confirmLabel={t('auth.signIn')}
        cancelLabel={t('common.notNow')}
        onConfirm={startSignIn}
        onClose={() =>
          signInPromptStore.setState({
            isPromptVisible: false,
            pendingAction: null,
          })
        }
      />
    )
  );
}
