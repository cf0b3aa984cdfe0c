import type { ReactNode } from 'react';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppButton, { type ButtonAction } from '../AppButton';
import AppText from '../AppText';
import Column from '../Column';
import Panel from '../Panel';
import Dialog from './Dialog';

interface SuccessDialogProps {
  title: string;
  subject?: string;
  message: string;
  codeLabel: string;
  /** A reference number or a booking code. */
  code: string;
  action: ButtonAction;
}

export default function SuccessDialog({
  title,
  subject,
  message,
  codeLabel,
  code,
  action,
}: SuccessDialogProps): ReactNode {
  const isLargeText = useIsLargeText();
  const footer = (
    <>
      <Panel color="primarySurface">
        <Column>
          <AppText variant="secondary" isCentered>
            {codeLabel}
          </AppText>
          <AppText
            variant="headline"
            isCentered
            selectable
            adjustsFontSizeToFit
            numberOfLines={1}
          >
            {isolateLeftToRight(code)}
          </AppText>
        </Column>
      </Panel>
      <AppButton {...action} />
    </>
  );

  return (
    <Dialog
      hasSuccessBadge={!isLargeText}
      hasFontScaleLimit
      title={title}
      subject={subject}
      message={message}
      footer={footer}
      onClose={action.onPress}
    />
  );
}
