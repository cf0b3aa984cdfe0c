import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Gallery from 'react-native-awesome-gallery';
import type { PhotoGalleryProps } from '../../views';

export default function PhotoGallery({
  uris,
  initialIndex,
  onIndexChange,
  onClose,
}: PhotoGalleryProps): ReactElement {
  // Without containerDimensions, the gallery takes the size of the window.
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={styles.container}
    >
      {layout && (
        <Gallery
          containerDimensions={{ width: layout.width, height: layout.height }}
          data={uris}
          initialIndex={initialIndex}
          onIndexChange={onIndexChange}
          onSwipeToClose={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The gallery computes its page offsets from the left edge.
  container: { flex: 1, direction: 'ltr' },
});
