import { useRef, type RefObject } from 'react';
import type {
  HostInstance,
  ScrollView,
  ScrollViewProps,
  View,
  ViewProps,
} from 'react-native';
import { spacing } from '../../theme/metrics';

interface FocusedFieldReveal {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  contentProps: ViewProps & { ref: RefObject<View | null> };
}

/** Scrolls to the focused field when the keyboard shrinks the viewport over it, which iOS does not do. */
export function useFocusedFieldReveal(): FocusedFieldReveal {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);

  function revealFocusedField(viewportHeight: number): void {
    if (!contentRef.current) {
      return;
    }
    focusedField.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + spacing.section - viewportHeight;
        if (minOffset > scrollOffset.current) {
          scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
        }
      },
    );
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: event => revealFocusedField(event.nativeEvent.layout.height),
      onScroll(event) {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      },
      scrollEventThrottle: 16,
    },
    contentProps: {
      ref: contentRef,
      collapsable: false,
      onFocus(event) {
        // A sheet's events also bubble to the screen behind it.
        event.stopPropagation();
        focusedField.current = event.target;
      },
      onBlur() {
        focusedField.current = null;
      },
    },
  };
}
