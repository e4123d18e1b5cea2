import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import type { Settings } from '@/constants/settings';

import type { LaunchOptions } from '../../dev/browser/launchOptions';
import { FIRST_DAY } from '../../dev/demo/scenarios';

export { FIRST_DAY, TEN_WEEKS_INTO_PREP } from '../../dev/demo/scenarios';
export { expect };

/** A Monday in Berlin, 25 minutes before the reference profile's third meal. */
const DEFAULT_TIME = '2027-03-08T13:05:00+01:00';

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

export interface DisplayOptions {
  textScale: Settings['textScale'];
}

interface AppFixtures {
  /** Opens the app on `scenario` (`FIRST_DAY` by default), with the clock running from `time`. */
  openApp: (options?: Partial<LaunchOptions> & { path?: string; time?: string }) => Promise<void>;
  /** Saves `.cache/screenshots/<project>/<name>.png` and checks labels and contrast. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = baseTest.extend<DisplayOptions & AppFixtures>({
  textScale: [1, { option: true }],

  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // The browser itself logs each failed request, which the offline flows cause on purpose.
      const isRequestFailure = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
    });
    await runTest(page);
    expect(errors, 'console errors').toEqual([]);
  },

  openApp: async ({ page, textScale }, runTest) => {
    await runTest(async ({ path = '/', time = DEFAULT_TIME, ...options } = {}) => {
      const launchOptions: LaunchOptions = { scenario: FIRST_DAY, textScale, ...options };
      const query = new URLSearchParams({ launch: JSON.stringify(launchOptions) });
      await page.clock.install({ time });
      await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
      await page.getByRole('main').getByText(/\w/).filter({ visible: true }).first().waitFor();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    });
  },

  captureScreen: async ({ page }, runTest, { project }) => {
    await runTest(async (name) => {
      const { violations } = await new AxeBuilder({ page })
        .withRules(ACCESSIBILITY_RULES)
        .setLegacyMode()
        .analyze();
      await page.screenshot({ path: `.cache/screenshots/${project.name}/${name}.png` });
      const failures = violations.flatMap(({ nodes }) =>
        nodes.map((node) => `${node.failureSummary} ${node.html}`),
      );
      expect.soft(failures, `accessibility of ${name}`).toEqual([]);
    });
  },
});
