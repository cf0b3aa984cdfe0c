import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { iconSizes } from '../theme/metrics';
import AppIcon, { type IconName } from './AppIcon';
import AppText from './AppText';
import Row from './Row';

interface MetadataItemProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

export default function MetadataItem({
  icon,
  text,
  color,
  numberOfLines,
}: MetadataItemProps): ReactNode {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <AppIcon name={icon} size={iconSizes.metadata} color={color} />
      <AppText
        variant="secondary"
        color={color}
        numberOfLines={numberOfLines}
        style={styles.shrinkable}
      >
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
