import { useState, type ReactNode } from 'react';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import type { ValueSource } from '../../services/sources/valueSource';
import RemoteContent from '../feedback/RemoteContent';
import ScreenLayout from './ScreenLayout';

interface RemoteScreenProps<Value> {
  title: string;
  source: ValueSource<Value | null>;
  children(value: Value): ReactNode;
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
  // The form keeps its first value, so that deleting the document does not unmount it.
  const [initialValue, setInitialValue] = useState<Value | null>(null);
  if (initialValue === null && remoteValue.value) {
    setInitialValue(remoteValue.value);
  }
  if (initialValue !== null) {
    return renderScreen(initialValue);
  }
  return (
    <ScreenLayout title={title}>
      <RemoteContent remoteValue={remoteValue}>{() => null}</RemoteContent>
    </ScreenLayout>
  );
}
