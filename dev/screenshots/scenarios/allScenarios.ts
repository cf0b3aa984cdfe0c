import type { Scenario } from '../scenario';
import { SIGN_IN_SCENARIOS } from './signInScenarios';
import { WIZARD_SCENARIOS } from './wizardScenarios';

export const SCENARIOS: Scenario[] = [
  ...SIGN_IN_SCENARIOS,
  ...WIZARD_SCENARIOS,
];
