import { updateSettingsContract } from '../../../domain/settings/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { updateSettings } from './updateSettings';

export const settingsFeature: ServerFeature = {
  callables: [defineCallable(updateSettingsContract, updateSettings)],
};
