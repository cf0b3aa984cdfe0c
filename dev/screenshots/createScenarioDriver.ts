import path from 'node:path';
import type { Locator, Page } from 'playwright-core';
import type { Language } from '../../domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import type { ScenarioDriver } from './scenario';

type Role = Parameters<Page['getByRole']>[0];

const PRESSABLE_ROLES: Role[] = [
  'button',
  'tab',
  'radio',
  'link',
  'switch',
  'checkbox',
];
const INPUT_ROLES: Role[] = ['textbox', 'searchbox'];

/** Returns the topmost modal, or the body when none is open. */
function getActiveLayer(page: Page): Locator {
  return page.locator('body, [aria-modal="true"]:visible').last();
}

async function findControl(
  page: Page,
  roles: Role[],
  name: string,
): Promise<Locator> {
  const [exactMatches, partialMatches] = [true, false].map(exact =>
    roles
      .map(role => getActiveLayer(page).getByRole(role, { name, exact }))
      .reduce((union, locator) => union.or(locator)),
  );
  await partialMatches
    .last()
    .waitFor()
    .catch(cause => {
      throw new Error(
        `No visible control has name=${name} and role=${roles.join('|')}`,
        { cause },
      );
    });
  return (
    (await exactMatches.count()) > 0 ? exactMatches : partialMatches
  ).last();
}

/** Sends no position, like a screen reader, because two immediate clicks at one position are a double tap. */
async function activateControl(control: Locator): Promise<void> {
  // Waits until the control is enabled, stationary and uncovered.
  await control.click({ trial: true });
  await control.evaluate((element: HTMLElement) => {
    document.querySelector<HTMLElement>(':focus')?.blur();
    element.click();
  });
}

async function waitUntilIdle(page: Page): Promise<void> {
  await page
    .locator(
      ':is([role="progressbar"], [aria-busy="true"]):not([aria-hidden="true"] *):visible',
    )
    .first()
    .waitFor({ state: 'detached' });
}

async function waitForAssets(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => image.complete),
  );
}

export function createScenarioDriver(
  page: Page,
  language: Language,
  outputDirectory: string,
): ScenarioDriver {
  return {
    page,
    language,
    t: createI18n(language).t,
    async pressControl(label) {
      await activateControl(await findControl(page, PRESSABLE_ROLES, label));
    },
    async fill(label, text) {
      const input = await findControl(page, INPUT_ROLES, label);
      await input.fill(text);
    },
    waitForText: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    async scrollToEnd() {
      await waitUntilIdle(page);
      await getActiveLayer(page).evaluate(layer => {
        for (const element of layer.querySelectorAll('div')) {
          if (
            ['auto', 'scroll'].includes(getComputedStyle(element).overflowY)
          ) {
            element.scrollTop = element.scrollHeight;
          }
        }
      });
    },
    openLink: url =>
      page.evaluate(link => window.jiwarFakes.deepLinks.openUrl(link), url),
    async capture(name, { waitForIdle = true } = {}) {
      if (waitForIdle) {
        await waitUntilIdle(page);
      }
      await waitForAssets(page);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.png`),
        animations: 'disabled',
      });
    },
    async evaluateFakes(callback) {
      const fakes = await page.evaluateHandle(() => window.jiwarFakes);
      return fakes.evaluate(callback);
    },
  };
}
