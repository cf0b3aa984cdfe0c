import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInstant } from '../i18n/formatDates';
import { useLocale } from '../i18n/useLocale';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { typography } from '../theme/typography';
import AppText from './AppText';
import Column from './Column';
import { useFontScale } from './useFontScale';
import UserText from './UserText';

const DOT_SIZE = 16;

export interface TimelineEntry {
  id: string;
  title: string;
  author?: string;
  text?: string | null;
  /** Shown below the text. It can hold controls. */
  details?: ReactNode;
  createdAt: Date;
}

interface TimelineProps {
  entries: TimelineEntry[];
}

export default function Timeline({ entries }: TimelineProps): ReactNode {
  const { language } = useLocale();
  const titleLineHeight = typography.label.lineHeight * useFontScale();
  const dotOffset = (titleLineHeight - DOT_SIZE) / 2;
  return (
    <View testID="timeline">
      {entries.map((entry, index) => {
        const isLast = index === entries.length - 1;
        const dateText = formatInstant(entry.createdAt, 'dateTime', language);
        return (
          <View key={entry.id} accessible={!entry.details} style={styles.entry}>
            <View style={[styles.rail, { paddingTop: dotOffset }]}>
              <View style={styles.dot} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column isFlexible style={!isLast && styles.spaced}>
              <AppText variant="label">{entry.title}</AppText>
              <AppText variant="secondary">
                {entry.author ? `${entry.author} · ${dateText}` : dateText}
              </AppText>
              {entry.text ? <UserText selectable>{entry.text}</UserText> : null}
              {entry.details ? (
                <View style={styles.details}>{entry.details}</View>
              ) : null}
            </Column>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.sm },
  rail: { width: 24, alignItems: 'center', gap: 3 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.circle,
    borderWidth: 3,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primary,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  details: { paddingTop: spacing.sm },
  spaced: { paddingBottom: spacing.xxl },
});
