import * as Speech from 'expo-speech';
import type { Speaker } from '@/core/ports/voice';

export function createSpeaker(): Speaker {
  return {
    speak: (text, language) =>
      new Promise((resolve, reject) => {
        Speech.speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject });
      }),
    hush: () => void Speech.stop(),
  };
}
