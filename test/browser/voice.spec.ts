import { FOUR_BY_EIGHT } from './support/projects';
import { expect, TABLET, test } from './support/test';

test('“next row” counts, is said back and is marked as voice, and “undo” reverts it', async ({ app }) => {
  await app.open();
  await app.press('Voice');
  await expect(app.bigButton).toContainText(/Listening.*next row.*stop listening/);
  await app.say('Next row.');
  await app.expectRow(1);
  await expect(app.bigButton).toContainText('Heard “Next row.”');
  await app.press('More', 'History');
  await expect(app.sheet('History')).toContainText('· Voice');
  await app.press('Close');
  await app.say('undo');
  await app.expectRow(0);
  await app.say('undo');
  await expect(app.bigButton).toContainText('Nothing to undo');
  await app.expectDevice('spoken').toEqual(['Row 1', 'Row 0', expect.stringMatching(/nothing to undo/i)]);
});

test('talk, a doubtful phrase and an unfinished one change nothing, and taps still count', async ({
  app,
}) => {
  await app.open({ row: 9, repeat: FOUR_BY_EIGHT });
  await app.press('Voice');
  await app.say('next', { isFinal: false });
  await app.say('next week is fine');
  await app.say('next row', { confidence: 0.5 });
  await expect(app.bigButton).toContainText("Didn't catch that");
  await app.text(/^Listening/).tap();
  await app.expectRow(10);
  await app.say('back');
  await app.expectRow(9);
  await app.say('next repeat');
  await app.expectRow(12);
  await app.say('stop listening');
  await expect(app.button('Voice')).toHaveAttribute('aria-pressed', 'false');
  await app.expectDevice('listening').toBeNull();
});

test('a denied microphone is explained, and the counter still works by touch', async ({ app, page }) => {
  await app.open({ markers: [{ label: 'Join', row: 2 }] });
  await page.evaluate(() => (device.microphone = 'denied'));
  await app.press('Voice');
  await expect(app.banner).toContainText(/microphone permission.*settings/);
  await app.tap(2);
  await expect(app.banner).toHaveText('Row 2: Join');
  await app.press('Voice');
  await expect(app.text(/microphone permission/)).toBeVisible();
  await page.evaluate(() => (device.microphone = 'granted'));
  await app.press('Voice');
  await app.say('next');
  await app.expectRow(3);
});

test('a chosen language is downloaded first, and then understood', async ({ app, page }) => {
  await app.seed({});
  await page.goto('/settings');
  await page.evaluate(() => (device.language = 'downloadable'));
  await app.toggle('Say the count aloud').click();
  await app.press(/^Voice language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await app.tab('Dashboard').click();
  await app.press(/^Baby blanket/, 'Voice', 'Download');
  await expect(app.bigButton).toContainText('Downloading');
  await page.evaluate(() => device.finishDownload());
  await app.say('Nächste Reihe');
  await app.expectRow(1);
  await app.expectDevice('listening').toBe('de-DE');
  await app.expectDevice('spoken').toEqual([]);
});

test('an interruption pauses voice, and a browser with no recognizer says why', async ({ app, page }) => {
  await app.open();
  await app.press('Voice');
  await expect(app.bigButton).toContainText('Listening');
  await page.evaluate(() => device.fail('interrupted'));
  await expect(app.bigButton).toContainText('Paused');
  await app.press('Voice');
  await expect(app.bigButton).toContainText('Listening');
  await page.evaluate(() => Reflect.deleteProperty(window, 'SpeechRecognition'));
  await app.press('Voice', 'Voice');
  await expect(app.banner).toContainText('no on-device speech recognition');
  await expect(app.button('Voice')).toHaveAttribute('aria-pressed', 'false');
});

test('leaving, switching project or finishing turns the microphone off', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  await app.open({ name: 'Hat' }, { name: 'Shawl' });
  for (const way of [['Back'], ['Hat, row 0'], ['More', 'Finish project']]) {
    await app.press('Shawl, row 0', 'Voice');
    await app.expectDevice('listening').toBe('en-US');
    await app.press(...way);
    await app.expectDevice('listening').toBeNull();
  }
});
