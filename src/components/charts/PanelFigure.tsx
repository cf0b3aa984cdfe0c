import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import AppText from '../AppText';
import Column from '../Column';
import FigureView from './FigureView';

interface PanelFigureProps {
  label: string;
  valueText: string;
  description: string;
  changeText?: string | null;
  note?: string | null;
  onPress?(): void;
}

/** An amber number in an `AdaptiveRow` of the dark summary panel. With large text, it follows its label. */
export default function PanelFigure({
  label,
  valueText,
  changeText,
  note,
  description,
  onPress,
}: PanelFigureProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isCentered = !isLargeText;
  return (
    <FigureView
      description={description}
      onPress={onPress}
      style={[styles.figure, isLargeText && styles.horizontal]}
    >
      <AppText
        variant="display"
        color="primary"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {valueText}
      </AppText>
      <Column style={styles.texts}>
        <AppText
          variant="caption"
          color="textInverseSecondary"
          isCentered={isCentered}
          style={onPress && styles.link}
        >
          {label}
        </AppText>
        {note ? (
          <AppText
            variant="caption"
            color="textInverseSecondary"
            isCentered={isCentered}
          >
            {note}
          </AppText>
        ) : null}
        {changeText ? (
          <AppText
            variant={isLargeText ? 'caption' : 'label'}
            color="textInverse"
            isCentered={isCentered}
            style={styles.change}
          >
            {changeText}
          </AppText>
        ) : null}
      </Column>
    </FigureView>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignSelf: 'stretch' },
  horizontal: {
    flexDirection: 'row-reverse',
    alignItems: 'baseline',
    paddingVertical: spacing.xs,
    gap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  change: { marginTop: 'auto', paddingTop: spacing.xs },
  link: { textDecorationLine: 'underline' },
});
