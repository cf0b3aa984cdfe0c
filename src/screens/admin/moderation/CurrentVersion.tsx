import type { ReactNode } from 'react';
import { isPubliclyVisible } from '../../../../domain/complaints/publicComplaint';
import {
  countReports,
  type ContentVersion,
  type ModerationCase,
} from '../../../../domain/moderation/moderationCase';
import {
  extractContent,
  isSameContent,
} from '../../../../domain/moderation/reportedContent';
import AppText from '../../../components/AppText';
import AttachmentThumbnail from '../../../components/attachments/AttachmentThumbnail';
import Column from '../../../components/Column';
import RemoteContent from '../../../components/feedback/RemoteContent';
import Panel from '../../../components/Panel';
import type { RemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import type { CaseItem } from '../../../services/moderationService';
import ContentPreview from './ContentPreview';
import HidePhotoButton from './HidePhotoButton';

type ItemState = 'hidden' | 'notPublic' | 'changed' | 'public';

function getItemState(item: CaseItem, version?: ContentVersion): ItemState {
  if (item.hidden) {
    return 'hidden';
  }
  if ('refNo' in item && !isPubliclyVisible(item)) {
    return 'notPublic';
  }
  if (!version) {
    return 'public';
  }
  const isUnchanged =
    version.text === null
      ? version.title === item.title
      : isSameContent(version, extractContent(item));
  return isUnchanged ? 'public' : 'changed';
}

interface CurrentVersionProps {
  heading: string;
  remoteItem: RemoteValue<CaseItem | null>;
  moderationCase: ModerationCase;
}

export default function CurrentVersion({
  heading,
  remoteItem,
  moderationCase,
}: CurrentVersionProps): ReactNode {
  const { t } = useLocale();

  function renderItem(item: CaseItem): ReactNode {
    const { title, text, photos } = extractContent(item);
    const complaint = 'refNo' in item && item.isPublic ? item : null;
    return (
      <Panel color="surfaceMuted">
        <AppText variant="caption" color="textSecondary">
          {t(
            `moderation.case.itemState.${getItemState(item, moderationCase.versions.at(-1))}`,
          )}
        </AppText>
        <ContentPreview
          title={title}
          text={text}
          photos={complaint ? [] : photos}
        />
        {complaint &&
          photos.map((photo, index) => (
            <Column key={photo.id} gap="xs">
              <AttachmentThumbnail
                attachment={photo}
                label={t('media.photoNumber', { photoNumber: index + 1 })}
              />
              <HidePhotoButton
                complaint={complaint}
                photo={photo}
                reportCount={countReports(moderationCase)}
              />
            </Column>
          ))}
      </Panel>
    );
  }

  return (
    <Column gap="sm" testID="currentVersion">
      <AppText variant="label" role="heading">
        {heading}
      </AppText>
      {remoteItem.value === null ? (
        <Panel color="surfaceMuted">
          <AppText variant="caption" color="textSecondary">
            {t('moderation.case.itemState.deleted')}
          </AppText>
        </Panel>
      ) : (
        <RemoteContent remoteValue={remoteItem}>{renderItem}</RemoteContent>
      )}
    </Column>
  );
}
