import { createContext, useContext, useState, type ReactNode } from 'react';
import { MODERATION_REASON_LENGTH } from '../../../domain/moderation/contracts';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import ReasonSheet from '../form/ReasonSheet';
import Panel from '../Panel';
import UserText from '../UserText';
import {
  useSetContentHidden,
  type ModeratedContent,
} from './useSetContentHidden';

interface TitledContent extends ModeratedContent {
  title: string;
}

type OpenHideSheet = (content: TitledContent) => void;

const HideSheetContext = createContext<OpenHideSheet | null>(null);

export function useOpenHideSheet(): OpenHideSheet {
  const openHideSheet = useContext(HideSheetContext);
  if (!openHideSheet) {
    throw new Error('useOpenHideSheet was called outside HideSheetProvider');
  }
  return openHideSheet;
}

interface HideSheetProviderProps {
  children: ReactNode;
}

/** Holds the sheet outside the list row that opened it, which another admin's action can remove. */
export default function HideSheetProvider({
  children,
}: HideSheetProviderProps): ReactNode {
  const { t } = useLocale();
  const setContentHidden = useSetContentHidden();
  const isAdmin = useOptionalUser()?.role === 'admin';
  const [content, setContent] = useState<TitledContent | null>(null);
  if (content && !isAdmin) {
    setContent(null);
  }
  return (
    <HideSheetContext value={setContent}>
      {children}
      {content && (
        <ReasonSheet
          title={t('moderation.hideTitle')}
          hint={t('moderation.hideHint')}
          length={MODERATION_REASON_LENGTH}
          onSubmit={moderationReason =>
            setContentHidden(content, { hidden: true, moderationReason })
          }
          onClose={() => setContent(null)}
        >
          <Panel color="surfaceMuted">
            <UserText variant="label" numberOfLines={2}>
              {content.title}
            </UserText>
          </Panel>
        </ReasonSheet>
      )}
    </HideSheetContext>
  );
}
