import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import TintedStrip from '../../components/TintedStrip';
import UserText from '../../components/UserText';
import { useOwnDrafts } from '../../hooks/useOwnDrafts';
import { useLocale } from '../../i18n/useLocale';
import { getDraftStatus } from '../../stores/drafts/draftStatus';
import { useStores } from '../../stores/StoresContext';

/** The submitted drafts that cannot be sent until their owner acts. */
export default function DraftStrips(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { draftStore, uploadManager } = useStores();
  const ownDrafts = useOwnDrafts();
  const sendingDraftIds = useStore(draftStore, state => state.sendingDraftIds);
  const drafts = useStore(
    uploadManager.stateStore,
    useShallow(uploadStates =>
      ownDrafts.filter(
        draft =>
          getDraftStatus(draft, sendingDraftIds, uploadStates) ===
          'needsAttention',
      ),
    ),
  );
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      {drafts.map(draft => (
        <TintedStrip
          key={draft.id}
          icon="alert-circle"
          tone="danger"
          onPress={() =>
            navigation.navigate('ComplaintWizard', { draftId: draft.id })
          }
        >
          <AppText variant="caption" color="danger">
            {t('home.draftNotSent')}
          </AppText>
          <UserText variant="label" color="textPrimary" numberOfLines={1}>
            {draft.title.trim() || t('drafts.untitled')}
          </UserText>
        </TintedStrip>
      ))}
    </Column>
  );
}
