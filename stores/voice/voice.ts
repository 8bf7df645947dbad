import type { Observable } from '@legendapp/state';
import type { VoiceProblem } from '@/core/ports/voice';
import type { Command, Refusal } from '@/core/voice/languages';

export type Outcome = 'done' | 'unchanged' | Refusal;

export interface VoiceState {
  status: 'off' | 'starting' | 'listening' | 'paused' | 'downloading';
  problem: VoiceProblem | null;
  heard: { phrase: string; outcome: Outcome | 'not-understood' } | null;
}

export interface VoiceTarget {
  row(): number;
  carryOut(command: Exclude<Command, 'stop'>): Outcome;
  /** "Stop listening" was heard. */
  stopped(): void;
}

export interface Voice {
  state$: Observable<VoiceState>;
  start(target: VoiceTarget): void;
  stop(): void;
  resume(): void;
  download(): void;
  say(text: string): void;
}
