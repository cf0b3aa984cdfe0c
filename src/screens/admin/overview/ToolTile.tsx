import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../../components/AppIcon';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { sizes, spacing } from '../../../theme/metrics';

interface ToolTileProps {
  icon: IconName;
  title: string;
  onPress(): void;
}

export default function ToolTile({
  icon,
  title,
  onPress,
}: ToolTileProps): ReactNode {
  return (
    <AppPressable aria-label={title} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} size={sizes.button} />
      <AppText variant="caption" color="textBody" isCentered>
        {title}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.3%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
