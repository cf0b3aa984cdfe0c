import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '../../stores/StoresContext';
import { colors } from '../../theme/colors';
import { iconSizes, sizes, spacing } from '../../theme/metrics';
import AppIcon from '../AppIcon';
import AppPressable from '../AppPressable';
import AppText from '../AppText';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 70;
const ICON_BY_TONE = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
} as const;

export default function FlashMessage(): ReactNode {
  const { message, dismissMessage } = useStore(useStores().flashMessageStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      dismissMessage,
      Math.max(MIN_DURATION_MS, message.text.length * READING_MS_PER_CHARACTER),
    );
    return () => clearTimeout(timer);
  }, [message, dismissMessage]);

  if (!message) {
    return null;
  }
  return (
    <AppPressable
      role="alert"
      aria-label={message.text}
      onPress={dismissMessage}
      style={[
        styles.bar,
        { top: insets.top, backgroundColor: colors[message.tone] },
      ]}
    >
      <AppIcon
        name={ICON_BY_TONE[message.tone]}
        size={iconSizes.header}
        color="textInverse"
      />
      <AppText variant="label" color="textInverse" style={styles.text}>
        {message.text}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    minHeight: sizes.appBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
