import { expect, vi } from 'vitest';
import type { AppPhase } from '@/core/ports/device';
import type { Recognizer } from '@/core/ports/voice';
import type { VoiceLanguage } from '@/core/voice/languages';
import { createVoice, type VoiceTarget } from '@/stores/voice/voice';

export const SPEAKING_MS = 900;

export const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

/** A project with a row counter, a picked stitch counter and no repeat. */
export function createTarget(row = 42) {
  const commands: string[] = [];
  const history: number[] = [];
  const target: VoiceTarget = {
    row: () => row,
    stopped: () => void commands.push('stop'),
    carryOut(command) {
      commands.push(command);
      if (command === 'nextRepeat') return 'no-repeat';
      if (command === 'undo') {
        if (!history.length) return 'nothing-to-undo';
        row = history.pop()!;
        return 'done';
      }
      if (command === 'back' && row === 0) return 'unchanged';
      history.push(row);
      row += { nextRow: 1, next: 0, back: -1 }[command];
      return 'done';
    },
  };
  return { ...target, commands };
}

export function createRig(
  recognizer: Recognizer,
  { language = 'en' as VoiceLanguage, sayAloud = true } = {},
) {
  vi.useFakeTimers();
  vi.clearAllTimers();
  let phase: AppPhase = 'active';
  const watchers = new Set<(phase: AppPhase) => void>();
  const speaker = {
    speak: vi.fn(
      (_text: string, _language: string) => new Promise<void>((done) => setTimeout(done, SPEAKING_MS)),
    ),
    hush: vi.fn(),
  };
  const voice = createVoice({
    recognizer,
    speaker,
    language: () => language,
    sayAloud: () => sayAloud,
    lifecycle: {
      phase: () => phase,
      onPhase(watcher) {
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    },
  });

  return {
    voice,
    speaker,
    state: () => voice.state$.peek(),
    spoken: () => speaker.speak.mock.calls.map(([text]) => text),
    async turnOn(target = createTarget(), wait = 400) {
      voice.start(target);
      await pass(wait);
      return target;
    },
    enter(next: AppPhase) {
      phase = next;
      [...watchers].forEach((watcher) => watcher(next));
    },
    expectNothingLeft() {
      expect({ watchers: watchers.size, timers: vi.getTimerCount() }).toEqual({ watchers: 0, timers: 0 });
    },
  };
}
