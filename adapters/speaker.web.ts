import type { Speaker } from '@/core/ports/voice';
import { pickLocale } from '@/core/voice/locales';

/** The browser's own API, as expo-speech waits for ever for the voices of a browser that has none. */
export function createSpeaker(): Speaker {
  // Chrome loads its voices when it is first asked, and gives that first call an empty list.
  globalThis.speechSynthesis?.getVoices();

  return {
    speak: (text, language) =>
      new Promise((resolve, reject) => {
        const voices = speechSynthesis.getVoices();
        const local = voices.filter((each) => each.localService);
        const locales = local.map((each) => each.lang);
        const locale = pickLocale(language, locales, navigator.language);
        const voice = local.find((each) => each.lang === locale);
        // Left to choose, the browser might take a network voice, which sends the text away.
        if (!voice && local.length < voices.length) return resolve();

        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = locale ?? language;
        utterance.voice = voice ?? null;
        utterance.onend = () => resolve();
        utterance.onerror = reject;
        speechSynthesis.speak(utterance);
      }),
    hush: () => globalThis.speechSynthesis?.cancel(),
  };
}
