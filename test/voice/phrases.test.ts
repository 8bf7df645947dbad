import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LANGUAGES, type VoiceLanguage } from '@/core/voice/languages';
import { pickLocale } from '@/core/voice/locales';
import { commandsIn } from '@/core/voice/phrases';
import { UTTERANCES } from './utterances';

describe.each(Object.keys(LANGUAGES) as VoiceLanguage[])('%s', (language) => {
  const { phrases, replies } = LANGUAGES[language];
  const read = (phrase: string) => commandsIn({ phrase, confidence: 0.9 }, language);
  const table = Object.entries(phrases).flatMap(([command, texts]) =>
    texts.map((text) => ({ command, text })),
  );
  const runs = fc.array(fc.constantFrom(...table), { minLength: 1 });

  test.each(Object.entries(UTTERANCES[language].commands))('%j is %s', (phrase, commands) => {
    expect(read(phrase).join(' ')).toBe(commands);
  });

  test.each([...UTTERANCES[language].talk, ...Object.values(replies)])('%j is talk', (phrase) => {
    expect(read(phrase)).toEqual([]);
  });

  test('any run of phrases is read back as it was said', () => {
    const property = fc.property(runs, fc.constantFrom(' ', ', ', '. ', '!  '), (run, gap) => {
      const phrase = run.map(({ text }) => text).join(gap);
      expect(read(phrase.toUpperCase())).toEqual(run.map(({ command }) => command));
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });

  test('one other word anywhere makes it talk', () => {
    const property = fc.property(runs, fc.nat(), fc.constantFrom('um', '7', 'lila'), (run, place, other) => {
      const words = run.flatMap(({ text }) => text.split(' '));
      words.splice(place % (words.length + 1), 0, other);
      expect(read(words.join(' '))).toEqual([]);
    });
    fc.assert(property, { seed: 3 });
  });

  test('the manual lists the phrases that the app shows', () => {
    const manual = readFileSync('docs/voice.md', 'utf8');
    for (const [shown] of Object.values(phrases)) expect(manual).toContain(shown);
  });
});

test.each([
  [0.01, []],
  [0.59, []],
  [0.6, ['next']],
  [Math.fround(0.6), ['next']],
  [0, ['next']],
  [-1, ['next']],
])('a confidence of %d gives %j', (confidence, commands) => {
  expect(commandsIn({ phrase: 'next', confidence }, 'en')).toEqual(commands);
});

test.each([
  ['en', ['en-AU', 'en-GB', 'en-US'], 'en-GB', 'en-GB'],
  ['en', ['en-AU', 'en-GB', 'en-US'], 'cy-Latn-GB-u-ca-gregory', 'en-GB'],
  ['en', ['en-AU', 'en-US'], 'nl-NL', 'en-US'],
  ['en', ['de-DE', 'en_GB'], 'en-US', 'en_GB'],
  ['es', ['es-ES', 'es-US'], 'en-US', 'es-US'],
  ['pt', ['pt-PT', 'pt-BR'], 'pt', 'pt-BR'],
  ['fr', ['frr-DE', 'en-US'], 'fr-FR', undefined],
] as const)('%s among %j on a device set to %s is %s', (language, offered, device, locale) => {
  expect(pickLocale(language, offered, device)).toBe(locale);
});
