import type { VoiceLanguage } from '../voice/languages';
import type { Unsubscribe } from './device';

export interface Utterance {
  phrase: string;
  /** From 0 to 1. Both 0 and −1 mean that the recognizer gave no score. */
  confidence: number;
}

export type VoiceProblem =
  'denied' | 'service-off' | 'download' | 'unsupported-language' | 'unavailable' | 'failed';

/** The events of the Web Speech API, which the phones' library follows too. */
export type RecognizerEvent =
  | { type: 'start' | 'nomatch' | 'end' }
  | { type: 'partial' | 'final'; utterance: Utterance }
  | { type: 'error'; error: string };

export type Readiness = { locale: string } | { problem: VoiceProblem };

/** On-device recognition only: audio never leaves the device. */
export interface Recognizer {
  /** How long after its last partial an utterance is taken to be over. */
  pauseMs: number;
  /** Finds the language on the device, and may ask the person for the microphone. */
  prepare(language: VoiceLanguage): Promise<Readiness>;
  /** Resolves once the language is installed, or the system has taken the download over. */
  download(language: VoiceLanguage): Promise<void>;
  start(locale: string): void;
  /** Closes the microphone and asks for a final result. */
  stop(): void;
  /** Closes the microphone and wants no result. */
  abort(): void;
  onEvent(listener: (event: RecognizerEvent) => void): Unsubscribe;
}

export interface Speaker {
  /** Settles when the text has been said. Callers allow for one that fails or never settles. */
  speak(text: string, language: VoiceLanguage): Promise<void>;
  hush(): void;
}
