import type { ReactNode } from 'react';
import AppText from './AppText';
import Column from './Column';
import UserText from './UserText';

interface LabelledValueProps {
  label: string;
  value: string;
}

export default function LabelledValue({
  label,
  value,
}: LabelledValueProps): ReactNode {
  return (
    <Column>
      <AppText variant="secondary">{label}</AppText>
      <UserText variant="label">{value}</UserText>
    </Column>
  );
}
