import type { ReactNode } from 'react';
import Column from '../Column';
import IconButton from '../IconButton';
import Row from '../Row';
import AudioPlayerRow from './AudioPlayerRow';

interface AudioPreviewProps {
  durationSec: number;
  removeLabel: string;
  loadUri(): Promise<string>;
  onRemove?(): void;
}

/** A recording in a form or draft, with its remove button. */
export default function AudioPreview({
  durationSec,
  removeLabel,
  loadUri,
  onRemove,
}: AudioPreviewProps): ReactNode {
  return (
    <Row gap="xs">
      <Column isFlexible>
        <AudioPlayerRow durationSec={durationSec} loadUri={loadUri} />
      </Column>
      {onRemove && (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={removeLabel}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}
