import type { RecognizerEvent, Utterance, VoiceProblem } from '../ports/voice';
import { WAIT, abort, close, fail, isOn, judge, listen, open, pause, rest, turnOff } from './session';
import type { Session, Step } from './session';

export type Input = RecognizerEvent | { type: 'on' | 'off' | 'hold' | 'release' | 'resume' | 'timeout' };

const PROBLEMS = new Map<string, VoiceProblem>([
  ['not-allowed', 'denied'],
  ['service-not-allowed', 'service-off'],
  ['language-not-supported', 'unsupported-language'],
]);

function isIn(session: Session, ...phases: Session['phase'][]): boolean {
  return phases.includes(session.phase);
}

/**
 * Turns a recognizer's raw events into utterances and restarts. Events do not say which run they belong to,
 * and any of them can come late, twice or never, so each is read by the phase that it finds.
 */
export function advance(session: Session, input: Input, pauseMs: number): Step {
  switch (input.type) {
    case 'on':
      if (isIn(session, 'unused')) return { ...open({ ...session, startOwed: true }), call: 'start' };
      return isOn(session) ? { session } : rest(session);
    case 'off':
      return isOn(session) ? abort(session, turnOff) : { session };
    case 'hold': {
      const held = { ...session, held: true };
      return isOn(session) && !isIn(session, 'paused') ? abort(held, rest) : { session: held };
    }
    case 'release':
      return {
        session: { ...session, held: false },
        timer: isIn(session, 'resting') ? WAIT.echo : undefined,
      };
    case 'resume':
      return isIn(session, 'paused') ? { ...rest(session), status: 'starting' } : { session };
    case 'timeout':
      return onTimeout(session);
    case 'start':
      return onStart(session);
    case 'partial':
    case 'final':
      if (!isIn(session, 'opening', 'listening', 'hearing', 'stopping')) return { session };
      return onResult(session, input.type, input.utterance, pauseMs);
    case 'nomatch':
      if (isIn(session, 'hearing')) return judge(session, listen);
      return isIn(session, 'stopping') ? judge(session, close) : { session };
    case 'error':
      return isOn(session) && !isIn(session, 'paused') ? onError(session, input.error) : { session };
    case 'end':
      if (isIn(session, 'stopping', 'closing')) return judge(session, rest);
      // Out of the blue, it may be the last run's second `end`. iOS answers a start on top of a live run with
      // `start` and then `end`, which would go round for ever, so make sure that this run is over.
      return isIn(session, 'listening', 'hearing') ? { ...judge(session, rest), call: 'abort' } : { session };
  }
}

function onStart(session: Session): Step {
  if (!isOn(session) || isIn(session, 'paused') || session.held) return { session, call: 'abort' };
  if (isIn(session, 'resting') && session.startOwed) return abort(session, rest);
  return isIn(session, 'hearing') ? { session } : judge(session, listen);
}

function onResult(session: Session, type: 'partial' | 'final', raw: Utterance, pauseMs: number): Step {
  const utterance = { ...raw, phrase: raw.phrase.trim() };
  if (!utterance.phrase) return { session };

  const working = { ...session, pending: null, finalOwed: false, startOwed: false, failures: 0 };
  const stopping = isIn(session, 'stopping');
  if (type === 'final') {
    return { ...(stopping ? close(working) : listen(working)), heard: session.finalOwed ? null : utterance };
  }
  if (stopping) return { session: { ...working, pending: utterance } };
  return {
    session: { ...working, phase: 'hearing', pending: utterance },
    timer: pauseMs,
    status: 'listening',
  };
}

function onError(session: Session, error: string): Step {
  if (error === 'aborted') return { session: { ...session, pending: null } };

  if (error === 'no-speech' || error === 'speech-timeout') {
    if (isIn(session, 'reopening', 'opening')) return close(session);
    if (!isIn(session, 'listening', 'hearing')) return { session };
    return { session: { ...session, phase: 'stopping', failures: 0 }, timer: WAIT.end };
  }
  // This is how Android answers being stopped or aborted.
  if (error === 'client' && isIn(session, 'stopping', 'resting')) return { session };

  const answered = { ...session, startOwed: false };
  const problem = PROBLEMS.get(error);
  if (problem) return { ...abort(answered, turnOff), problem };
  if (error === 'interrupted') return abort(answered, pause);
  return isIn(session, 'closing') ? { session } : fail(answered, close);
}

function onTimeout(session: Session): Step {
  switch (session.phase) {
    case 'resting':
      return {
        session: { ...session, phase: 'reopening', startOwed: true },
        timer: WAIT.stragglers,
        call: 'start',
      };
    case 'reopening':
      return open(session);
    case 'opening':
      return { ...fail(session, rest), call: 'abort' };
    case 'listening':
      return listen(session.finalOwed ? { ...session, finalOwed: false } : { ...session, failures: 0 });
    case 'hearing':
      return { session: { ...session, phase: 'stopping' }, timer: WAIT.end, call: 'stop' };
    case 'stopping':
    case 'closing':
      return { ...judge(session, rest), call: 'abort' };
    default:
      return { session: { ...session, startOwed: false } };
  }
}
