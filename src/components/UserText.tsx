import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isolateNumbers } from '../../domain/text/bidi';
import AppText, { type AppTextProps } from './AppText';
import { useFontScale } from './useFontScale';

/** Text that a user wrote. It takes its own direction, which can differ from the layout's. */
export default function UserText({
  style,
  numberOfLines,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const lineCountFactor = Math.max(1, useFontScale());
  return (
    <AppText
      {...textProps}
      // Larger text gets more lines, so that it is truncated at about the same word.
      numberOfLines={
        numberOfLines && Math.floor(numberOfLines * lineCountFactor)
      }
      style={[styles.text, !textProps.isCentered && styles.startAligned, style]}
    >
      {typeof children === 'string' ? isolateNumbers(children) : children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'auto' },
  startAligned: { alignSelf: 'flex-start' },
});
