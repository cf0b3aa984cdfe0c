import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../theme/metrics';
import {
  FieldRevealContext,
  useFocusedFieldReveal,
} from './useFocusedFieldReveal';

interface ScrollContentProps {
  style?: StyleProp<ViewStyle>;
  /** Set it during a request, which would omit a later edit, and whose dialog an open picker would delay. */
  isIgnoringTouches?: boolean;
  children: ReactNode;
}

export default function ScrollContent({
  style,
  isIgnoringTouches = false,
  children,
}: ScrollContentProps): ReactNode {
  const { scrollViewProps, contentProps, fieldReveal } =
    useFocusedFieldReveal();

  useEffect(() => {
    if (isIgnoringTouches) {
      Keyboard.dismiss();
    }
  }, [isIgnoringTouches]);

  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View
        {...contentProps}
        style={[
          styles.content,
          isIgnoringTouches && styles.ignoringTouches,
          style,
        ]}
      >
        <FieldRevealContext value={fieldReveal}>{children}</FieldRevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  ignoringTouches: { pointerEvents: 'none' },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
