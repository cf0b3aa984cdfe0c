import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

interface ToolbarSectionProps {
  title: string;
  children: ReactNode;
}

export default function ToolbarSection({
  title,
  children,
}: ToolbarSectionProps): ReactElement {
  return (
    <View>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 6, color: '#94A3B8', fontSize: 12 },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
