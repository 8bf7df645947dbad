import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Readiness, Recognizer } from '@/core/ports/voice';
import { LANGUAGES, type VoiceLanguage } from '@/core/voice/languages';
import { pickLocale } from '@/core/voice/locales';

/** Below this the library uses Android's ordinary recognizer, which may send audio away. */
const ON_DEVICE_API = 33;

function localeAmong(offered: string[], language: VoiceLanguage): string | undefined {
  return pickLocale(language, offered, Intl.DateTimeFormat().resolvedOptions().locale);
}

async function supportedLocale(language: VoiceLanguage): Promise<string> {
  const { locales } = await speech.getSupportedLocales({});
  return localeAmong(locales, language) ?? LANGUAGES[language].locale;
}

export function createRecognizer(): Recognizer {
  // The library leaves a language out of both its lists while the download is pending.
  const requested = new Set<VoiceLanguage>();

  async function find(language: VoiceLanguage): Promise<Readiness> {
    // iOS cannot be asked what it has on the device. With our patch, starting fails where it has not.
    if (Platform.OS !== 'android') return { locale: await supportedLocale(language) };
    if (Platform.Version < ON_DEVICE_API || !speech.supportsOnDeviceRecognition()) {
      return { problem: 'unavailable' };
    }
    const { locales, installedLocales } = await speech.getSupportedLocales({});
    const locale = localeAmong(installedLocales, language);
    if (locale) return { locale };
    const offered = requested.has(language) || localeAmong(locales, language);
    return { problem: offered ? 'download' : 'unsupported-language' };
  }

  return {
    pauseMs: Platform.OS === 'android' ? 3000 : 1500,
    async prepare(language) {
      const found = await find(language);
      if ('problem' in found) return found;
      const { granted } = await speech.requestMicrophonePermissionsAsync();
      return granted ? found : { problem: 'denied' };
    },
    async download(language) {
      await speech.androidTriggerOfflineModelDownload({ locale: await supportedLocale(language) });
      requested.add(language);
    },
    start: (lang) =>
      speech.start({
        lang,
        continuous: true,
        interimResults: true,
        requiresOnDeviceRecognition: true,
        maxAlternatives: 1,
        // The default category would stop the podcast that someone is working to.
        iosCategory: {
          category: 'playAndRecord',
          mode: 'default',
          categoryOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
        },
      }),
    stop: () => speech.stop(),
    abort: () => speech.abort(),
    onEvent(listener) {
      const subscriptions = [
        ...(['start', 'nomatch', 'end'] as const).map((type) =>
          speech.addListener(type, () => listener({ type })),
        ),
        speech.addListener('error', ({ error }) => listener({ type: 'error', error })),
        speech.addListener('result', ({ isFinal, results: [best] }) => {
          if (!best) return;
          const utterance = { phrase: best.transcript, confidence: best.confidence };
          listener({ type: isFinal ? 'final' : 'partial', utterance });
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
