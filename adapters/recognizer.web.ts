import type { Recognizer, RecognizerEvent } from '@/core/ports/voice';
import { LANGUAGES, type VoiceLanguage } from '@/core/voice/languages';

interface OnDevice {
  langs: string[];
  processLocally: true;
}

interface Recognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onstart: () => void;
  onnomatch: () => void;
  onend: () => void;
  onerror: (event: SpeechRecognitionErrorEvent) => void;
  onresult: (event: SpeechRecognitionEvent) => void;
  start(): void;
  stop(): void;
  abort(): void;
}

// TypeScript's DOM types have this API's events, but not the class.
declare const SpeechRecognition: {
  new (): Recognition;
  available(options: OnDevice): Promise<'available' | 'downloadable' | 'downloading' | 'unavailable'>;
  install(options: OnDevice): Promise<boolean>;
};

function onDevice(language: VoiceLanguage): OnDevice {
  return { langs: [LANGUAGES[language].locale], processLocally: true };
}

/** Asks ahead of the recognizer, whose start would time out while the prompt is up. */
async function mayUseMicrophone(): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach((track) => track.stop());
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
    throw error;
  }
}

/** The browser's own API. The phone library's web build never sets `processLocally`, so it sends audio away. */
export function createRecognizer(): Recognizer {
  const listeners = new Set<(event: RecognizerEvent) => void>();
  let running: Recognition | undefined;

  function abort(): void {
    const run = running;
    running = undefined;
    run?.abort();
  }

  return {
    pauseMs: 1500,
    async prepare(language) {
      // A browser without `available` would ignore `processLocally` too.
      if (typeof SpeechRecognition === 'undefined' || !SpeechRecognition.available) {
        return { problem: 'unavailable' };
      }
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      if (state === 'denied') return { problem: 'denied' };
      const availability = await SpeechRecognition.available(onDevice(language));
      if (availability === 'unavailable') return { problem: 'unsupported-language' };
      if (availability !== 'available') return { problem: 'download' };
      const allowed = state === 'granted' || (await mayUseMicrophone());
      return allowed ? { locale: LANGUAGES[language].locale } : { problem: 'denied' };
    },
    async download(language) {
      if (!(await SpeechRecognition.install(onDevice(language)))) {
        throw new Error(`The browser could not install ${LANGUAGES[language].name}`);
      }
    },
    start(locale) {
      abort();
      const run = (running = new SpeechRecognition());
      const emit = (event: RecognizerEvent): void => {
        if (run === running) listeners.forEach((listener) => listener(event));
      };
      run.lang = locale;
      run.continuous = true;
      run.interimResults = true;
      run.processLocally = true;
      run.onstart = () => emit({ type: 'start' });
      run.onnomatch = () => emit({ type: 'nomatch' });
      run.onend = () => emit({ type: 'end' });
      run.onerror = ({ error }) => emit({ type: 'error', error });
      run.onresult = ({ results, resultIndex }) => {
        // The list keeps the run's earlier finals, and may split the speech in progress over several entries.
        const inProgress: string[] = [];
        for (const { isFinal, 0: best } of Array.from(results).slice(resultIndex)) {
          if (!best) continue;
          if (isFinal)
            emit({ type: 'final', utterance: { phrase: best.transcript, confidence: best.confidence } });
          else inProgress.push(best.transcript);
        }
        if (inProgress.length)
          emit({ type: 'partial', utterance: { phrase: inProgress.join(' '), confidence: 0 } });
      };
      run.start();
    },
    stop: () => running?.stop(),
    abort,
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
