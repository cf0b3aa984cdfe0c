import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../domain/dateTime';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import { formatDuration } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import AppText from '../AppText';
import IconButton from '../IconButton';
import LeftToRightView from '../LeftToRightView';
import { useAudioPlayback } from './useAudioPlayback';

interface AudioPlayerRowProps {
  durationSec: number;
  loadUri(): Promise<string>;
}

export default function AudioPlayerRow({
  durationSec,
  loadUri,
}: AudioPlayerRowProps): ReactNode {
  const { t } = useLocale();
  const { isPlaying, positionMs, togglePlayback, seekTo } =
    useAudioPlayback(loadUri);
  return (
    <LeftToRightView style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color="onPrimary"
        label={t(isPlaying ? 'media.pauseRecording' : 'media.playRecording')}
        onPress={togglePlayback}
        style={styles.playButton}
      />
      <Slider
        accessibilityLabel={t('media.seekBar')}
        value={positionMs}
        maximumValue={durationSec * SECOND_MS}
        onSlidingComplete={seekTo}
        minimumTrackTintColor={colors.primaryText}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={colors.primaryText}
        style={styles.slider}
      />
      <AppText variant="caption" maxFontSizeMultiplier={maxFontScales.barTitle}>
        {isolateLeftToRight(
          `${formatDuration(positionMs / SECOND_MS)} / ${formatDuration(durationSec)}`,
        )}
      </AppText>
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  playButton: { borderRadius: radii.circle, backgroundColor: colors.primary },
  slider: { flex: 1, height: sizes.touchTarget },
});
