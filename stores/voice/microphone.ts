import type { Unsubscribe } from '@/core/ports/device';
import type { Recognizer } from '@/core/ports/voice';
import { advance, type Input } from '@/core/voice/machine';
import { NEW_SESSION, isOn, type Step } from '@/core/voice/session';

type Report = (step: Pick<Step, 'heard' | 'status' | 'problem'>) => void;

export interface Microphone {
  open(locale: string, report: Report): void;
  send(type: 'off' | 'hold' | 'release' | 'resume'): void;
}

/** Runs the state machine on a recognizer. One session spans off and on, as a run's late events do. */
export function createMicrophone(recognizer: Recognizer): Microphone {
  let session = NEW_SESSION;
  let user: { locale: string; report: Report } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function dispatch(input: Input): void {
    const step = advance(session, input, recognizer.pauseMs);
    session = step.session;
    if (!user) return;

    if (step.timer !== undefined) clearTimeout(timer);
    if (step.timer) timer = setTimeout(() => dispatch({ type: 'timeout' }), step.timer);

    if (isOn(session) || session.startOwed) {
      unsubscribe ??= recognizer.onEvent(dispatch);
    } else {
      unsubscribe?.();
      unsubscribe = undefined;
    }

    try {
      if (step.call === 'start') recognizer.start(user.locale);
      else if (step.call) recognizer[step.call]();
    } catch {
      dispatch({ type: 'error', error: 'unknown' });
    }
    user.report(step);
  }

  return {
    open(locale, report) {
      user = { locale, report };
      dispatch({ type: 'on' });
    },
    send: (type) => dispatch({ type }),
  };
}
