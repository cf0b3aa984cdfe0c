import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import AppText from '../AppText';
import Column from '../Column';
import { FieldRevealContext } from '../layout/useFocusedFieldReveal';
import Row from '../Row';

export interface FieldProps {
  label: string;
  hint?: string;
  errorText?: string | null;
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
  counter,
  children,
}: FieldLayoutProps): ReactNode {
  useScreenReaderMessage(errorText);
  // A form focuses its first invalid field, which can leave `errorText` below the viewport.
  const revealFocusedField = useContext(FieldRevealContext);
  return (
    <Column gap="xs">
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
          onLayout={revealFocusedField}
        >
          {errorText}
        </AppText>
      ) : null}
      {hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
