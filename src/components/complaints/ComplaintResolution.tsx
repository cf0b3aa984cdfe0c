import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { Attachment } from '../../../domain/media/attachment';
import { useLocale } from '../../i18n/useLocale';
import AppText from '../AppText';
import AttachmentThumbnail from '../attachments/AttachmentThumbnail';
import Column from '../Column';
import Panel from '../Panel';
import TwoColumnGrid from '../TwoColumnGrid';
import UserText from '../UserText';

interface ComplaintResolutionProps {
  resolution: Pick<Complaint, 'resolutionNote' | 'resolutionPhoto'>;
  attachments: Attachment[];
  /** Styles it like the department's other messages to the owner. */
  isMessage?: boolean;
  /** Renders a control below `resolutionPhoto`. */
  renderPhotoAction?(photo: Attachment): ReactNode;
}

export default function ComplaintResolution({
  resolution: { resolutionNote, resolutionPhoto },
  attachments,
  isMessage = false,
  renderPhotoAction,
}: ComplaintResolutionProps): ReactNode {
  const { t } = useLocale();
  if (!resolutionNote && !resolutionPhoto) {
    return null;
  }
  const comparedPhotos = [
    {
      label: t('complaints.before'),
      photo: attachments.find(attachment => attachment.kind === 'photo'),
    },
    { label: t('complaints.after'), photo: resolutionPhoto },
  ];
  return (
    <Panel
      color={isMessage ? 'primarySurface' : 'successSurface'}
      hasAccentEdge={isMessage}
    >
      <AppText role="heading" variant="title" color="success">
        {t('complaints.resolutionHeading')}
      </AppText>
      {resolutionNote ? <UserText>{resolutionNote}</UserText> : null}
      {resolutionPhoto && (
        <TwoColumnGrid>
          {comparedPhotos.map(
            ({ label, photo }) =>
              photo && (
                <Column key={label} gap="xs">
                  <AttachmentThumbnail attachment={photo} label={label} />
                  <AppText variant="caption" isCentered>
                    {label}
                  </AppText>
                  {photo === resolutionPhoto && renderPhotoAction?.(photo)}
                </Column>
              ),
          )}
        </TwoColumnGrid>
      )}
    </Panel>
  );
}
