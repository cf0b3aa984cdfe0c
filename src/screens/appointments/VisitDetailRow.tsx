import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isolateNumbers } from '../../../domain/text/bidi';
import AppIcon, { type IconName } from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Row from '../../components/Row';

interface VisitDetailRowProps {
  icon: IconName;
  title: string;
  lines: string[];
}

export default function VisitDetailRow({
  icon,
  title,
  lines,
}: VisitDetailRowProps): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <AppIcon name={icon} color="primaryText" />
      <Column isFlexible>
        <AppText variant="label">{title}</AppText>
        {lines.map((line, index) => (
          <AppText key={index} variant="secondary" selectable>
            {isolateNumbers(line)}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
