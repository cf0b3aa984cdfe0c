import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useDependencies } from '../../platform/DependenciesContext';

/** Keeps its children above the keyboard. It must start at the top of the screen or modal. */
export default function KeyboardPaddedView(props: ViewProps): ReactNode {
  const { KeyboardAvoidingView } = useDependencies().views;
  return <KeyboardAvoidingView {...props} />;
}
