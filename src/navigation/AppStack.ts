import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AppRouteParams } from './AppRouteParams';

export const AppStack = createNativeStackNavigator<AppRouteParams>();

/** Gives each document its own screen, so that a link never inherits another document's typed reply. */
export function getRouteId({ params }: { params: object }): string {
  return JSON.stringify(params);
}
