import type { ReactNode } from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useLocale } from '../../i18n/useLocale';
import { useSupporterDraft } from './useSupporterDraft';

interface FileOwnComplaintOfferProps {
  complaintId: string;
  categoryId: string | null;
  /** `unpublished` fills the screen, and does not reveal why the complaint is no longer public. */
  cause: 'rejected' | 'unpublished';
}

export default function FileOwnComplaintOffer({
  complaintId,
  categoryId,
  cause,
}: FileOwnComplaintOfferProps): ReactNode {
  const { t } = useLocale();
  const { isRetained, openDraft } = useSupporterDraft(complaintId);
  const causeText = t(`following.supported.${cause}Message`);
  const message = isRetained
    ? `${causeText} ${t('following.supported.draftKept')}`
    : causeText;
  const action = {
    label: t('following.supported.fileOwn'),
    onPress: () => openDraft(categoryId),
  };
  return cause === 'rejected' ? (
    <InlineNotice text={message} actions={[action]} />
  ) : (
    <EmptyState
      icon="eye-off-outline"
      title={t('following.supported.unpublishedTitle')}
      message={message}
      action={action}
    />
  );
}
