import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '../../stores/StoresContext';
import { colors } from '../../theme/colors';
import { iconSizes, radii, shadows, sizes, spacing } from '../../theme/metrics';
import AppIcon from '../AppIcon';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import FontScaleLimit from '../FontScaleLimit';
import KeyboardPaddedView from '../layout/KeyboardPaddedView';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 70;
const ICON_BY_TONE = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
} as const;

export default function FlashMessage(): ReactNode {
  const { messages, bottomInset, dismissMessage } = useStore(
    useStores().flashMessageStore,
  );
  const [message] = messages;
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
    <KeyboardPaddedView style={[StyleSheet.absoluteFill, styles.overlay]}>
      <AppPressable
        role="alert"
        aria-label={message.text}
        onPress={dismissMessage}
        style={[
          styles.bar,
          {
            marginBottom: insets.bottom + bottomInset + spacing.md,
            backgroundColor: colors[message.tone],
          },
        ]}
      >
        <AppIcon
          name={ICON_BY_TONE[message.tone]}
          size={iconSizes.header}
          color="textInverse"
        />
        <FontScaleLimit>
          <AppText variant="label" color="textInverse" style={styles.text}>
            {message.text}
          </AppText>
        </FontScaleLimit>
      </AppPressable>
    </KeyboardPaddedView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
