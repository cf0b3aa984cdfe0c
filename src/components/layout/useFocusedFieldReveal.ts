import { createContext, useCallback, useRef, type RefObject } from 'react';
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
  revealFocusedField(): void;
}

/** The `revealFocusedField` of the nearest `ScrollContent`. */
export const FieldRevealContext = createContext<(() => void) | undefined>(
  undefined,
);

/** Scrolls to the focused field when the keyboard shrinks the viewport over it, which iOS does not do. */
export function useFocusedFieldReveal(): FocusedFieldReveal {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedField.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset =
          top + height + spacing.section - viewportHeight.current;
        if (minOffset > scrollOffset.current) {
          scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
        }
      },
    );
  }, []);

  return {
    revealFocusedField,
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout(event) {
        viewportHeight.current = event.nativeEvent.layout.height;
        revealFocusedField();
      },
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
