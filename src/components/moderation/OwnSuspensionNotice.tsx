import type { ReactNode } from 'react';
import { useAppealAction } from '../../hooks/useAppealAction';
import { useSuspensionText } from '../../hooks/useRestrictionText';
import InlineNotice from '../feedback/InlineNotice';

export default function OwnSuspensionNotice(): ReactNode {
  const suspensionText = useSuspensionText();
  const appealAction = useAppealAction();
  return (
    suspensionText !== null && (
      <InlineNotice
        tone="danger"
        text={suspensionText}
        actions={[appealAction]}
      />
    )
  );
}
