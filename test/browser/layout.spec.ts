import { expect, ON_ITS_SIDE, SMALL_PHONE, test } from './support/test';
import { LONGEST, TOURS, USUAL } from './support/tour';

test.use({ reducedMotion: 'reduce' });

/** Runs in the page, on the topmost sheet or else the screen. */
function layoutFaults() {
  const top = [...document.querySelectorAll('[aria-modal]:not([aria-hidden=true])')].at(-1) ?? document.body;
  const shown = (selector: string) =>
    [...top.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.parentElement!.closest('[aria-hidden=true]'),
    );
  const faults: string[] = [];
  const fault = (element: Element, what: string) =>
    faults.push(`${(element.ariaLabel ?? element.textContent).slice(0, 40)} ${what}`);

  for (const control of shown(
    'button, input, textarea, select, [role=button], [role=switch], [role=tab], [role=radio]',
  )) {
    control.scrollIntoView({ block: 'center' });
    const { left, right, top: y, width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < 44) fault(control, `is ${width} by ${height}`);
    if (left < 0 || right > innerWidth) fault(control, 'runs off the side');
    const hit = document.elementFromPoint(left + width / 2, y + height / 2);
    if (!control.contains(hit) && !control.matches(':disabled'))
      fault(control, `is under ${hit?.outerHTML.slice(0, 200)}`);
  }

  // Names and instructions may end in an ellipsis. Every other text has to fit whole.
  for (const text of shown('[dir=auto]:not(input, textarea)')) {
    if (getComputedStyle(text).textOverflow === 'ellipsis') continue;
    const range = document.createRange();
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    const line = text.getBoundingClientRect();
    const room = text.closest('button, [role=button]')?.getBoundingClientRect() ?? line;
    const spill = [
      room.left - ink.left,
      ink.right - room.right,
      room.top - line.top,
      line.bottom - room.bottom,
    ];
    // A space at the end of a line hangs outside it.
    if (text.scrollWidth > text.clientWidth + 1 || line.right > innerWidth || Math.max(...spill) > 10)
      fault(text, 'is cut off');
  }
  return faults;
}

for (const [name, tour] of TOURS) {
  test(`nothing is cut off or out of reach in ${name}, 320 wide with text at 200%`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await tour(
      app,
      async (place) => expect.soft(await page.evaluate(layoutFaults), place).toEqual([]),
      LONGEST,
    );
    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
  });
}

for (const viewport of [SMALL_PHONE, { width: 375, height: 667 }, { width: 390, height: 844 }, ON_ITS_SIDE]) {
  test(`the big button never moves, and takes over half of ${viewport.width} by ${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    const [, banners] = TOURS.find(([name]) => name === 'banners')!;
    await app.open({ piecesTarget: 12 });
    const box = await app.bigButton.boundingBox();
    expect(box!.height).toBeGreaterThan(viewport.height / 2);
    expect(box!.y + box!.height).toBeLessThanOrEqual(viewport.height);

    async function look(place: string) {
      if (await app.sheet().isVisible()) return;
      expect.soft(await app.bigButton.boundingBox(), place).toEqual(box);
      await expect.soft(app.button(/^Row in repeat/), place).toBeInViewport({ ratio: 0.9 });
    }
    await banners(app, look, USUAL);
  });
}
