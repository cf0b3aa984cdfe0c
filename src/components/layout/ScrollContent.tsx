import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useKeyboardTop } from '../../hooks/useKeyboardTop';
import { spacing } from '../../theme/metrics';

interface ScrollContentProps {
  style?: StyleProp<ViewStyle>;
  /** Set it during a request: iOS cannot show the response's dialog over a picker that was opened meanwhile. */
  isIgnoringTouches?: boolean;
  children: ReactNode;
}

export default function ScrollContent({
  style,
  isIgnoringTouches = false,
  children,
}: ScrollContentProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isKeyboardVisible = useKeyboardTop() !== undefined;

  // When the keyboard shrinks the viewport, iOS does not scroll a multiline field into view.
  function revealFocusedInput({
    nativeEvent: { layout: viewport },
  }: LayoutChangeEvent): void {
    if (isKeyboardVisible && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, top + height + spacing.section - viewport.height),
          }),
      );
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.content,
          isIgnoringTouches && styles.ignoringTouches,
          style,
        ]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  ignoringTouches: { pointerEvents: 'none' },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
