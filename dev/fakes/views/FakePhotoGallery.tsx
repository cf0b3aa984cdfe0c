import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { PhotoGalleryProps } from '../../../src/platform/views';
import GlyphButton from './GlyphButton';
import { LEFT_TO_RIGHT_STYLE } from './leftToRightStyle';

export default function FakePhotoGallery({
  uris,
  initialIndex,
  onIndexChange,
}: PhotoGalleryProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);

  function moveIndex(offset: number): void {
    const nextIndex = (index + offset + uris.length) % uris.length;
    setIndex(nextIndex);
    onIndexChange(nextIndex);
  }

  return (
    <View style={[styles.gallery, LEFT_TO_RIGHT_STYLE]}>
      <Image
        source={{ uri: uris[index] }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      {uris.length > 1 && (
        <>
          <GlyphButton
            glyph="previous"
            accessibilityLabel="Previous photo"
            onPress={() => moveIndex(-1)}
          />
          <GlyphButton
            glyph="next"
            accessibilityLabel="Next photo"
            onPress={() => moveIndex(1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
  },
});
