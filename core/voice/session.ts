import type { Utterance, VoiceProblem } from '../ports/voice';

type Phase =
  | 'unused'
  | 'off'
  /** Something else, such as a call, has the microphone. */
  | 'paused'
  /** Between two runs of the recognizer. */
  | 'resting'
  /** Started again a moment ago. Results that come now are the last run's. */
  | 'reopening'
  | 'opening'
  | 'listening'
  /** Partials are coming. */
  | 'hearing'
  /** The run is ending, and may still give a final. */
  | 'stopping'
  /** The run has nothing more to give but its `end`. */
  | 'closing';

export interface Session {
  phase: Phase;
  /** The latest partial of an utterance that has not been judged. */
  pending: Utterance | null;
  /** An utterance was judged or dropped without its final, which must not count if it comes after all. */
  finalOwed: boolean;
  /** The recognizer was started and has not said so yet. */
  startOwed: boolean;
  /** The app is speaking, so the microphone stays shut. */
  held: boolean;
  /** Runs that have failed in a row. */
  failures: number;
}

/** The next session, and what its runner is to do and to report. */
export interface Step {
  session: Session;
  /** Replaces the one timer, in milliseconds. Null clears it, and leaving it out lets it run. */
  timer?: number | null;
  call?: 'start' | 'stop' | 'abort';
  heard?: Utterance | null;
  status?: 'starting' | 'listening' | 'paused';
  problem?: VoiceProblem;
}

export const NEW_SESSION: Session = {
  phase: 'unused',
  pending: null,
  finalOwed: false,
  startOwed: false,
  held: false,
  failures: 0,
};

/** In milliseconds. `rest` and `start` double with each failure. */
export const WAIT = { rest: 250, echo: 500, stragglers: 750, end: 3000, start: 5000, steady: 10_000 };

const MAX_FAILURES = 5;

function withoutPending(session: Session): Session {
  return session.pending ? { ...session, pending: null, finalOwed: true } : session;
}

/** Takes the pending partial, if there is one, for the whole utterance. */
export function judge(session: Session, then: (session: Session) => Step): Step {
  return { ...then(withoutPending(session)), heard: session.pending };
}

/** Cuts the run short. Its pending partial may be half a sentence, so that is dropped. */
export function abort(session: Session, then: (session: Session) => Step): Step {
  return { ...then(withoutPending(session)), call: 'abort' };
}

export function rest(session: Session): Step {
  const timer = session.held ? null : WAIT.rest * 2 ** session.failures;
  return { session: { ...session, phase: 'resting' }, timer };
}

export function open(session: Session): Step {
  return { session: { ...session, phase: 'opening' }, timer: WAIT.start * 2 ** session.failures };
}

export function listen(session: Session): Step {
  const timer = session.finalOwed ? WAIT.stragglers : session.failures ? WAIT.steady : null;
  return { session: { ...session, phase: 'listening', startOwed: false }, timer, status: 'listening' };
}

export function close(session: Session): Step {
  return { session: { ...session, phase: 'closing' }, timer: WAIT.end };
}

export function pause(session: Session): Step {
  return { session: { ...session, phase: 'paused', failures: 0 }, timer: null, status: 'paused' };
}

/** On iOS an abort can overtake a start, which then opens the microphone. So an owed start is waited for. */
export function turnOff(session: Session): Step {
  const timer = session.startOwed ? WAIT.start : null;
  return { session: { ...session, phase: 'off', failures: 0 }, timer };
}

export function fail(session: Session, then: (session: Session) => Step): Step {
  const failures = session.failures + 1;
  if (failures >= MAX_FAILURES) return { ...abort(session, turnOff), problem: 'failed' };
  return then({ ...withoutPending(session), failures });
}

export function isOn({ phase }: Session): boolean {
  return phase !== 'unused' && phase !== 'off';
}
