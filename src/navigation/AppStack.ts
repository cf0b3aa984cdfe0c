import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AppRouteParams } from './AppRouteParams';

export const AppStack = createNativeStackNavigator<AppRouteParams>();
