import type { Lifecycle, Unsubscribe } from '@/core/ports/device';
import type { Readiness, Recognizer, Utterance, VoiceProblem } from '@/core/ports/voice';
import type { VoiceLanguage } from '@/core/voice/languages';
import type { Microphone } from './microphone';

interface Listener {
  onUtterance(utterance: Utterance): void;
  onStatus(status: 'starting' | 'listening' | 'paused'): void;
  /** Listening ended by itself. With no problem, that is because the app went to the background. */
  onEnd(problem: VoiceProblem | null): void;
}

/** Gives each utterance once, until it is cancelled or ends. */
type Listen = (language: VoiceLanguage, listener: Listener) => Unsubscribe;

/** Android answers its permission prompt a moment before it says that the app is in front again. */
const RETURN_MS = 2000;

export function createListen(recognizer: Recognizer, microphone: Microphone, lifecycle: Lifecycle): Listen {
  return (language, { onUtterance, onStatus, onEnd }) => {
    let stage: 'preparing' | 'returning' | 'open' | 'over' = 'preparing';
    let locale: string;
    let timer: ReturnType<typeof setTimeout> | undefined;

    // While preparing, `background` may be no more than the app's own permission prompt.
    const unwatch = lifecycle.onPhase((phase) => {
      if (stage === 'returning' && phase === 'active') open();
      else if (stage === 'open' && phase === 'active') microphone.send('resume');
      else if (stage === 'open' && phase === 'background') end(null);
    });

    function open(): void {
      stage = 'open';
      clearTimeout(timer);
      microphone.open(locale, ({ status, heard, problem }) => {
        if (stage === 'over') return;
        if (status) onStatus(status);
        if (heard) onUtterance(heard);
        if (problem) end(problem);
      });
    }

    function cancel(): void {
      if (stage === 'over') return;
      stage = 'over';
      clearTimeout(timer);
      unwatch();
      microphone.send('off');
    }

    function end(problem: VoiceProblem | null): void {
      cancel();
      onEnd(problem);
    }

    function prepared(readiness: Readiness): void {
      if (stage === 'over') return;
      if ('problem' in readiness) return end(readiness.problem);
      locale = readiness.locale;
      if (lifecycle.phase() !== 'background') return open();
      stage = 'returning';
      timer = setTimeout(() => end(null), RETURN_MS);
    }

    recognizer.prepare(language).then(prepared, () => prepared({ problem: 'failed' }));
    return cancel;
  };
}
