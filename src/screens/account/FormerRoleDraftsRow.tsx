import { useState, type ReactNode } from 'react';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/dialogs/BottomSheet';
import ListRow from '../../components/ListRow';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useStores } from '../../stores/StoresContext';
import { countUnsentWork, selectFormerRoleWork } from '../../stores/unsentWork';
import FormerRoleDraftCard from './FormerRoleDraftCard';
import { useUnsentWork } from './useUnsentWork';

/** Lists the drafts and resolutions that the user's current role cannot send. */
export default function FormerRoleDraftsRow(): ReactNode {
  const { t } = useLocale();
  const { draftFileManager, resolutionDraftStore } = useStores();
  const work = selectFormerRoleWork(useUnsentWork(), useSignedInUser());
  const [isOpen, setIsOpen] = useState(false);
  if (countUnsentWork(work) === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="cloud-offline-outline"
        title={t('drafts.formerRole')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('drafts.formerRole')}
          onClose={() => setIsOpen(false)}
        >
          <AppText>{t('drafts.formerRoleMessage')}</AppText>
          {work.drafts.map(draft => {
            // A former staff member can no longer read a caller's complaint.
            const isReadable = draft.channel === 'app';
            return (
              <FormerRoleDraftCard
                key={draft.id}
                title={
                  isReadable
                    ? draft.title.trim() || t('drafts.untitled')
                    : t('drafts.staffDraft')
                }
                text={isReadable ? draft.description : ''}
                hasUnansweredRequest={draft.hasUnansweredRequest}
                onDelete={() => draftFileManager.discardDraft(draft.id)}
              />
            );
          })}
          {work.resolutions.map(({ id, refNo, note, hasUnansweredRequest }) => (
            <FormerRoleDraftCard
              key={id}
              title={t('drafts.resolutionOf', {
                refNo: isolateLeftToRight(refNo),
              })}
              text={note}
              hasUnansweredRequest={hasUnansweredRequest}
              onDelete={() => resolutionDraftStore.getState().deleteDraft(id)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
