import type { ReactNode } from 'react';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Panel from '../../../components/Panel';

interface CopyableValueProps {
  label: string;
  value: string;
  copyLabel: string;
  copiedLabel: string;
  isCopied: boolean;
  onCopy(value: string): void;
}

/** `value` has no direction marks, because a text selection would copy them. */
export default function CopyableValue({
  label,
  value,
  copyLabel,
  copiedLabel,
  isCopied,
  onCopy,
}: CopyableValueProps): ReactNode {
  return (
    <Panel color="surfaceMuted">
      <Column gap="xs">
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="label" isCentered selectable>
          {value}
        </AppText>
      </Column>
      <AppButton
        variant="secondary"
        isCompact
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={isCopied ? copiedLabel : copyLabel}
        onPress={() => onCopy(value)}
      />
    </Panel>
  );
}
