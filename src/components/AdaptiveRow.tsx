import { Children, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import Column from './Column';
import Row from './Row';

/** A `Row` that gives each child its own line when the text is large. */
export default function AdaptiveRow({
  gap,
  isWrapping,
  isJustified,
  children,
  ...viewProps
}: ComponentProps<typeof Row>): ReactNode {
  if (!useIsLargeText()) {
    return (
      <Row
        {...viewProps}
        gap={gap}
        isWrapping={isWrapping}
        isJustified={isJustified}
      >
        {children}
      </Row>
    );
  }
  // Each child keeps a row as its parent, so that its `flex` still applies to the width.
  return (
    <Column {...viewProps} gap={gap ?? 'xs'}>
      {Children.map(
        children,
        child => child && <Row style={styles.line}>{child}</Row>,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'stretch' } });
