import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useIsScreenFocused } from '../../../src/platform/native/views/useIsScreenFocused';
import type { ModalProps } from '../../../src/platform/views';

/** Like the phone's modal, it is hidden while another screen covers its own. */
export default function FakeModal(props: ModalProps): ReactNode {
  return useIsScreenFocused() && <Modal {...props} transparent />;
}
