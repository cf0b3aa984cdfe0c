import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { colors, tones, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import AppButton, { type ButtonAction } from '../AppButton';
import AppIcon, { type IconName } from '../AppIcon';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Row from '../Row';

interface InlineNoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  actions?: ButtonAction[];
}

export default function InlineNotice({
  text,
  tone = 'info',
  icon,
  actions = [],
}: InlineNoticeProps): ReactNode {
  const isError = tone === 'danger';
  useScreenReaderMessage(isError ? text : null);
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[tones[tone].surface] }]}
    >
      <Row style={styles.message}>
        <AppIcon
          name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
          color={tones[tone].text}
        />
        <AppText
          variant="secondary"
          color={isError ? 'danger' : 'textBody'}
          role={isError ? 'alert' : undefined}
          style={styles.text}
        >
          {text}
        </AppText>
      </Row>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(action => (
            <AppButton
              key={action.label}
              variant="secondary"
              isCompact
              {...action}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.tile },
  message: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
