import { useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { DAY_MS } from '../../domain/dateTime';
import type { DevControls } from './devControls';
import ToolbarChip from './ToolbarChip';
import ToolbarSection from './ToolbarSection';

/** They reach reminders, automatic closing and the expiry of posts. */
const OFFSETS_IN_DAYS = [0, 1, 15, 61];

interface JobControlsProps {
  controls: DevControls;
}

export default function JobControls({
  controls,
}: JobControlsProps): ReactElement {
  const [statusText, setStatusText] = useState<string | null>(null);

  async function runJobs(offsetDays: number): Promise<void> {
    setStatusText('Running…');
    const failures = await controls
      .runAllJobs(offsetDays * DAY_MS)
      .catch(error => [String(error)]);
    setStatusText(failures.join('\n') || 'Every job finished.');
  }

  return (
    <ToolbarSection title="Run scheduled jobs">
      {OFFSETS_IN_DAYS.map(offsetDays => (
        <ToolbarChip
          key={offsetDays}
          label={offsetDays === 0 ? 'now' : `+${offsetDays} d`}
          onPress={() => runJobs(offsetDays)}
        />
      ))}
      {statusText !== null && (
        <Text numberOfLines={6} style={styles.status}>
          {statusText}
        </Text>
      )}
    </ToolbarSection>
  );
}

const styles = StyleSheet.create({
  status: { width: '100%', color: '#FFFFFF', fontSize: 13 },
});
