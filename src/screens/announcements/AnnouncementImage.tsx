import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppPressable from '../../components/AppPressable';
import MediaImage from '../../components/attachments/MediaImage';
import MediaViewer from '../../components/attachments/MediaViewer';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

const PLACEHOLDER_ASPECT_RATIO = 4 / 3;

interface AnnouncementImageProps {
  url: string;
}

/** Keeps the image's own proportions, because it is often a poster, and opens it in the viewer. */
export default function AnnouncementImage({
  url,
}: AnnouncementImageProps): ReactNode {
  const { t } = useLocale();
  const uri = usePhotoUri(url);
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  useEffect(() => {
    if (uri !== null) {
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        () => setAspectRatio(PLACEHOLDER_ASPECT_RATIO),
      );
    }
  }, [uri]);

  return (
    <>
      <AppPressable
        aria-label={t('announcements.openImage')}
        disabled={uri === null}
        onPress={() => setIsViewerOpen(true)}
      >
        <MediaImage url={url} style={{ aspectRatio }} />
        {uri !== null && (
          <View style={styles.badge}>
            <AppIcon name="expand-outline" color="textInverse" />
          </View>
        )}
      </AppPressable>
      {isViewerOpen && uri !== null && (
        <MediaViewer
          media={{ kind: 'photo', uris: [uri], initialIndex: 0 }}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: spacing.sm,
    end: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.circle,
    backgroundColor: colors.overlay,
  },
});
