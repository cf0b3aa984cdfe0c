import { Linking } from 'react-native';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that opens a `tel:`, `mailto:` or web URL in the phone's own app. */
export function useOpenUrl(): (url: string) => void {
  return useAsyncAction((url: string) => Linking.openURL(url)).execute;
}
