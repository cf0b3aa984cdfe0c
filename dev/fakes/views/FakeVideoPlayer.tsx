import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { VideoPlayerProps } from '../../../src/platform/views';
import GlyphButton from './GlyphButton';

interface FakeVideoPlayerProps extends VideoPlayerProps {
  posterUri: string;
}

export default function FakeVideoPlayer({
  accessibilityLabel,
  posterUri,
}: FakeVideoPlayerProps): ReactElement {
  const [isPlaying, setIsPlaying] = useState(true);
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.player}>
      <Image
        source={{ uri: posterUri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      <GlyphButton
        glyph={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause sample' : 'Resume sample'}
        onPress={() => setIsPlaying(!isPlaying)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#000000',
  },
});
