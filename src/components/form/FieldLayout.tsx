import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import AppText from '../AppText';
import Column from '../Column';
import {
  FieldRevealContext,
  useRevealOnFocus,
  type FocusRef,
} from '../layout/useFocusedFieldReveal';
import Row from '../Row';

export interface FieldProps {
  label: string;
  hint?: string;
  errorText?: string | null;
  focusRef?: FocusRef;
}

interface FieldLayoutProps extends FieldProps {
  /** Shown opposite the label. */
  counter?: ReactNode;
  children: ReactNode;
}

export default function FieldLayout({
  label,
  hint,
  errorText,
  focusRef,
  counter,
  children,
}: FieldLayoutProps): ReactNode {
  useScreenReaderMessage(errorText);
  // A form focuses its first invalid field, which can leave `errorText` below the viewport.
  const fieldReveal = useContext(FieldRevealContext);
  const viewRef = useRevealOnFocus(focusRef);
  return (
    <Column ref={viewRef} collapsable={false} gap="xs">
      <Row gap="xs" isWrapping isJustified>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {counter}
      </Row>
      {children}
      {errorText ? (
        <AppText
          variant="secondary"
          color="danger"
          role="alert"
          onLayout={fieldReveal?.revealFocusedField}
        >
          {errorText}
        </AppText>
      ) : null}
      {hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
