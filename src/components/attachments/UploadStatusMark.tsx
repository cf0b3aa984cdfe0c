import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import type { UploadState } from '../../stores/media/uploadManager';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import MetadataItem from '../MetadataItem';
import Row from '../Row';
import ProgressRing from './ProgressRing';

export interface UploadStatusProps {
  isUploaded: boolean;
  uploadState: UploadState | undefined;
  onRetry(): void;
}

export default function UploadStatusMark({
  isUploaded,
  uploadState,
  onRetry,
}: UploadStatusProps): ReactNode {
  const { t } = useLocale();
  const progress = uploadState?.progress ?? null;

  if (isUploaded) {
    return (
      <View style={styles.mark}>
        <MetadataItem
          icon="checkmark-circle"
          color="textInverse"
          text={t('media.uploaded')}
        />
      </View>
    );
  }
  if (progress !== null) {
    return (
      <Row gap="xs" style={styles.mark}>
        <ProgressRing progress={progress} />
        <AppText variant="secondary" color="textInverse" style={styles.label}>
          {t('media.uploading', { percent: Math.round(progress * 100) })}
        </AppText>
      </Row>
    );
  }
  if (uploadState?.hasFailed) {
    return (
      <AppPressable
        aria-label={t('media.retryUpload')}
        onPress={onRetry}
        style={styles.retryTarget}
      >
        <View style={[styles.mark, styles.failed]}>
          <MetadataItem
            icon="refresh"
            color="textInverse"
            text={t('media.retryUpload')}
          />
        </View>
      </AppPressable>
    );
  }
  return (
    <View style={styles.mark}>
      <MetadataItem
        icon="time-outline"
        color="textInverse"
        text={t('media.waitingToUpload')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverse,
  },
  label: { flexShrink: 1 },
  failed: { paddingVertical: spacing.sm, backgroundColor: colors.danger },
  retryTarget: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
});
