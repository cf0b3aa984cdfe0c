import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLocale } from '../i18n/useLocale';

/** Sets the layout direction. The app's root and the content of each `Modal` need one. */
export default function DirectionalView({
  style,
  ...viewProps
}: ViewProps): ReactNode {
  const { direction } = useLocale();
  return <View {...viewProps} style={[style, { direction }]} />;
}
