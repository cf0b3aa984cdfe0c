import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { settingsInputSchema } from '../../../../domain/settings/contracts';
import { isAppOutdated } from '../../../utils/appVersion';

export type SettingsFormState = UseFormReturn<
  z.input<typeof settingsInputSchema>,
  unknown,
  z.output<typeof settingsInputSchema>
>;

/** Adds the checks that need the admin's own app version, or all of the fields. */
export function createSettingsFormSchema(
  storedMinimumAppVersion: string | null,
): typeof settingsInputSchema {
  return settingsInputSchema
    .refine(({ serviceArea }) => serviceArea !== '', {
      path: ['serviceArea'],
      params: { reason: 'boundary-required' },
      // By default, a missing `center` would skip this check.
      when: () => true,
    })
    .refine(
      ({ minimumAppVersion }) =>
        minimumAppVersion === storedMinimumAppVersion ||
        !isAppOutdated(minimumAppVersion),
      {
        path: ['minimumAppVersion'],
        params: { reason: 'app-version-too-new' },
      },
    )
    .refine(
      ({ minimumAppVersion, androidStoreUrl, iosStoreUrl }) =>
        !minimumAppVersion || androidStoreUrl || iosStoreUrl,
      { path: ['androidStoreUrl'], params: { reason: 'store-url-required' } },
    );
}
