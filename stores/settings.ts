import { observable, type Observable } from '@legendapp/state';

import type { VoiceLanguage } from '@/core/voice/languages';

import type { Cupboard } from './storage/cupboard';

/** Choices that belong to this device, and never sync. */
export interface Settings {
  leftHanded: boolean;
  haptics: boolean;
  keepAwake: boolean;
  sayAloud: boolean;
  voiceLang: VoiceLanguage;
  /** For each project whose big button drives something other than its row, that counter's id. */
  picked: Record<string, string>;
  /** The unreadable keys that the person has been told of. */
  knownUnreadable: string[];
}

export function createSettings({ read, vault }: Cupboard): Observable<Settings> {
  const settings$ = observable<Settings>({
    leftHanded: false,
    haptics: true,
    keepAwake: true,
    sayAloud: true,
    voiceLang: 'en',
    picked: {},
    knownUnreadable: [],
    ...read<Settings>('settings'),
  });
  settings$.onChange(() => vault.put('settings', () => settings$.peek()));
  return settings$;
}
