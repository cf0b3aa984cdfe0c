import type { Scenario } from '../scenario';
import { ADMINISTRATION_SCENARIOS } from './administrationScenarios';
import { ADMIN_SCENARIOS } from './adminScenarios';
import { API_KEY_SCENARIOS } from './apiKeyScenarios';
import { ASSIGNMENT_SCENARIOS } from './assignmentScenarios';
import { BOOKING_SCENARIOS } from './bookingScenarios';
import { CACHE_SCENARIOS } from './cacheScenarios';
import { CITIZEN_SCENARIOS } from './citizenScenarios';
import { CONFIRMATION_SCENARIOS } from './confirmationScenarios';
import { DISTRICT_SCENARIOS } from './districtScenarios';
import { DUPLICATE_SCENARIOS } from './duplicateScenarios';
import { FILING_SCENARIOS } from './filingScenarios';
import { FOLLOWING_SCENARIOS } from './followingScenarios';
import { MODERATION_SCENARIOS } from './moderationScenarios';
import { NOTICE_SCENARIOS } from './noticeScenarios';
import { OFFICER_SCENARIOS } from './officerScenarios';
import { POST_SCENARIOS } from './postScenarios';
import { QUEUE_SCENARIOS } from './queueScenarios';
import { RECEPTION_SCENARIOS } from './receptionScenarios';
import { REFUSAL_SCENARIOS } from './refusalScenarios';
import { SHARING_SCENARIOS } from './sharingScenarios';
import { SIGN_IN_SCENARIOS } from './signInScenarios';
import { STATISTICS_SCENARIOS } from './statisticsScenarios';
import { STORED_DATA_SCENARIOS } from './storedDataScenarios';
import { TELEPHONE_SCENARIOS } from './telephoneScenarios';
import { TEXT_SCENARIOS } from './textScenarios';
import { WIZARD_SCENARIOS } from './wizardScenarios';

export const SCENARIOS: Scenario[] = [
  ...SIGN_IN_SCENARIOS,
  // Precedes the scenarios that read citizen-a's messages and notifications.
  ...CACHE_SCENARIOS,
  ...WIZARD_SCENARIOS,
  ...FILING_SCENARIOS,
  ...FOLLOWING_SCENARIOS,
  ...CITIZEN_SCENARIOS,
  ...BOOKING_SCENARIOS,
  ...NOTICE_SCENARIOS,
  ...POST_SCENARIOS,
  ...SHARING_SCENARIOS,
  ...TEXT_SCENARIOS,
  ...QUEUE_SCENARIOS,
  ...OFFICER_SCENARIOS,
  ...ASSIGNMENT_SCENARIOS,
  ...DUPLICATE_SCENARIOS,
  ...TELEPHONE_SCENARIOS,
  ...RECEPTION_SCENARIOS,
  ...STATISTICS_SCENARIOS,
  ...ADMIN_SCENARIOS,
  ...ADMINISTRATION_SCENARIOS,
  ...MODERATION_SCENARIOS,
  ...DISTRICT_SCENARIOS,
  ...API_KEY_SCENARIOS,
  ...REFUSAL_SCENARIOS,
  ...STORED_DATA_SCENARIOS,
  ...CONFIRMATION_SCENARIOS,
];
