import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Modal as NativeModal } from 'react-native';
import { useStore } from 'zustand';
import type { ModalProps } from '../../views';
import {
  createModalQueue,
  enqueueModal,
  rootModalQueue,
} from '../modalPresentation';
import { useIsScreenFocused } from './useIsScreenFocused';

const ModalQueueContext = createContext(rootModalQueue);

function QueuedModal({ children, onRequestClose }: ModalProps): ReactNode {
  const modalId = useId();
  const queue = useContext(ModalQueueContext);
  const [nestedQueue] = useState(createModalQueue);
  const isPresented = useStore(queue, modalIds => modalIds[0] === modalId);

  useLayoutEffect(() => enqueueModal(queue, modalId), [queue, modalId]);

  return (
    isPresented && (
      <NativeModal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={onRequestClose}
      >
        <ModalQueueContext value={nestedQueue}>{children}</ModalQueueContext>
      </NativeModal>
    )
  );
}

export default function Modal(props: ModalProps): ReactNode {
  // iOS presents nothing from a covered screen, whose modal would block the queue unseen.
  return useIsScreenFocused() && <QueuedModal {...props} />;
}
