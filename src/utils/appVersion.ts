import { isBelowMinimumVersion } from '../../domain/settings/updatePolicy';
import { version } from '../../package.json';

/** A release embeds its bundle, so this is the installed version. A test keeps the native projects equal to it. */
export const APP_VERSION: string = version;

export function isAppOutdated(minimumAppVersion: string | null): boolean {
  return (
    minimumAppVersion !== null &&
    isBelowMinimumVersion(APP_VERSION, minimumAppVersion)
  );
}
