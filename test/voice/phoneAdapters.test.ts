import { readFileSync } from 'node:fs';
import * as Speech from 'expo-speech';
import { describe, expect, test, vi } from 'vitest';
import { createSpeaker } from '@/adapters/speaker';
import { Platform } from './library';
import { createPhone } from './phone';
import { pass } from './rig';

vi.mock('expo-speech', () => ({ speak: vi.fn(), stop: vi.fn() }));

test('recognition is continuous and on the device, and lets other audio play', async () => {
  const phone = createPhone('ios18', { language: 'fr' });
  await phone.turnOn();
  expect(phone.native.start).toHaveBeenCalledExactlyOnceWith({
    lang: 'fr-FR',
    continuous: true,
    interimResults: true,
    requiresOnDeviceRecognition: true,
    maxAlternatives: 1,
    iosCategory: {
      category: 'playAndRecord',
      mode: 'default',
      categoryOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
    },
  });
});

test('the installed library carries the iOS patch', () => {
  const swift = readFileSync('node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift', 'utf8');
  expect(swift).toContain('errorHandler(RecognizerError.onDeviceRecognitionUnsupported)');
  expect(swift).toContain('setAllowHapticsAndSystemSoundsDuringRecording(true)');
});

describe('Android', () => {
  function android(locales: string[], installedLocales: string[]) {
    const phone = createPhone('android');
    phone.native.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
    return phone;
  }

  test.each([
    { api: 32, onDevice: true, locales: ['en-US'], problem: 'unavailable' },
    { api: 34, onDevice: false, locales: ['en-US'], problem: 'unavailable' },
    { api: 33, onDevice: true, locales: ['ja-JP'], problem: 'unsupported-language' },
  ])('stays off, without asking for the microphone: %j', async ({ api, onDevice, locales, problem }) => {
    const phone = android(locales, locales);
    Platform.Version = api;
    phone.native.supportsOnDeviceRecognition.mockReturnValue(onDevice);
    await phone.turnOn();
    expect(phone.state()).toMatchObject({ status: 'off', problem });
    expect(phone.native.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
    expect(phone.native.start).not.toHaveBeenCalled();
  });

  test('uses the English that is installed', async () => {
    const phone = android(['en-GB', 'en-US'], ['en-GB']);
    await phone.turnOn();
    expect(phone.native.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-GB' }));
  });

  async function downloading() {
    const phone = android(['en-US'], []);
    const target = await phone.turnOn();
    expect(phone.state()).toMatchObject({ status: 'off', problem: 'download' });
    phone.voice.download();
    expect(phone.state()).toMatchObject({ status: 'downloading', problem: null });
    phone.native.getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: ['en-US'] });
    return { phone, target };
  }

  test('listens on the same project once a download finishes', async () => {
    const { phone, target } = await downloading();
    await pass(400);
    expect(phone.native.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-US' });
    await phone.hear('next row');
    expect(target.row()).toBe(43);
  });

  test('stays off if the person left during the download', async () => {
    const { phone } = await downloading();
    phone.voice.stop();
    await pass(400);
    expect(phone.state().status).toBe('off');
    expect(phone.native.start).not.toHaveBeenCalled();
  });

  test('does not call a language unsupported while its download is pending', async () => {
    const { phone } = await downloading();
    phone.native.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales: [] });
    await pass(400);
    expect(phone.state()).toMatchObject({ status: 'off', problem: 'download' });
  });
});

test('the speaker settles when expo-speech is done or fails', async () => {
  const speak = vi.mocked(Speech.speak);
  speak.mockImplementationOnce((_, options) => options?.onDone?.());
  await createSpeaker().speak('Toer 43', 'nl');
  expect(speak).toHaveBeenCalledWith('Toer 43', expect.objectContaining({ language: 'nl' }));
  speak.mockImplementationOnce((_, options) => options?.onError?.(new Error('No engine')));
  await expect(createSpeaker().speak('Toer 44', 'nl')).rejects.toThrow('No engine');
});
