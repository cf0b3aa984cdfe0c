import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import type { UploadState } from '../../stores/media/uploadManager';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import AppButton from '../AppButton';
import MetadataItem from '../MetadataItem';

export interface UploadStatusProps {
  isUploaded: boolean;
  uploadState: UploadState | undefined;
  onRetry(): void;
}

export default function UploadStatusStrip({
  isUploaded,
  uploadState,
  onRetry,
}: UploadStatusProps): ReactNode {
  const { t } = useLocale();
  const progress = uploadState?.progress ?? null;

  if (isUploaded) {
    return (
      <View style={styles.strip}>
        <MetadataItem
          icon="checkmark-circle"
          color="textInverse"
          text={t('media.uploaded')}
        />
      </View>
    );
  }
  if (progress !== null) {
    const percent = Math.round(progress * 100);
    return (
      <View style={styles.strip}>
        <MetadataItem
          icon="cloud-upload-outline"
          color="textInverse"
          text={t('media.uploading', { percent })}
        />
        <View style={[styles.progressBar, { width: `${percent}%` }]} />
      </View>
    );
  }
  if (uploadState?.hasFailed) {
    return (
      <AppButton
        variant="dangerTint"
        isCompact
        icon="refresh"
        label={t('media.retryUpload')}
        onPress={onRetry}
      />
    );
  }
  return (
    <View style={styles.strip}>
      <MetadataItem
        icon="time-outline"
        color="textInverse"
        text={t('media.waitingToUpload')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
  },
  progressBar: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
});
