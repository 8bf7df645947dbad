import { expect, vi } from 'vitest';
import { createRecognizer } from '@/adapters/recognizer';
import * as library from './library';
import { createRig, pass } from './rig';

vi.mock('expo-speech-recognition', () => import('./library'));
vi.mock('react-native', () => import('./library'));

type Settings = Parameters<typeof createRig>[1];

/** Voice on the real phone adapter, over a library that emits only what the test tells it to. */
export function createSilentPhone(OS: 'ios' | 'android', settings?: Settings) {
  library.resetLibrary(OS);
  return { ...createRig(createRecognizer(), settings), native: library.ExpoSpeechRecognitionModule };
}

/** The same, with a library that answers start, stop and abort as its Swift and Kotlin source does. */
export function createPhone(model: 'ios17' | 'ios18' | 'android' = 'ios18', settings?: Settings) {
  const rig = createSilentPhone(model === 'android' ? 'android' : 'ios', settings);
  const { emit, emitError, emitResult } = library;
  let open = false;
  let unfinished = '';

  function end(error?: string) {
    open = false;
    unfinished = '';
    if (error) emitError(error);
    emit('end');
  }

  rig.native.start.mockImplementation(() =>
    setTimeout(() => {
      const wasOpen = open;
      open = true;
      emit('start');
      if (wasOpen && model !== 'android') emit('end');
    }, 60),
  );
  // Quicker than start, so that it can overtake one, as on iOS.
  rig.native.abort.mockImplementation(() => setTimeout(() => end('aborted'), 10));
  rig.native.stop.mockImplementation(() =>
    setTimeout(() => {
      if (model === 'android') return end('client');
      emitResult(true, unfinished);
      end();
    }, 200),
  );

  return {
    ...rig,
    end,
    microphoneIsOpen: () => open,
    /** Speaks into the room. Unless `final`, the recognizer waits to be stopped. */
    async hear(phrase: string, final = model !== 'ios17') {
      const words = phrase.split(' ');
      for (let said = 1; said <= words.length && open; said++) {
        emitResult(false, (unfinished = words.slice(0, said).join(' ')));
        await pass(250);
      }
      if (!open || !final) return;
      unfinished = '';
      emitResult(true, phrase);
    },
    expectNothingLeft() {
      rig.expectNothingLeft();
      expect({ open, listeners: library.listenerCount() }).toEqual({ open: false, listeners: 0 });
    },
  };
}
