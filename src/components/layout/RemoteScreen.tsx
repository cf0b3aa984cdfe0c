import { useState, type ReactNode } from 'react';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import type { ValueSource } from '../../services/sources/valueSource';
import RemoteContent from '../feedback/RemoteContent';
import ScreenLayout from './ScreenLayout';

interface RemoteScreenProps<Value> {
  title: string;
  source: ValueSource<Value | null>;
  /** Receives null once the document is deleted, so that the form stays mounted with its input. */
  children(latestValue: Value | null): ReactNode;
}

/** Renders an edit form once the server's document has loaded. A persisted copy could be outdated, so it uses none. */
export default function RemoteScreen<Value>({
  title,
  source,
  children: renderScreen,
}: RemoteScreenProps<Value>): ReactNode {
  const remoteValue = useRemoteValue({
    ...source,
    cacheKey: `editor/${source.cacheKey}`,
    isPersisted: false,
  });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && remoteValue.value) {
    setHasLoaded(true);
  }
  if (hasLoaded) {
    return renderScreen(remoteValue.value ?? null);
  }
  return (
    <ScreenLayout title={title}>
      <RemoteContent remoteValue={remoteValue}>{() => null}</RemoteContent>
    </ScreenLayout>
  );
}
