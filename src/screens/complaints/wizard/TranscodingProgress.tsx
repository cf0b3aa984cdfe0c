import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import { useLocale } from '../../../i18n/useLocale';
import { useStores } from '../../../stores/StoresContext';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';

interface TranscodingProgressProps {
  draftId: string;
}

/** Renders nothing unless a video of the draft is being transcoded. */
export default function TranscodingProgress({
  draftId,
}: TranscodingProgressProps): ReactNode {
  const { t } = useLocale();
  const { draftVideoTranscoder } = useStores();
  const progress = useStore(
    draftVideoTranscoder.progressStore,
    progressByDraftId => progressByDraftId[draftId],
  );
  if (progress === undefined) {
    return null;
  }
  const percent = Math.round(progress * 100);
  const label = t('media.preparingVideo', { percent });
  return (
    <View style={styles.panel}>
      <Row>
        <Column isFlexible gap="xs">
          <AppText>{label}</AppText>
          <AppText variant="secondary" color="textBody">
            {t('media.keepAppOpen')}
          </AppText>
        </Column>
        <AppButton
          variant="secondary"
          isCompact
          label={t('media.cancelVideo')}
          onPress={() => draftVideoTranscoder.cancelTranscoding(draftId)}
        />
      </Row>
      <ProgressBar label={label} fraction={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
});
