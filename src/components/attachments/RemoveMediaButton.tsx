import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { ButtonAction } from '../AppButton';
import AppIcon from '../AppIcon';
import AppPressable from '../AppPressable';

/** Positioned in the top corner of a thumbnail. */
export default function RemoveMediaButton({
  label,
  onPress,
}: ButtonAction): ReactNode {
  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.circle}>
        <AppIcon name="close" color="textInverse" />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    padding: spacing.xs,
    borderRadius: radii.circle,
    backgroundColor: colors.overlay,
  },
});
