import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

interface ToolbarChipProps {
  label: string;
  /** When set, the chip is a switch rather than a button. */
  isChecked?: boolean;
  onPress(): void;
}

export default function ToolbarChip({
  label,
  isChecked,
  onPress,
}: ToolbarChipProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        (isChecked || pressed) && styles.checked,
      ]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: { padding: 10, borderRadius: 8, backgroundColor: '#334155' },
  checked: { backgroundColor: '#2563EB' },
  label: { color: '#FFFFFF', fontSize: 13, textAlign: 'center' },
});
