import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons that share a line, and wrap when their labels do not fit. */
export default function ButtonRow({ children }: ButtonRowProps): ReactNode {
  return (
    <Row gap="md" isWrapping>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
