import * as z from 'zod';

export const VERSION_PATTERN = /^\d{1,4}\.\d{1,4}\.\d{1,4}$/;
export const STORE_URL_PATTERN = /^https:\/\/[\w-]+(\.[\w-]+)+(\/\S*)?$/;

/**
 * Part of `settings/public`. The app also parses it alone, because an outdated
 * version may be unable to parse the other settings. An invalid value counts as absent.
 */
export const updatePolicySchema = z.object({
  minimumAppVersion: z.string().regex(VERSION_PATTERN).nullable().catch(null),
  androidStoreUrl: z.string().regex(STORE_URL_PATTERN).nullable().catch(null),
  iosStoreUrl: z.string().regex(STORE_URL_PATTERN).nullable().catch(null),
});

export type UpdatePolicy = z.infer<typeof updatePolicySchema>;

/** Converts a typed version with Latin digits, such as `v1,2`, to the form `1.2.0`. */
export function normaliseVersion(text: string): string {
  const [major, minor = '0', patch = '0', ...extraParts] = text
    .replace(/^v\s*/i, '')
    .split(/\s*[.,\u060C\u066B\u06D4]\s*/);
  return [major, minor, patch, ...extraParts].join('.');
}

/** Both versions match `VERSION_PATTERN`. */
export function isBelowMinimumVersion(
  version: string,
  minimumVersion: string,
): boolean {
  const minimumParts = minimumVersion.split('.');
  const firstDifference = version
    .split('.')
    .map((part, index) => Number(part) - Number(minimumParts[index]))
    .find(difference => difference !== 0);
  return firstDifference !== undefined && firstDifference < 0;
}
