import type { ReactNode } from 'react';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useAppealAction } from '../../hooks/useAppealAction';
import { useSuspensionText } from '../../hooks/useRestrictionText';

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
