import { observable, type Observable } from '@legendapp/state';
import type { Lifecycle, Unsubscribe } from '@/core/ports/device';
import type { Recognizer, Speaker, Utterance, VoiceProblem } from '@/core/ports/voice';
import { LANGUAGES, type Command, type Refusal, type VoiceLanguage } from '@/core/voice/languages';
import { commandsIn } from '@/core/voice/phrases';
import { createListen } from './listen';
import { createMicrophone } from './microphone';
import { createReplies } from './replies';

type Outcome = 'done' | 'unchanged' | Refusal;

export interface VoiceState {
  /** Stays `listening` through restarts and replies, so that the indicator does not flicker. */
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
  /** Also clears the problem. */
  stop(): void;
  /** Listens again after an interruption. It does nothing at any other time. */
  resume(): void;
  /** Answers the problem `download`: fetches the language, then listens on the same target. */
  download(): void;
  /** Says a text while voice is on. Called from `carryOut`, it joins that utterance's reply. */
  say(text: string): void;
}

interface Parts {
  recognizer: Recognizer;
  speaker: Speaker;
  lifecycle: Lifecycle;
  language: () => VoiceLanguage;
  sayAloud: () => boolean;
}

/** From turning voice on until turning it off. Whatever arrives late is checked against it. */
interface Spell {
  target: VoiceTarget;
  language: VoiceLanguage;
  cancel?: Unsubscribe;
}

export function createVoice({ recognizer, speaker, lifecycle, language, sayAloud }: Parts): Voice {
  const state$ = observable<VoiceState>({ status: 'off', problem: null, heard: null });
  const microphone = createMicrophone(recognizer);
  const listen = createListen(recognizer, microphone, lifecycle);
  const replies = createReplies(speaker, microphone);
  let current: Spell | null = null;
  /** What `say` was given during the utterance that is being carried out. */
  let asides: string[] | null = null;

  function switchTo(spell: Spell | null): void {
    current?.cancel?.();
    replies.cancel();
    current = spell;
  }

  function turnOff(problem: VoiceProblem | null): void {
    switchTo(problem === 'download' ? current : null);
    state$.assign({ status: 'off', problem });
  }

  function start(target: VoiceTarget): void {
    const spell: Spell = { target, language: language() };
    switchTo(spell);
    spell.cancel = listen(spell.language, {
      onUtterance: (utterance) => obey(utterance, spell),
      onStatus: (status) => state$.status.set(status),
      onEnd: turnOff,
    });
    state$.set({ status: 'starting', problem: null, heard: null });
  }

  function obey(utterance: Utterance, spell: Spell): void {
    const { target } = spell;
    const commands = commandsIn(utterance, spell.language);
    if (!commands.length)
      return void state$.heard.set({ phrase: utterance.phrase, outcome: 'not-understood' });

    const rowBefore = target.row();
    const outcomes = new Set<Outcome>();
    const joined: string[] = (asides = []);
    try {
      for (const command of commands) {
        if (command === 'stop') break;
        outcomes.add(target.carryOut(command));
        if (current !== spell) return;
      }
    } finally {
      asides = null;
    }

    const refusals = [...outcomes].filter((outcome) => outcome !== 'done' && outcome !== 'unchanged');
    const unchanged = outcomes.has('unchanged') && !outcomes.has('done');
    state$.heard.set({
      phrase: utterance.phrase,
      outcome: refusals[0] ?? (unchanged ? 'unchanged' : 'done'),
    });

    const words = LANGUAGES[spell.language].replies;
    const row = sayAloud() && target.row() !== rowBefore ? [`${words.row} ${target.row()}`] : [];
    const reply = [...row, ...joined, ...refusals.map((refusal) => words[refusal])].join('. ');
    if (commands.includes('stop')) {
      turnOff(null);
      target.stopped();
    }
    if (reply) replies.say(reply, spell.language);
  }

  return {
    state$,
    start,
    stop: () => turnOff(null),
    resume() {
      if (state$.status.peek() === 'paused') microphone.send('resume');
    },
    download() {
      const spell = current;
      if (!spell || state$.problem.peek() !== 'download') return;
      state$.assign({ status: 'downloading', problem: null });
      recognizer.download(spell.language).then(
        () => current === spell && start(spell.target),
        () => current === spell && turnOff('failed'),
      );
    },
    say(text) {
      const status = state$.status.peek();
      if (!current || status === 'off' || status === 'downloading' || !sayAloud()) return;
      if (asides) asides.push(text);
      else replies.say(text, current.language);
    },
  };
}
