import { createContext, useContext } from 'react';
import type { AppStores } from './appStores';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores requires a StoresProvider');
  }
  return stores;
}
