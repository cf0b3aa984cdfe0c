import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDependencies } from '../../platform/DependenciesContext';
import { colors } from '../../theme/colors';
import { maxFontScales } from '../../theme/typography';
import DirectionalView from '../DirectionalView';
import { MaxFontScaleContext } from '../FontScaleLimit';
import { ignoreSecondTap } from '../ignoreSecondTap';
import KeyboardPaddedView from '../layout/KeyboardPaddedView';

interface ModalOverlayProps {
  alignment: 'center' | 'flex-end';
  children: ReactNode;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose(): void;
}

export default function ModalOverlay({
  alignment,
  children,
  onClose,
}: ModalOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { Modal } = useDependencies().views;
  return (
    <Modal onRequestClose={onClose}>
      <KeyboardPaddedView style={styles.backdrop}>
        <Pressable
          testID="backdrop"
          aria-hidden
          accessible={false}
          onPress={ignoreSecondTap(onClose)}
          style={StyleSheet.absoluteFill}
        />
        <DirectionalView
          testID="modal"
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { justifyContent: alignment, paddingTop: insets.top },
          ]}
        >
          {/* A modal that a bar opens must not inherit the bar's limit. */}
          <MaxFontScaleContext value={maxFontScales.content}>
            {children}
          </MaxFontScaleContext>
        </DirectionalView>
      </KeyboardPaddedView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.overlay },
  content: { flex: 1, pointerEvents: 'box-none' },
});
