import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { colors } from '../../theme/colors';
import AppText from '../AppText';
import DirectionalView from '../DirectionalView';
import IconButton from '../IconButton';
import LeftToRightView from '../LeftToRightView';
import Row from '../Row';

type ViewedMedia =
  | { kind: 'photo'; uris: string[]; initialIndex: number }
  | { kind: 'video'; uri: string };

interface MediaViewerProps {
  media: ViewedMedia;
  onPhotoIndexChange?(photoIndex: number): void;
  onClose(): void;
}

export default function MediaViewer({
  media,
  onPhotoIndexChange,
  onClose,
}: MediaViewerProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { Modal, PhotoGallery, VideoPlayer } = useDependencies().views;
  const [photoIndex, setPhotoIndex] = useState(
    media.kind === 'photo' ? media.initialIndex : 0,
  );
  const [hasVideoFailed, setHasVideoFailed] = useState(false);
  const title =
    media.kind === 'photo'
      ? t('media.photoOf', {
          photoNumber: photoIndex + 1,
          photoCount: media.uris.length,
        })
      : t('media.video');

  function handleIndexChange(index: number): void {
    setPhotoIndex(index);
    onPhotoIndexChange?.(index);
  }

  return (
    <Modal onRequestClose={onClose}>
      <DirectionalView
        testID="modal"
        accessibilityViewIsModal
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Row>
          <IconButton
            icon="close"
            color="textInverse"
            label={t('common.close')}
            onPress={onClose}
          />
          <AppText variant="title" color="textInverse">
            {title}
          </AppText>
        </Row>
        <LeftToRightView style={styles.content}>
          {media.kind === 'photo' ? (
            <PhotoGallery
              uris={media.uris}
              initialIndex={media.initialIndex}
              onIndexChange={handleIndexChange}
              onClose={onClose}
            />
          ) : (
            <VideoPlayer
              uri={media.uri}
              accessibilityLabel={t('media.videoPlayer')}
              onError={() => setHasVideoFailed(true)}
            />
          )}
          {hasVideoFailed && (
            <View style={[StyleSheet.absoluteFill, styles.failure]}>
              <AppText color="textInverse" isCentered role="alert">
                {t('media.loadFailed')}
              </AppText>
            </View>
          )}
        </LeftToRightView>
      </DirectionalView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  content: { flex: 1, overflow: 'hidden' },
  failure: {
    justifyContent: 'center',
    backgroundColor: colors.mediaBackground,
  },
});
