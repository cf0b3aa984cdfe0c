import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import AppText from '../AppText';
import FontScaleLimit from '../FontScaleLimit';
import IconButton from '../IconButton';
import ScrollContent from '../layout/ScrollContent';
import Row from '../Row';
import ModalOverlay from './ModalOverlay';
import SlideInView from './SlideInView';

interface BottomSheetProps {
  title: string;
  footer?: ReactNode;
  /** Applies only to `children`. */
  isIgnoringTouches?: boolean;
  children: ReactNode;
  onClose(): void;
}

export default function BottomSheet({
  title,
  footer,
  isIgnoringTouches,
  children,
  onClose,
}: BottomSheetProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay alignment="flex-end" onClose={onClose}>
      <SlideInView style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <AppText
            role="heading"
            variant="screenTitle"
            maxFontSizeMultiplier={maxFontScales.barTitle}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <ScrollContent isIgnoringTouches={isIgnoringTouches}>
          {children}
        </ScrollContent>
        {footer ? (
          <View style={styles.footer}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </View>
        ) : null}
      </SlideInView>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '92%',
    borderTopStartRadius: radii.panel,
    borderTopEndRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  header: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
