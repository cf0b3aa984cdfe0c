import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenReaderMessage } from '../hooks/useScreenReaderMessage';
import { useLocale } from '../i18n/useLocale';
import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import AppText from './AppText';
import FontScaleLimit from './FontScaleLimit';
import Row from './Row';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export default function StepIndicator({
  stepIndex,
  stepCount,
}: StepIndicatorProps): ReactNode {
  const { t } = useLocale();
  const stepText = t('common.stepOf', { stepNumber: stepIndex + 1, stepCount });
  useScreenReaderMessage(stepText);
  return (
    <Row gap="md">
      <Row gap="xs" style={styles.track}>
        {Array.from({ length: stepCount }, (_, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View
                style={[styles.line, index <= stepIndex && styles.reached]}
              />
            )}
            <View style={[styles.dot, index <= stepIndex && styles.reached]} />
          </Fragment>
        ))}
      </Row>
      <FontScaleLimit>
        <AppText variant="caption">{stepText}</AppText>
      </FontScaleLimit>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.circle,
    backgroundColor: colors.border,
  },
  line: { flex: 1, height: 3, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
});
