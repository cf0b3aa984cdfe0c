import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import App from '../../App';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import { PREFERENCES_STORAGE_KEY } from '../../src/stores/preferencesStore';

interface PreviewRootProps {
  dependencies: AppDependencies;
  initialPreferencesJson: string | null;
}

/** react-native-web resolves start and end from a `dir` prop, where a phone uses the `direction` style. */
export default function PreviewRoot({
  dependencies,
  initialPreferencesJson,
}: PreviewRootProps): ReactNode {
  const [preferencesJson, setPreferencesJson] = useState(
    initialPreferencesJson,
  );
  const [observedDependencies] = useState<AppDependencies>({
    ...dependencies,
    storage: {
      ...dependencies.storage,
      setItem(key, value) {
        if (key === PREFERENCES_STORAGE_KEY) {
          setPreferencesJson(value);
        }
        return dependencies.storage.setItem(key, value);
      },
    },
  });
  const webProps = {
    dir: JSON.parse(preferencesJson ?? '{}').language === 'en' ? 'ltr' : 'rtl',
  };
  return (
    <View {...webProps} style={styles.root}>
      <App dependencies={observedDependencies} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
