import { DEMO_PROJECT_ID } from '../emulators/emulatorConfig';
import { clearEmulators } from '../seed/clearEmulators';
import { createEmulatorContext } from '../seed/createEmulatorContext';
import { seedDemoData } from '../seed/seedDemoData';
import { seedGovernorate } from '../seed/seedGovernorate';
import type { Scenario } from './scenario';
import { SCENARIOS } from './scenarios/allScenarios';
import { EMPTY_STATE_SCENARIOS } from './scenarios/emptyStateScenarios';

const NAME_LENGTHS = { nameAr: 80, nameEn: 80 };

const MAX_LENGTHS_BY_COLLECTION: Record<string, Record<string, number>> = {
  announcements: { titleAr: 120, titleEn: 120 },
  appointments: {
    displayName: 60,
    'serviceName.nameAr': 80,
    'serviceName.nameEn': 80,
  },
  categories: NAME_LENGTHS,
  complaints: { title: 80, displayName: 60 },
  departments: NAME_LENGTHS,
  lostFoundPosts: { title: 80, description: 1000 },
  officeClosures: { reason: 120 },
  publicComplaints: { title: 80, description: 2000 },
  publicPosts: { title: 80, description: 1000 },
  services: NAME_LENGTHS,
  supportTickets: { subject: 80, displayName: 60 },
  threads: { contextTitle: 80 },
  users: { displayName: 60 },
};

async function seedEmptyGovernorate(): Promise<void> {
  await clearEmulators(DEMO_PROJECT_ID);
  await seedGovernorate(createEmulatorContext(DEMO_PROJECT_ID));
}

/** Repeats the demo data's names and titles up to their length limits. */
async function seedLongestText(): Promise<void> {
  await seedDemoData();
  const { firestore } = createEmulatorContext(DEMO_PROJECT_ID);
  const batch = firestore.batch();
  for (const [collectionId, maxLengths] of Object.entries(
    MAX_LENGTHS_BY_COLLECTION,
  )) {
    for (const snapshot of (await firestore.collection(collectionId).get())
      .docs) {
      const changes = Object.entries(maxLengths).map(([field, maxLength]) => {
        const text: string | null = snapshot.get(field);
        return [field, text && text.padEnd(maxLength, ` ${text}`)];
      });
      batch.update(snapshot.ref, Object.fromEntries(changes));
    }
  }
  await batch.commit();
}

export const DATA_SETS = {
  demo: { seedData: seedDemoData, scenarios: SCENARIOS },
  empty: { seedData: seedEmptyGovernorate, scenarios: EMPTY_STATE_SCENARIOS },
  longest: { seedData: seedLongestText, scenarios: SCENARIOS },
} satisfies Record<
  string,
  { seedData(): Promise<void>; scenarios: Scenario[] }
>;
