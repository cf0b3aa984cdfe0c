import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isolateNumbers } from '../../domain/text/bidi';
import AppText, { type AppTextProps } from './AppText';

/** Text that a user wrote. It takes its own direction, which can differ from the layout's. */
export default function UserText({
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <AppText
      {...textProps}
      style={[styles.text, !textProps.isCentered && styles.startAligned, style]}
    >
      {typeof children === 'string' ? isolateNumbers(children) : children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'auto', maxWidth: '100%' },
  startAligned: { alignSelf: 'flex-start' },
});
