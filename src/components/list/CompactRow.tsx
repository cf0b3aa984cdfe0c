import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors } from '../../theme/colors';
import { iconSizes, spacing } from '../../theme/metrics';
import AppIcon from '../AppIcon';
import AppPressable from '../AppPressable';
import Column from '../Column';
import Row from '../Row';
import UserText from '../UserText';

export const COMPACT_THUMBNAIL_SIZE = 56;

interface CompactRowProps {
  title: string;
  /** A thumbnail or a time, before the title. */
  leading?: ReactNode;
  /** The metadata below the title. */
  children?: ReactNode;
  marks?: ReactNode;
  /** Controls at the end. They are outside the pressable area, so screen readers reach them. */
  actions?: ReactNode;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

/** A divided row of a staff list. With large text, `leading` and `marks` are above the title. */
export default function CompactRow({
  title,
  leading,
  children,
  marks,
  actions,
  isSelected,
  onPress,
  onLongPress,
}: CompactRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isCheckbox = isSelected !== undefined;
  const content = (
    <>
      {isCheckbox && (
        <AppIcon
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={iconSizes.header}
          color={isSelected ? 'primaryText' : 'inputBorder'}
        />
      )}
      {!isLargeText && leading}
      <Column isFlexible>
        {isLargeText && Boolean(leading || marks) && (
          <Row isJustified>
            {leading}
            {marks}
          </Row>
        )}
        <UserText variant="label" numberOfLines={isLargeText ? 3 : 1}>
          {title}
        </UserText>
        {children}
      </Column>
      {!isLargeText && marks}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <AppPressable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.body}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  selected: { backgroundColor: colors.primarySurface },
  body: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
