import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { listProgressSteps } from '../../../domain/complaints/progress';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { colors, type ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

const DOT_SIZE = 22;

const END_COLOR_BY_STATUS: Partial<Record<ComplaintStatus, ColorName>> = {
  rejected: 'danger',
  withdrawn: 'textSecondary',
};

interface TrackerStep {
  name: string;
  date: string | null;
  isReached: boolean;
  endColor: ColorName | undefined;
}

function renderDot({ isReached, endColor }: TrackerStep): ReactNode {
  return (
    <View
      style={[
        styles.dot,
        isReached ? styles.reached : styles.unreached,
        endColor && { backgroundColor: colors[endColor] },
      ]}
    >
      {isReached && (
        <AppIcon
          name={endColor ? 'close' : 'checkmark'}
          size={14}
          color={endColor ? 'textInverse' : 'onPrimary'}
        />
      )}
    </View>
  );
}

function renderStepRow(step: TrackerStep): ReactNode {
  const { name, date, isReached } = step;
  return (
    <Row key={name} gap="md">
      {renderDot(step)}
      <Column isFlexible>
        <AppText
          variant="caption"
          color={isReached ? 'textPrimary' : 'textMuted'}
        >
          {name}
        </AppText>
        {isReached && <AppText variant="secondary">{date}</AppText>}
      </Column>
    </Row>
  );
}

interface ProgressTrackerProps {
  complaint: Complaint;
}

export default function ProgressTracker({
  complaint,
}: ProgressTrackerProps): ReactNode {
  const { t, language } = useLocale();
  const isLargeText = useIsLargeText();
  const steps = listProgressSteps(complaint).map(({ status, reachedAt }) => ({
    name: t(`complaints.status.${status}`),
    date: reachedAt && formatInstant(reachedAt, 'dayAndMonth', language),
    isReached: reachedAt !== null,
    endColor: END_COLOR_BY_STATUS[status],
  }));
  const reachedStepsText = steps
    .filter(({ isReached }) => isReached)
    .map(({ name, date }) => `${name} ${date}`)
    .join('. ');

  /** Renders half of the line that leads to the step at `index`. */
  function renderLine(index: number): ReactNode {
    const step = index > 0 ? steps[index] : undefined;
    return (
      <View
        style={[
          styles.line,
          step && (step.isReached ? styles.reached : styles.unreached),
        ]}
      />
    );
  }

  function renderStepColumn(step: TrackerStep, index: number): ReactNode {
    const { name, date, isReached } = step;
    return (
      <View key={name} style={styles.step}>
        <View style={styles.track}>
          {renderLine(index)}
          {renderDot(step)}
          {renderLine(index + 1)}
        </View>
        <AppText
          variant="caption"
          color={isReached ? 'textPrimary' : 'textMuted'}
          isCentered
          style={styles.name}
        >
          {name}
        </AppText>
        {isReached && (
          <AppText variant="secondary" isCentered>
            {date}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('following.progress', { steps: reachedStepsText })}
    >
      <View aria-hidden style={isLargeText ? styles.rows : styles.steps}>
        {steps.map(isLargeText ? renderStepRow : renderStepColumn)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the panel's padding, so that "Submitted" fits one line at 320 dp.
  steps: { flexDirection: 'row', marginHorizontal: -spacing.md },
  step: { flex: 1 },
  rows: { gap: spacing.sm },
  // Keeps the dates aligned when one name wraps.
  name: { flexGrow: 1, paddingHorizontal: spacing.xs / 2 },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.xs,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
  },
  line: { flex: 1, height: 3 },
  reached: { backgroundColor: colors.primary },
  unreached: { backgroundColor: colors.border },
});
