import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { advance, type Input } from '@/core/voice/machine';
import { NEW_SESSION, isOn, type Session, type Step } from '@/core/voice/session';

const ERRORS = ['no-speech', 'client', 'aborted', 'busy', 'network', 'interrupted', 'not-allowed'];

const anyOrder = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('start', 'partial', 'final', 'nomatch', 'end', 'timeout') },
    { weight: 2, arbitrary: fc.constantFrom('on', 'on', 'off', 'hold', 'release', 'release', 'resume') },
    { weight: 1, arbitrary: fc.constantFrom(...ERRORS) },
  ),
  { maxLength: 80, size: 'max' },
);

interface Moment {
  before: Session;
  input: Input;
  step: Step;
  timerRuns: boolean;
}

/** Each utterance has its own number as its phrase, shared by its partials and its final. */
function play(names: string[]): Moment[] {
  const moments = [];
  let session = NEW_SESSION;
  let timerRuns = false;
  let spoken = 0;
  for (const name of ['on', ...names]) {
    if (name === 'timeout' && !timerRuns) continue;
    const utterance = { phrase: String(name === 'final' ? spoken++ : spoken), confidence: 0 };
    const input = (
      ERRORS.includes(name) ? { type: 'error', error: name } : { type: name, utterance }
    ) as Input;
    const step = advance(session, input, 1500);
    if (name === 'timeout' || step.timer !== undefined) timerRuns = Boolean(step.timer);
    moments.push({ before: session, input, step, timerRuns });
    session = step.session;
  }
  return moments;
}

function always(check: (moments: Moment[]) => void) {
  fc.assert(
    fc.property(anyOrder, (names) => check(play(names))),
    { seed: 3, numRuns: 1000 },
  );
}

test('nothing is heard or started while off, paused or speaking, and no live partial is heard', () => {
  always((moments) => {
    for (const { before, input, step } of moments) {
      if (!step.heard && step.call !== 'start') continue;
      expect(isOn(step.session) && !before.held && before.phase !== 'paused').toBe(true);
      expect(input.type).not.toBe('partial');
    }
  });
});

test('an utterance is not heard again, unless its speech goes on or a new run has had time to hear it', () => {
  always((moments) => {
    let last;
    for (const { before, input, step } of moments) {
      if (input.type === 'partial' || (input.type === 'timeout' && before.phase === 'listening'))
        last = undefined;
      if (!step.heard) continue;
      expect(step.heard.phrase).not.toBe(last);
      last = step.heard.phrase;
    }
  });
});

test('no wait on the recognizer is without a time-out', () => {
  always((moments) => {
    for (const { step, timerRuns } of moments) {
      const { phase, held, startOwed } = step.session;
      const waits = isOn(step.session) ? !held && phase !== 'listening' && phase !== 'paused' : startOwed;
      if (waits || !isOn(step.session)) expect(timerRuns).toBe(waits);
    }
  });
});

test('a run is aborted whenever it stops being wanted, or starts unwanted', () => {
  const wanted = (session: Session) => isOn(session) && !session.held && session.phase !== 'paused';
  always((moments) => {
    for (const { before, input, step } of moments) {
      if (!wanted(step.session) && (wanted(before) || input.type === 'start'))
        expect(step.call).toBe('abort');
    }
  });
});

test('no run is started before the last one has ended or been aborted', () => {
  always((moments) => {
    let running = false;
    for (const { input, step } of moments) {
      if (input.type === 'end' || step.call === 'abort') running = false;
      if (step.call !== 'start') continue;
      expect(running).toBe(false);
      running = true;
    }
  });
});
