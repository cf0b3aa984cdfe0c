import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import AppText from '../AppText';
import FigureView from './FigureView';

interface PanelFigureProps {
  label: string;
  valueText: string;
  description: string;
  changeText?: string | null;
  note?: string | null;
  onPress?(): void;
}

/** One of the amber numbers in a row of the dark summary panel. */
export default function PanelFigure({
  label,
  valueText,
  changeText,
  note,
  description,
  onPress,
}: PanelFigureProps): ReactNode {
  return (
    <FigureView
      description={description}
      onPress={onPress}
      style={styles.figure}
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
      <AppText
        variant="caption"
        color="textInverseSecondary"
        isCentered
        style={onPress && styles.link}
      >
        {label}
      </AppText>
      {note ? (
        <AppText variant="caption" color="textInverseSecondary" isCentered>
          {note}
        </AppText>
      ) : null}
      {changeText ? (
        <AppText
          variant="label"
          color="textInverse"
          isCentered
          style={styles.change}
        >
          {changeText}
        </AppText>
      ) : null}
    </FigureView>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignSelf: 'stretch' },
  change: { marginTop: 'auto', paddingTop: spacing.xs },
  link: { textDecorationLine: 'underline' },
});
