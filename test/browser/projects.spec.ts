import { expect, test } from './support/test';

test('a first launch is empty, and three taps count the first row', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.heading('No projects yet')).toBeVisible();
  await app.button('New Project').first().tap();
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Scarf');
  await app.button('Save').tap();
  await app.bigButton.tap();
  await app.expectRow(1);
});

test('a new project starts at row 0 and 0%, and its card follows each change', async ({ app, page }) => {
  await page.goto('/');
  await app.create({ Name: 'Baby blanket', 'Target rows': '120' });
  await app.expectRow(0);
  await app.press('Back', 'Baby blanket, row 0, 0%');
  await app.tap(6);
  await app.press('More', 'Edit project');
  await app.choice('Type').selectOption('Shawl');
  await app.save({ Name: 'Shawl <b>', 'Target rows': '12', Notes: '5 mm hook' });
  await app.press('Back', 'Shawl <b>, row 6, 50%', 'More');
  await expect(app.text('5 mm hook')).toBeVisible();
  await app.press('Edit project');
  await expect(app.choice('Type')).toHaveValue('shawl');
});

test('cards go by last worked, and each project keeps its own count', async ({ app, page }) => {
  await app.seed({ name: 'Hat', row: 3 }, { name: 'Shawl', row: 7 }, { name: 'Whale', row: 1 });
  await page.goto('/');
  await expect(app.button(/, row/)).toContainText([/Today.*Whale/, 'Shawl', 'Hat']);
  await app.card('Hat').click();
  await app.tap();
  await app.press('Back');
  await expect(app.button(/, row/)).toContainText([/Today.*HatRow 4/, 'WhaleRow 1', 'ShawlRow 7']);
});

test('a paused project moves to its chip, and counting resumes it', async ({ app }) => {
  await app.open({ row: 5 });
  await app.press('More', 'Pause project', 'Back');
  await expect(app.text(/No active projects/)).toBeVisible();
  await app.press('Paused', 'Baby blanket, row 5');
  await app.tap();
  await app.press('Back');
  await expect(app.card('Baby blanket')).toContainText('Today');
});

test('a finished project is read-only until it is reopened', async ({ app, page }) => {
  await app.open({ row: 5, piecesTarget: 2, steps: [['Sc', 1]], markers: [{ label: 'Join', row: 9 }] });
  await app.press('More', 'Finish project', 'Back', 'Finished', /^Baby blanket/);
  for (const name of [/^Add one/, 'Undo', 'Subtract one', 'Voice'])
    await expect(app.button(name)).toBeDisabled();
  await expect(app.button(/Piece done|Set up repeat/)).toHaveCount(0);
  await app.tap();
  await page.keyboard.press('PageDown');
  for (const list of ['Steps', 'Markers', 'Counters', 'More']) {
    await app.press(list);
    await expect(app.sheet()).toBeVisible();
    await expect(app.sheet().getByRole('button', { name: /^(Add|Edit|Reset|Move|Go to)/ })).toHaveCount(0);
    await app.press('Close');
  }
  await app.press('Reopen project');
  await app.tap();
  await app.expectRow(6);
});

test('deleting asks first, and Settings restores the project with its count', async ({ app }) => {
  await app.open({ row: 5 });
  await app.press('More', 'Edit project', 'Delete project', 'Cancel');
  await app.fill({ Notes: 'Not saved' });
  await app.press('Delete project', 'Delete');
  await expect(app.heading('No projects yet')).toBeVisible();
  await app.tab('Settings').click();
  await app.press(/^Deleted projects/, 'Restore Baby blanket', 'Close');
  await app.tab('Dashboard').click();
  await app.press('Baby blanket, row 5');
  await app.tap();
  await app.expectRow(6);
});
