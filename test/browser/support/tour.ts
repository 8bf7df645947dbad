import type { App } from './app';
import { deviceWithConflicts, type Plan } from './projects';
import { fillStorage } from './storage';
import { expect } from './test';

/** Called at each stop of a tour. */
export type Look = (place: string) => Promise<void>;
type Tour = (app: App, look: Look, project: Plan) => Promise<void>;

function visitor(app: App, look: Look) {
  /** Presses its way to a sheet, looks at it and at whatever is `inside`, and closes it. */
  return async (way: (string | RegExp)[], title: string | RegExp, inside?: () => Promise<void>) => {
    await app.press(...way);
    await expect(app.sheet(title)).toBeVisible();
    await look(String(title));
    await inside?.();
    await app.page.keyboard.press('Escape');
    await expect(app.sheet(title)).toBeHidden();
  };
}

const firstLaunch: Tour = async (app, look) => {
  const visit = visitor(app, look);
  await app.page.goto('/');
  await expect(app.heading('No projects yet')).toBeVisible();
  await look('empty Dashboard');
  await app.button('New Project').last().click();
  await app.fill({ 'Target rows': 'abc' });
  await app.press('Save');
  await expect(app.text('Give the project a name.')).toBeVisible();
  await look('New Project with errors');
  await visit(['Close'], 'Discard your changes?');
  await app.save({ Name: 'Scarf', 'Target rows': '' });
  await look('new Counter');
  await visit(['Set up repeat'], 'Set up a repeat');
  await visit(['Steps'], 'Steps', () => visit(['Add step'], 'New step'));
  await visit(['Markers'], 'Markers');
  await visit(['More', 'History'], 'History');
  await app.press('More', 'Edit project', 'Delete project', 'Delete');
  await app.tab('Settings').click();
  await look('Settings');
  await visit([/^Voice language/], 'Voice language');
  await visit([/^Deleted projects/], 'Deleted projects');
  await app.signIn(`${crypto.randomUUID()}@example.com`);
  await look('Settings, signed in');
  await visit(['Delete account'], 'Delete your account?');
};

const sheets: Tour = async (app, look, project) => {
  const visit = visitor(app, look);
  await app.open({ ...project, piecesTarget: 12 }, project);
  await app.tap();
  await look('Counter');
  await visit([/Up next/], 'Instructions');
  await visit([/^Repeat, /], 'Change the repeat');
  await visit(['Steps'], 'Steps', () =>
    visit([/^Edit Row 1:/], 'Edit step', () => visit(['Delete step'], /^Delete/)),
  );
  await visit(['Markers'], 'Markers', () => visit([/^Edit /], 'Edit marker'));
  await visit(['Counters'], 'Counters', async () => {
    await visit(['Reset Row'], 'Reset Row?');
    await visit(['Edit Stitches'], 'Edit counter');
  });
  await visit(['More'], project.name!);
  await visit(['More', 'Edit project'], 'Edit Project', () => visit(['Delete project'], /^Delete/));
  await visit(['More', 'Go to row'], 'Go to row');
  await visit(['Undo', 'More', 'History'], 'History');
  await app.press('Back');
  await look('Dashboard');
};

const banners: Tour = async (app, look, project) => {
  const visit = visitor(app, look);
  async function banner(text: string) {
    await expect(app.banner).toContainText(text);
    await look(text);
  }
  const row = project.row! + 2;
  await app.open({ ...project, piecesTarget: 12, repeat: { rows: 2, repeats: 1, startsAfter: row - 2 } });
  await app.tap();
  await banner(project.markers![0]!.label);
  await app.press('Dismiss');
  await app.tap();
  await banner('Repeats complete');
  await app.press('Dismiss', 'Voice');
  await app.say('what is for dinner');
  await expect(app.bigButton).toContainText("Didn't catch that");
  await look('listening');
  await app.press('Lock');
  await look('locked');
  await app.button('Lock').press('Enter');
  await app.page.evaluate(() => (device.language = 'downloadable'));
  await app.press('Voice', 'Voice');
  await banner('on this device first');
  await app.page.evaluate(() => (device.language = 'unavailable'));
  await app.press('Voice');
  await banner('No on-device speech recognition');
  await app.page.evaluate(() => (device.microphone = 'denied'));
  await app.press('Voice');
  await banner('microphone permission');
  await app.press('Dismiss', 'More', 'Finish project');
  await banner('Read-only');
  await visit(['Steps'], 'Steps');
  await visit(['More'], project.name!);
  await app.press('Reopen project');
  await fillStorage(app.page);
  await app.tap();
  await banner('storage is full');
};

const conflicts: Tour = async (app, look, project) => {
  const { device: tablet, counted, edited } = await deviceWithConflicts(project);
  await app.load(tablet);
  await app.page.goto(`/project/${counted}`);
  await expect(app.banner).toContainText('Counted on two devices');
  await look('conflict banner');
  await app.page.goto(`/project/${edited}`);
  await visitor(app, look)(['Compare'], 'Edited on two devices');
};

/** Between them, these stop at every screen, sheet, banner and confirmation. */
export const TOURS = Object.entries({ 'a first launch': firstLaunch, sheets, banners, conflicts });

export const USUAL: Plan = {
  name: 'Baby blanket',
  notes: '5 mm hook, sage and cream',
  targetRows: 120,
  row: 45,
  repeat: { rows: 4, repeats: 30, startsAfter: 0 },
  steps: [
    ['Ch 3, turn. Shell in each ch-1 space.', 1],
    ['Ch 1, turn. Sc in each st.', 2, 46],
    ['Ch 3, turn. Dc in each st.', 47, 120],
  ],
  markers: [{ label: 'Change to cream', row: 46 }],
};

const LONG_STEP = 'Ch 3, (2 dc, ch 1, 2 dc) in next sp. '.repeat(14).slice(0, 500);

export const LONGEST: Plan = {
  name: 'Grandmother’s heirloom christening blanket with picot edging',
  targetRows: 12_000,
  row: 9998,
  repeat: { rows: 4, repeats: 3000, startsAfter: 0 },
  steps: [
    [LONG_STEP, 1],
    [LONG_STEP, 2, 9999],
    [LONG_STEP, 10_000, 12_000],
  ],
  markers: [{ label: 'Change to the cream-white yarn', row: 9999, stitch: 120 }],
  counters: ['Decreases along the left edges'],
};
