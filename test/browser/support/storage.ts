import type { Page } from '@playwright/test';

/** Fills the browser's real storage to its last character. Resolves with a way to free it again. */
export async function fillStorage(page: Page) {
  await page.evaluate(() => {
    let filler = '';
    for (let more = 2 ** 23; more >= 1; more /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(more));
        filler += 'x'.repeat(more);
      } catch {
        // That much does not fit, but half of it may.
      }
    }
  });
  return () => page.evaluate(() => localStorage.removeItem('filler'));
}
