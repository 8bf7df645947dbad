import type { Recognizer, RecognizerEvent, Utterance } from '@/core/ports/voice';
import { LANGUAGES } from '@/core/voice/languages';

export type Access = 'ready' | 'denied' | 'download' | 'unavailable';

export interface ScriptedRecognizer extends Recognizer {
  /** Lost while voice is off, as speech would be. During a reply or a restart it waits its turn. */
  say(phrase: string, confidence?: number): void;
  /** What voice finds the next time that it is turned on. */
  setAccess(access: Access): void;
}

const EVENT_MS = 15;
const DOWNLOAD_MS = 800;

/** Plays typed phrases as a recognizer would: a partial for each word, then a final. */
export function createScriptedRecognizer(): ScriptedRecognizer {
  const listeners = new Set<(event: RecognizerEvent) => void>();
  let access: Access = 'ready';
  let open = false;
  let waiting: Utterance[] = [];
  let script: RecognizerEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function play(): void {
    const utterance = open && !script.length && waiting.shift();
    if (utterance) script = eventsOf(utterance);
    if (timer !== undefined || !script.length) return;
    timer = setTimeout(() => {
      timer = undefined;
      const event = script.shift();
      if (event) listeners.forEach((listener) => listener(event));
      play();
    }, EVENT_MS);
  }

  function become(isOpen: boolean, events: RecognizerEvent[]): void {
    open = isOpen;
    script = events;
    play();
  }

  return {
    pauseMs: 1500,
    async prepare(language) {
      waiting = [];
      return access === 'ready' ? { locale: LANGUAGES[language].locale } : { problem: access };
    },
    async download() {
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_MS));
      access = 'ready';
    },
    start: () => become(true, [{ type: 'start' }]),
    stop: () => become(false, [...script, { type: 'end' }]),
    abort: () => become(false, [{ type: 'error', error: 'aborted' }, { type: 'end' }]),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    say(phrase, confidence = 0.9) {
      waiting.push({ phrase, confidence });
      play();
    },
    setAccess(next) {
      access = next;
    },
  };
}

function eventsOf(utterance: Utterance): RecognizerEvent[] {
  const words = utterance.phrase.trim().split(/\s+/);
  const partials = words.map((_, i): RecognizerEvent => ({
    type: 'partial',
    utterance: { phrase: words.slice(0, i + 1).join(' '), confidence: 0 },
  }));
  return [...partials, { type: 'final', utterance }];
}
