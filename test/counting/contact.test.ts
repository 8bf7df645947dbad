import { expect, test } from 'vitest';

import { followContact } from '@/helpers/contact';

const at = (pageX: number, pageY: number) => ({
  currentTarget: 'button',
  timeStamp: 0,
  nativeEvent: { pageX, pageY },
});

test('a finger counts beside a resting hand, and lifting the hand does not', () => {
  const contact = followContact();
  contact.land('hand', at(20, 700));
  contact.land('finger', at(200, 400));
  expect([contact.lift('hand', at(20, 700)), contact.lift('finger', at(210, 390))]).toEqual([false, true]);
});

test('a swipe does not count, and nor does a finger that lifts twice', () => {
  const contact = followContact();
  contact.land(1, at(200, 400));
  expect([contact.lift(1, at(200, 300)), contact.lift(1, at(200, 400))]).toEqual([false, false]);
});
