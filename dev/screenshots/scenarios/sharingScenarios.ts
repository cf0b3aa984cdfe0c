import {
  buildAppUrl,
  buildSharePageUrl,
  type SharedItemType,
} from '../../../domain/sharing/shareUrls';
import {
  DEMO_PROJECT_ID,
  EMULATOR_FUNCTIONS_URL,
} from '../../emulators/emulatorConfig';
import { createEmulatorContext } from '../../seed/createEmulatorContext';
import type { Scenario } from '../scenario';

/** Shares the first item of `collectionId` that has a value in `photoField`, and opens its page. */
function buildSharingScenario(
  itemType: SharedItemType,
  collectionId: string,
  photoField: string,
): Scenario {
  return {
    name: `sharing-${itemType}`,
    uid: null,
    async run({ t, page, pressControl, openLink, evaluateFakes, capture }) {
      const { firestore } = createEmulatorContext(DEMO_PROJECT_ID);
      const { docs } = await firestore.collection(collectionId).get();
      const [{ id: itemId }] = docs.filter(
        snapshot => [snapshot.get(photoField) ?? []].flat().length > 0,
      );
      await openLink(buildAppUrl({ itemType, itemId }));
      await pressControl(t('common.share'));
      await capture(`sharing-${itemType}-screen`);
      const [sharedText] = await evaluateFakes(
        fakes => fakes.fileSharing.sharedTexts,
      );
      await page.goto(sharedText.split('\n')[1]);
      await capture(`sharing-${itemType}-page`);
    },
  };
}

export const SHARING_SCENARIOS: Scenario[] = [
  buildSharingScenario('complaints', 'publicComplaints', 'resolutionPhoto'),
  buildSharingScenario('announcements', 'announcements', 'attachments'),
  buildSharingScenario('posts', 'publicPosts', 'attachments'),
  {
    name: 'sharing-not-found',
    uid: null,
    async run({ page, language, capture }) {
      await page.goto(
        buildSharePageUrl(
          EMULATOR_FUNCTIONS_URL,
          { itemType: 'posts', itemId: 'absent' },
          language,
        ),
      );
      await capture('sharing-not-found-page');
    },
  },
];
