import { useValue } from '@legendapp/state/react';

import type { BannerAction, BannerProps } from '@/components/Banner';
import type { VoiceProblem } from '@/core/ports/voice';
import { LANGUAGES } from '@/core/voice/languages';
import { useApp } from '@/helpers/appContext';
import { useSitting } from '@/helpers/useWork';
import { spokenCommands } from '@/stores/spokenCommands';

export function useStartVoice(): () => void {
  const app = useApp();
  const sitting = useSitting();
  return () => app.voice.start(spokenCommands(app, sitting));
}

/** Why voice is off, and what can be done about it. */
export function useVoiceBanner(): BannerProps | null {
  const { voice, settings$, adapters } = useApp();
  const problem = useValue(voice.state$.problem);
  const language = LANGUAGES[useValue(settings$.voiceLang)].name;
  const retry = { title: 'Try again', onPress: useStartVoice() };
  if (!problem) return null;

  // No page can open a browser's settings, so there the way is given in words.
  const settings = adapters.openSettings && { title: 'Open settings', onPress: adapters.openSettings };
  const explanations: Record<VoiceProblem, [text: string, action?: BannerAction]> = {
    denied: settings
      ? ['Voice needs microphone permission.', settings]
      : ['Voice needs microphone permission. Allow it in site settings.'],
    'service-off': ['Voice needs dictation turned on in settings.', settings ?? retry],
    download: [
      `Voice needs ${language} on this device first.`,
      { title: 'Download', onPress: voice.download },
    ],
    'unsupported-language': [`No on-device speech recognition for ${language}. Change it in Settings.`],
    unavailable: ['Voice is not available: no on-device speech recognition here.'],
    failed: ['Voice stopped: speech recognition keeps failing.', retry],
  };
  const [text, action] = explanations[problem];
  return { icon: 'voiceOff', text, actions: action ? [action] : [], onDismiss: voice.stop };
}
