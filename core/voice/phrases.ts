import type { Utterance } from '../ports/voice';
import { fold } from '../text';
import { LANGUAGES, type Command, type VoiceLanguage } from './languages';

const MIN_CONFIDENCE = 0.6;

// Digits and signs such as "&" stand for spoken words, so they are kept: "next 5" is not "next".
const BETWEEN_WORDS = /[\s.,;:!?¡¿'"«»()[\]/\u2010-\u2027-]+/;

function wordsOf(text: string): string[] {
  return fold(text).split(BETWEEN_WORDS).filter(Boolean);
}

/** The commands that make up the whole utterance, in order. None if any word of it is something else. */
export function commandsIn({ phrase, confidence }: Utterance, language: VoiceLanguage): Command[] {
  if (confidence > 0 && confidence < MIN_CONFIDENCE) return [];

  const longestFirst = Object.entries(LANGUAGES[language].phrases)
    .flatMap(([command, texts]) =>
      texts.map((text) => ({ command: command as Command, words: wordsOf(text) })),
    )
    .sort((a, b) => b.words.length - a.words.length);
  const said = wordsOf(phrase);
  const commands: Command[] = [];
  for (let at = 0; at < said.length;) {
    const match = longestFirst.find(({ words }) => words.every((word, i) => word === said[at + i]));
    if (!match) return [];
    commands.push(match.command);
    at += match.words.length;
  }
  return commands;
}
