import { useState, type ReactNode } from 'react';
import AppButton, { type AppButtonProps } from '../AppButton';

interface ModalButtonProps extends Omit<AppButtonProps, 'onPress'> {
  children(closeModal: () => void): ReactNode;
}

/** A button that opens a dialog or sheet. The modal mounts on each press, so its form has its initial state. */
export default function ModalButton({
  children: renderModal,
  ...buttonProps
}: ModalButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppButton
        isCompact
        variant="secondary"
        {...buttonProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderModal(() => setIsOpen(false))}
    </>
  );
}
