import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { Language } from '../../domain/language';
import type { FakeDependencies } from '../fakes/createFakeDependencies';

export interface Scenario {
  name: string;
  /** The test account to sign in as, or null for a guest. */
  uid: string | null;
  /** Defaults to true. */
  hasOnboarded?: boolean;
  run(driver: ScenarioDriver): Promise<void>;
}

/** While a modal is open, `pressControl`, `fill` and `scrollToEnd` act only inside it. */
export interface ScenarioDriver {
  page: Page;
  language: Language;
  t: TFunction;
  /** Presses the topmost control whose accessible name equals, or else contains, `label`. */
  pressControl(label: string): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  scrollToEnd(): Promise<void>;
  openLink(url: string): Promise<void>;
  /** Waits for fonts, images and, unless `waitForIdle` is false, the end of loading states. */
  capture(name: string, options?: { waitForIdle?: boolean }): Promise<void>;
  /** Runs `callback` in the page, so it cannot use variables of the enclosing scope. */
  evaluateFakes<Result>(
    callback: (fakes: FakeDependencies) => Result | Promise<Result>,
  ): Promise<Result>;
}
