import {
  createContext,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  type Ref,
  type RefObject,
} from 'react';
import {
  Keyboard,
  type HostInstance,
  type ScrollView,
  type ScrollViewProps,
  type View,
  type ViewProps,
} from 'react-native';
import { spacing } from '../../theme/metrics';
import { useFontScale } from '../useFontScale';

/** The `ref` of a form's field. The form calls `focus` on its first invalid field. */
export type FocusRef = Ref<{ focus(): void }>;

interface FieldReveal {
  revealFocusedField(): void;
  /** Keeps `field` in view until the next touch or focus. */
  focusInvalidField(field: View | null): void;
}

interface FocusedFieldReveal {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  contentProps: ViewProps & { ref: RefObject<View | null> };
  fieldReveal: FieldReveal;
}

/** Provided by the nearest `ScrollContent`. */
export const FieldRevealContext = createContext<FieldReveal | null>(null);

/** Scrolls to the focused field when the keyboard shrinks the viewport over it, which iOS does not do. */
export function useFocusedFieldReveal(): FocusedFieldReveal {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<HostInstance>(null);
  const invalidField = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);
  // The margin holds the field's error, which grows with the text.
  const bottomMargin = spacing.section * useFontScale();

  const fieldReveal = useMemo<FieldReveal>(() => {
    function revealFocusedField(): void {
      const field = invalidField.current ?? focusedField.current;
      if (!field || !contentRef.current) {
        return;
      }
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + bottomMargin - viewportHeight.current;
        // The user can scroll past a text input that keeps its focus.
        const maxOffset = invalidField.current ? top - spacing.lg : Infinity;
        const y = Math.max(
          0,
          minOffset,
          Math.min(scrollOffset.current, maxOffset),
        );
        if (y !== scrollOffset.current) {
          scrollViewRef.current?.scrollTo({ y, animated: false });
        }
      });
    }

    function focusInvalidField(field: View | null): void {
      Keyboard.dismiss();
      invalidField.current = field;
      revealFocusedField();
    }

    return { revealFocusedField, focusInvalidField };
  }, [bottomMargin]);

  return {
    fieldReveal,
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout(event) {
        viewportHeight.current = event.nativeEvent.layout.height;
        fieldReveal.revealFocusedField();
      },
      onScroll(event) {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      },
      scrollEventThrottle: 16,
    },
    contentProps: {
      ref: contentRef,
      collapsable: false,
      onTouchStart() {
        invalidField.current = null;
      },
      onFocus(event) {
        // A sheet's events also bubble to the screen behind it.
        event.stopPropagation();
        invalidField.current = null;
        focusedField.current = event.target;
      },
      onBlur() {
        focusedField.current = null;
      },
    },
  };
}

/** Returns the ref for a field without a text input. The form's attempt to focus it scrolls it into view. */
export function useRevealOnFocus(
  focusRef: FocusRef | undefined,
): RefObject<View | null> {
  const fieldReveal = useContext(FieldRevealContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(
    focusRef,
    () => ({ focus: () => fieldReveal?.focusInvalidField(viewRef.current) }),
    [fieldReveal],
  );
  return viewRef;
}
