import { useState, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { colors } from '../../theme/colors';
import { iconSizes } from '../../theme/metrics';
import AppIcon from '../AppIcon';

interface MediaImageProps {
  /** A permanent URL from `MediaStore.upload`. */
  url: string;
  style: StyleProp<ViewStyle>;
}

export default function MediaImage({ url, style }: MediaImageProps): ReactNode {
  const uri = usePhotoUri(url);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppIcon
          name="image-outline"
          size={iconSizes.shortcut}
          color="inputBorder"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
});
