import type { Coordinates } from '../../domain/geography/coordinates';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type PermissionName =
  'camera' | 'microphone' | 'location' | 'notifications';

export interface Permissions {
  /** Shows the system prompt if necessary. Resolves to true when granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Never shows a prompt. */
  hasPermission(
    name: Exclude<PermissionName, 'notifications'>,
  ): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface MeasuredPosition {
  coordinates: Coordinates;
  /** The radius of uncertainty. */
  accuracyMetres: number;
}

export interface Geolocation {
  /** Resolves to null when no position is available before the timeout. */
  getCurrentPosition(): Promise<MeasuredPosition | null>;
}

export interface DeepLinks {
  /** The URL that started the process, or null. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface CrashReporter {
  captureException(error: unknown): void;
}
