import { useNavigation } from '@react-navigation/native';
import { useRequireSignIn } from './useSession';

/** Returns a function that opens the booking flow. A guest signs in first. */
export function useStartBooking(): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return () => requireSignIn(() => navigation.navigate('ServicePicker', {}));
}
