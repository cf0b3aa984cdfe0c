import { updateSettingsContract } from '../../../domain/settings/contracts';
import { createCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { updateSettings } from './updateSettings';

export function createSettingsFunctions(dependencies: ServerDependencies) {
  return {
    updateSettings: createCallable(
      dependencies,
      updateSettingsContract,
      updateSettings,
    ),
  };
}
