import type { ReactNode } from 'react';
import MetadataItem from '../../../components/MetadataItem';

interface ResolutionAudienceProps {
  isPublic: boolean;
  text: string;
}

/** Shows who will see a resolution. It is compact enough for a sheet's footer above the keyboard. */
export default function ResolutionAudience({
  isPublic,
  text,
}: ResolutionAudienceProps): ReactNode {
  return isPublic ? (
    <MetadataItem icon="people" color="primaryText" text={text} />
  ) : (
    <MetadataItem icon="lock-closed" text={text} />
  );
}
