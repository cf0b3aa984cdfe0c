import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import AppButton, { type ButtonAction } from './AppButton';
import AppText from './AppText';
import Row from './Row';

interface SectionHeadingProps {
  title: string;
  action?: ButtonAction;
}

export default function SectionHeading({
  title,
  action,
}: SectionHeadingProps): ReactNode {
  return (
    <Row
      gap="xs"
      isWrapping
      isJustified
      style={!action && styles.withoutAction}
    >
      <Row gap="md" style={styles.shrinkable}>
        <View style={styles.bar} />
        <AppText role="heading" variant="title" style={styles.shrinkable}>
          {title}
        </AppText>
      </Row>
      {action && <AppButton variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  withoutAction: { marginTop: spacing.sm },
  bar: {
    width: 3,
    alignSelf: 'stretch',
    marginVertical: 5,
    backgroundColor: colors.primary,
  },
  shrinkable: { flexShrink: 1 },
});
