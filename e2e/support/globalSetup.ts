import { chromium, type FullConfig } from '@playwright/test';

const COLD_BUNDLE_TIMEOUT_MS = 480_000;

/** Loads the preview once, so that no test's timeout includes bundling. */
export default async function warmUpBundler({ projects }: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = projects[0]?.use ?? {};
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    page.setDefaultTimeout(COLD_BUNDLE_TIMEOUT_MS);
    const pageError = new Promise((_, reject) => page.on('pageerror', reject));
    const firstRender = page.goto('/').then(() => page.getByRole('main').waitFor());
    await Promise.race([firstRender, pageError]);
  } finally {
    await browser.close();
  }
}
