import type { Locator } from '@playwright/test';

import { centreOf } from './app';

/** Puts a finger on a control and leaves it there. Playwright's own touchscreen can only tap. */
export async function touch(control: Locator) {
  const { x, y } = await centreOf(control);
  const browser = await control.page().context().newCDPSession(control.page());
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  return {
    async slide(down: number) {
      for (let part = 1; part <= 10; part++) {
        const touchPoints = [{ x, y: y + (down * part) / 10 }];
        await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
    },
    lift: () => browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Two clicks that are stamped 100 ms apart, however busy the machine is. */
export async function doubleTap(control: Locator) {
  const place = await centreOf(control);
  const browser = await control.page().context().newCDPSession(control.page());
  const start = Date.now() / 1000;
  for (const clickCount of [1, 2]) {
    const click = { ...place, button: 'left', clickCount, timestamp: start + clickCount / 10 } as const;
    await browser.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...click });
    await browser.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...click });
  }
}

export async function swipe(control: Locator, down: number) {
  const finger = await touch(control);
  await finger.slide(down);
  await finger.lift();
}
