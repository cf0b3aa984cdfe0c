import {
  listTimeZonesContract,
  updateSettingsContract,
} from '../../../domain/settings/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { listTimeZones } from './timeZones';
import { updateSettings } from './updateSettings';

export const settingsFeature: ServerFeature = {
  callables: [
    defineCallable(updateSettingsContract, updateSettings),
    defineCallable(listTimeZonesContract, listTimeZones),
  ],
};
