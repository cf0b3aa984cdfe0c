import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { PermissionName } from '../../src/platform/device';
import { UPLOAD_MODES, type UploadMode } from '../fakes/fakeMediaStore';
import { TEST_ACCOUNTS } from '../testAccounts';
import type { DevControls } from './devControls';
import JobControls from './JobControls';
import ToolbarChip from './ToolbarChip';
import ToolbarSection from './ToolbarSection';
import { useLatestSmsCode } from './useLatestSmsCode';

const PERMISSION_NAMES: PermissionName[] = [
  'camera',
  'microphone',
  'location',
  'notifications',
];

interface DevToolbarProps {
  controls: DevControls;
  isInitiallyExpanded: boolean;
}

export default function DevToolbar({
  controls,
  isInitiallyExpanded,
}: DevToolbarProps): ReactElement {
  const smsCode = useLatestSmsCode();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [isOnline, setIsOnline] = useState(true);
  const [isDroppingResponse, setIsDroppingResponse] = useState(false);
  const [denials, setDenials] = useState<
    Partial<Record<PermissionName, boolean>>
  >({});
  const [uploadMode, setUploadMode] = useState<UploadMode>('succeed');
  const [signInError, setSignInError] = useState<string | null>(null);

  function switchAccount(uid: string): void {
    setSignInError(null);
    controls.switchAccount(uid).catch(error => setSignInError(String(error)));
  }

  function toggleNetwork(): void {
    controls.setOnline(!isOnline);
    setIsOnline(!isOnline);
  }

  async function dropNextResponse(): Promise<void> {
    if (!isDroppingResponse) {
      setIsDroppingResponse(true);
      await controls.dropNextResponse();
      setIsDroppingResponse(false);
    }
  }

  function toggleDenial(name: PermissionName): void {
    controls.setDenied(name, !denials[name]);
    setDenials({ ...denials, [name]: !denials[name] });
  }

  function selectUploadMode(mode: UploadMode): void {
    controls.setUploadMode(mode);
    setUploadMode(mode);
  }

  if (!isExpanded) {
    return (
      <ToolbarChip
        label={smsCode ? `Dev\n${smsCode.code}` : 'Dev'}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <View style={styles.toolbar}>
      <ToolbarSection title="Last SMS code">
        <Text selectable style={styles.text}>
          {smsCode ? `${smsCode.code} to ${smsCode.phone}` : 'None'}
        </Text>
      </ToolbarSection>
      <ToolbarSection title="Sign in as">
        {TEST_ACCOUNTS.map(({ uid }) => (
          <ToolbarChip
            key={uid}
            label={uid}
            onPress={() => switchAccount(uid)}
          />
        ))}
        {signInError !== null && <Text style={styles.text}>{signInError}</Text>}
      </ToolbarSection>
      <ToolbarSection title="Network">
        <ToolbarChip
          label="offline"
          isChecked={!isOnline}
          onPress={toggleNetwork}
        />
        <ToolbarChip
          label="drop next response"
          isChecked={isDroppingResponse}
          onPress={dropNextResponse}
        />
      </ToolbarSection>
      <ToolbarSection title="Deny permission">
        {PERMISSION_NAMES.map(name => (
          <ToolbarChip
            key={name}
            label={name}
            isChecked={denials[name] ?? false}
            onPress={() => toggleDenial(name)}
          />
        ))}
      </ToolbarSection>
      <ToolbarSection title="Uploads">
        {UPLOAD_MODES.map(mode => (
          <ToolbarChip
            key={mode}
            label={mode}
            isChecked={mode === uploadMode}
            onPress={() => selectUploadMode(mode)}
          />
        ))}
      </ToolbarSection>
      <JobControls controls={controls} />
      <ToolbarChip label="Hide" onPress={() => setIsExpanded(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: 290,
    gap: 12,
    padding: 12,
    borderRadius: 12,
    backgroundColor: '#0F172A',
  },
  text: { color: '#FFFFFF', fontSize: 16 },
});
