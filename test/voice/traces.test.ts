import { describe, expect, test } from 'vitest';
import { LANGUAGES, type VoiceLanguage } from '@/core/voice/languages';
import { emit, emitError, emitResult, listenerCount } from './library';
import { createSilentPhone } from './phone';
import { createTarget, pass } from './rig';
import { TRACES } from './traces';

describe.each(Object.keys(LANGUAGES) as VoiceLanguage[])('%s', (language) => {
  const { nextRow, next, stop } = LANGUAGES[language].phrases;
  const inLanguage = (text: string) =>
    text.replaceAll('{row}', nextRow[0]).replaceAll('{next}', next[0]).replaceAll('{stop}', stop[0]);

  test.each(TRACES)('$name', async (trace) => {
    const phone = createSilentPhone(trace.android ? 'android' : 'ios', { language, sayAloud: false });
    const began = Date.now();
    const calls: string[] = [];
    for (const call of ['start', 'stop', 'abort'] as const) {
      phone.native[call].mockImplementation(() => calls.push(`${Date.now() - began} ${call}`));
    }
    const target = await phone.turnOn(createTarget(), 0);

    for (const item of inLanguage(trace.events).split(' | ')) {
      const [, at, kind, text = '', score] = /^(\d+) ([~=!]?)([^@]*)@?(.*)$/.exec(item)!;
      await pass(began + Number(at) - Date.now());
      if (kind === '!') emitError(text);
      else if (kind) emitResult(kind === '=', text, score ? Number(score) : undefined);
      else if (text === 'off') phone.voice.stop();
      else if (text === 'on') phone.voice.start(target);
      else emit(text);
    }

    expect(target.commands.join(' ')).toBe(trace.commands);
    expect(phone.state().problem ?? phone.state().status).toBe(trace.after ?? 'listening');
    if (trace.calls) expect(calls.join(' | ')).toBe(trace.calls);

    phone.voice.stop();
    phone.expectNothingLeft();
    expect(listenerCount()).toBe(0);
  });
});
