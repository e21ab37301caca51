import type { Locator, Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/preview/launchOptions';
import type { PreviewApi } from '../../dev/preview/previewApi';
import type { SimulatorState } from '../../dev/preview/simulator/simulator';
import { monitorPage, type PageMonitor } from './pageMonitor';
import { PREVIEW_PAGE_URL } from './server';
import { waitForIdle } from './waitForIdle';

/** The simulated time at which each test and scene starts. */
const START_TIME_MS = Date.UTC(2027, 5, 14, 15, 30);

const ACTION_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 90_000;
const FIELD_ROLES: Role[] = ['textbox', 'searchbox'];
const CONTROL_ROLES: Role[] = ['button', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'link', ...FIELD_ROLES];

type Role = Parameters<Page['getByRole']>[0];

/** A string matches the whole name. */
type Name = string | RegExp;

export type AppDriver = {
  page: Page;
  monitor: PageMonitor;
  /** Starts a new installation, past the welcome page unless `isFirstLaunch` is set. */
  open: (options?: LaunchOptions) => Promise<void>;
  /** Restarts the app with its data. */
  reload: () => Promise<void>;
  /** Runs `callback` in the browser, so it cannot use imports or outer variables. `argument` is serialized. */
  evaluate: <Result, Argument = undefined>(
    callback: (romer: PreviewApi, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ) => Promise<Result>;
  navigate: (...route: Parameters<PreviewApi['navigate']>) => Promise<void>;
  openTab: (...route: Parameters<PreviewApi['openTab']>) => Promise<void>;
  /** Taps the topmost visible control with this accessible name or text. */
  tap: (name: Name) => Promise<void>;
  fill: (label: Name, text: string) => Promise<void>;
  simulate: (changes: Partial<SimulatorState>) => Promise<void>;
  /** Matches a substring. */
  waitForText: (text: Name) => Promise<void>;
  waitForIdle: () => Promise<void>;
};

/** Covered screens and tabs stay in the DOM, under `aria-hidden`. */
function filterVisible(locator: Locator): Locator {
  return locator.filter({ visible: true }).and(locator.page().locator(':not([aria-hidden="true"] *)'));
}

function findByRoles(page: Page, roles: Role[], name: Name): Locator {
  return roles.map((role) => page.getByRole(role, { name, exact: true })).reduce((all, locator) => all.or(locator));
}

async function tapControl(page: Page, name: Name): Promise<void> {
  const controls = findByRoles(page, CONTROL_ROLES, name);
  const texts = filterVisible(page.getByText(name, { exact: true }));
  await controls.or(texts).last().waitFor();
  // Sheets and dialogs come last in the DOM.
  await ((await controls.count()) > 0 ? controls : texts).last().click();
  // A finger leaves no hover state.
  await page.mouse.move(-1, -1);
}

export async function createAppDriver(page: Page, snapshotName: string): Promise<AppDriver> {
  const monitor = monitorPage(page);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  // tsx wraps named functions in calls of __name, including those that page.evaluate serializes.
  await page.addInitScript('window.__name = (target) => target');

  async function runAction(action: Promise<unknown>): Promise<void> {
    await action;
    await waitForIdle(page);
  }

  async function waitForStartup(): Promise<void> {
    await page.locator('#splash:not([data-failed])').waitFor({ state: 'detached', timeout: LOAD_TIMEOUT_MS });
    const failure = await page.evaluate(() => document.getElementById('splash-message')?.textContent);
    if (failure) throw new Error(`The preview did not start: ${failure}`);
  }

  const evaluate: AppDriver['evaluate'] = async (callback, argument) => {
    const romer = await page.evaluateHandle(() => window.romer);
    return romer.evaluate(callback as never, argument);
  };

  async function runNavigation(navigate: () => Promise<void>): Promise<void> {
    await page.waitForFunction(() => window.romer.isNavigationReady());
    await runAction(navigate());
  }

  return {
    page,
    monitor,
    evaluate,
    open: async (options = {}) => {
      const simulator = { clockOffsetMs: START_TIME_MS - Date.now(), ...options.simulator };
      const query = new URLSearchParams({ snapshot: snapshotName, launch: JSON.stringify({ ...options, simulator }) });
      await page.goto(`${PREVIEW_PAGE_URL}?${query}`, { waitUntil: 'commit' });
      monitor.clear();
      await page.waitForLoadState();
      await waitForStartup();
      if (!options.isMapDeferred) await waitForIdle(page);
    },
    reload: async () => {
      await page.reload();
      await runAction(waitForStartup());
    },
    navigate: (...route) => runNavigation(() => evaluate((romer, values) => romer.navigate(...values), route)),
    openTab: (...route) => runNavigation(() => evaluate((romer, values) => romer.openTab(...values), route)),
    tap: (name) => runAction(tapControl(page, name)),
    fill: (label, text) => runAction(findByRoles(page, FIELD_ROLES, label).last().fill(text)),
    simulate: (changes) => runAction(evaluate((romer, state) => romer.simulator.setState(state), changes)),
    waitForText: (text) => filterVisible(page.getByText(text)).first().waitFor(),
    waitForIdle: () => waitForIdle(page),
  };
}
