import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import Column from '../../../components/Column';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import UnsentItemsBanner from '../../../components/feedback/UnsentItemsBanner';
import ListRow from '../../../components/ListRow';
import { useLocale } from '../../../i18n/useLocale';
import type { ResolutionDraft } from '../../../stores/resolutions/resolutionDraft';
import { useUnsentResolutions } from './useUnsentResolutions';

export default function UnsentResolutionsBanner(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const drafts = useUnsentResolutions();
  const [isListOpen, setIsListOpen] = useState(false);

  function openComplaint({ complaintId }: ResolutionDraft): void {
    setIsListOpen(false);
    navigation.navigate('StaffComplaint', { complaintId });
  }

  if (drafts.length === 0) {
    return null;
  }
  return (
    <>
      <UnsentItemsBanner
        label={t('fieldWork.unsentResolutionCount', { count: drafts.length })}
        onPress={() =>
          drafts.length === 1 ? openComplaint(drafts[0]) : setIsListOpen(true)
        }
      />
      {isListOpen && (
        <BottomSheet
          title={t('fieldWork.unsentResolutions')}
          onClose={() => setIsListOpen(false)}
        >
          <Column>
            {drafts.map(draft => (
              <ListRow
                key={draft.id}
                icon="cloud-upload-outline"
                title={isolateLeftToRight(draft.refNo)}
                onPress={() => openComplaint(draft)}
              />
            ))}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
