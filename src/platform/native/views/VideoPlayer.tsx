import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../../views';

export default function VideoPlayer({
  uri,
  accessibilityLabel,
  onError,
}: VideoPlayerProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Video
      accessibilityLabel={accessibilityLabel}
      controls
      ignoreSilentSwitch="ignore"
      onError={() => onError()}
      resizeMode="contain"
      source={source}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1, direction: 'ltr' },
});
