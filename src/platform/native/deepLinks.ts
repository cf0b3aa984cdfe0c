import { Linking } from 'react-native';
import type { DeepLinks, Unsubscribe } from '../device';

export const deepLinks: DeepLinks = {
  async getInitialUrl(): Promise<string | null> {
    return (await Linking.getInitialURL()) ?? null;
  },

  subscribe(listener): Unsubscribe {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
