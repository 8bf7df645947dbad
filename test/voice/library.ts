import { vi } from 'vitest';

export const Platform = { OS: 'ios', Version: 0 };

const listeners = new Set<{ name: string; listener: (payload: unknown) => void }>();

/** Stands in for expo-speech-recognition's native module. It emits nothing by itself. */
export const ExpoSpeechRecognitionModule = {
  start: vi.fn(),
  stop: vi.fn(),
  abort: vi.fn(),
  supportsOnDeviceRecognition: vi.fn(() => true),
  requestMicrophonePermissionsAsync: vi.fn(async () => ({ granted: true })),
  androidTriggerOfflineModelDownload: vi.fn(async () => ({ status: 'download_success' })),
  getSupportedLocales: vi.fn(async () => {
    const locales = ['de-DE', 'en-US', 'es-ES', 'fr-FR', 'nl-NL', 'pt-BR'];
    return { locales, installedLocales: locales };
  }),
  addListener(name: string, listener: (payload: unknown) => void) {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};

export function emit(name: string, payload: unknown = null) {
  for (const entry of [...listeners]) if (entry.name === name) entry.listener(payload);
}

export const emitError = (error: string) => emit('error', { error, message: error });

export const emitResult = (isFinal: boolean, transcript: string, confidence = isFinal ? 0.9 : 0) =>
  emit('result', { isFinal, results: transcript ? [{ transcript, confidence, segments: [] }] : [] });

export const listenerCount = () => listeners.size;

export function resetLibrary(OS: 'ios' | 'android') {
  Object.assign(Platform, { OS, Version: OS === 'android' ? 34 : '18.1' });
  listeners.clear();
  for (const call of Object.values(ExpoSpeechRecognitionModule))
    if (vi.isMockFunction(call)) call.mockReset();
}
