import { afterEach, describe, expect, test, vi } from 'vitest';
import { createRecognizer } from '@/adapters/recognizer.web';
import { createSpeaker } from '@/adapters/speaker.web';
import { createRig, pass } from './rig';

afterEach(() => vi.unstubAllGlobals());

function createBrowser({ availability = 'available', permission = 'granted' } = {}) {
  const runs: any[] = [];
  class Recognition {
    static available = vi.fn(async () => availability);
    static install = vi.fn(async () => Boolean((availability = 'available')));
    onstart = () => {};
    stop = vi.fn();
    abort = vi.fn();
    start() {
      runs.push(this);
      setTimeout(this.onstart, 20);
    }
  }
  const track = { stop: vi.fn() };
  const getUserMedia = vi.fn(async () => ({ getTracks: () => [track] }));
  vi.stubGlobal('SpeechRecognition', Recognition);
  vi.stubGlobal('navigator', {
    permissions: { query: async () => ({ state: permission }) },
    mediaDevices: { getUserMedia },
  });
  return { ...createRig(createRecognizer(), { sayAloud: false }), Recognition, runs, getUserMedia, track };
}

const result = (transcript: string, isFinal: boolean) => ({ isFinal, 0: { transcript, confidence: 0.9 } });

describe('the recognizer', () => {
  test('is local, and counts each final of its growing list once', async () => {
    const browser = createBrowser();
    const target = await browser.turnOn();
    const [run] = browser.runs;
    expect(run).toMatchObject({
      processLocally: true,
      continuous: true,
      interimResults: true,
      lang: 'en-US',
    });
    const row = result('next row', true);
    run.onresult({ resultIndex: 0, results: [row] });
    run.onresult({ resultIndex: 1, results: [row, row, result('next', false), result('repeat', false)] });
    run.onend();
    expect(target.commands).toEqual(['nextRow', 'nextRow', 'nextRepeat']);
  });

  test('takes nothing from an aborted run', async () => {
    const browser = createBrowser();
    await browser.turnOn();
    const target = await browser.turnOn();
    browser.runs[0].onresult({ resultIndex: 0, results: [result('next row', true)] });
    expect(browser.runs[0].abort).toHaveBeenCalledOnce();
    expect([browser.state().status, target.commands]).toEqual(['listening', []]);
  });

  test.each([undefined, class {}])('stays off where it cannot be kept local', async (Recognition) => {
    const browser = createBrowser();
    vi.stubGlobal('SpeechRecognition', Recognition);
    await browser.turnOn();
    expect(browser.state()).toMatchObject({ status: 'off', problem: 'unavailable' });
  });

  test.each([
    [{ permission: 'denied', availability: 'downloadable' }, 'denied'],
    [{ availability: 'unavailable' }, 'unsupported-language'],
    [{ availability: 'downloading' }, 'download'],
  ])('%j is %s', async (setup, problem) => {
    const browser = createBrowser(setup);
    await browser.turnOn();
    expect([browser.state().problem, browser.runs]).toEqual([problem, []]);
  });

  test('asks for the microphone, and lets go of the stream', async () => {
    const browser = createBrowser({ permission: 'prompt' });
    browser.getUserMedia.mockRejectedValueOnce(new DOMException('Dismissed', 'NotAllowedError'));
    await browser.turnOn();
    expect(browser.state().problem).toBe('denied');
    await browser.turnOn();
    expect(browser.state().status).toBe('listening');
    expect(browser.track.stop).toHaveBeenCalledOnce();
  });

  test.each([
    [true, { status: 'listening', problem: null }],
    [false, { status: 'off', problem: 'failed' }],
  ])('an install that gives %s ends in %j', async (installs, state) => {
    const browser = createBrowser({ availability: 'downloadable' });
    if (!installs) browser.Recognition.install.mockResolvedValue(false);
    await browser.turnOn();
    browser.voice.download();
    // At once, as the browser allows it only during the tap.
    expect(browser.Recognition.install).toHaveBeenCalledWith({ langs: ['en-US'], processLocally: true });
    await pass(400);
    expect(browser.state()).toMatchObject(state);
  });
});

test('replies use a local voice, and stay silent rather than use a network one', async () => {
  const local = { lang: 'en-GB', localService: true };
  const voices = [{ lang: 'en-US', localService: false }, { lang: 'fr-FR', localService: false }, local];
  const speak = vi.fn((utterance) => utterance.onend());
  vi.stubGlobal('navigator', { language: 'en-US' });
  vi.stubGlobal('speechSynthesis', { getVoices: () => voices, speak });
  vi.stubGlobal(
    'SpeechSynthesisUtterance',
    class {
      constructor(readonly text: string) {}
    },
  );
  await createSpeaker().speak('Row 43', 'en');
  await createSpeaker().speak('Rang 43', 'fr');
  expect(speak).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ text: 'Row 43', voice: local }));
});
