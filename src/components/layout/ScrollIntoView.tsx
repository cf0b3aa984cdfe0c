import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldRevealContext } from './useFocusedFieldReveal';

interface ScrollIntoViewProps {
  isActive: boolean;
  children: ReactNode;
}

/** Scrolls the nearest `ScrollContent` to `children` when `isActive` becomes true. */
export default function ScrollIntoView({
  isActive,
  children,
}: ScrollIntoViewProps): ReactNode {
  const fieldReveal = useContext(FieldRevealContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isActive) {
      fieldReveal?.focusInvalidField(viewRef.current);
    }
  }, [fieldReveal, isActive]);
  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={fieldReveal?.revealFocusedField}
    >
      {children}
    </View>
  );
}
