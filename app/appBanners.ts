import { useValue } from '@legendapp/state/react';

import type { BannerProps } from '@/components/Banner';
import { useApp } from '@/helpers/appContext';
import { useTheme } from '@/helpers/theme';

const UNSAVED = {
  full: 'Not saved: storage is full. Free some space and keep Hookrow open.',
  failed: 'Not saved: storage failed. Keep Hookrow open while it tries again.',
};

export function useStorageBanner(): BannerProps | null {
  const { cupboard, ledger, settings$ } = useApp();
  const { problem$ } = cupboard.vault;
  const problem = useValue(problem$);
  const known = useValue(settings$.knownUnreadable);
  const warning = { icon: 'alert', colour: useTheme().colors.destructive } as const;

  if (problem === 'full' || problem === 'failed') return { ...warning, text: UNSAVED[problem] };
  if (problem === 'trimmed') {
    const text = 'Storage is full. Old history was cleared to save your count.';
    return { ...warning, text, onDismiss: () => problem$.set(null) };
  }
  const damage = cupboard.damage.filter((place) => !known.includes(place));
  if (damage.length === 0) return null;
  const [project] = Object.values(ledger.works$.peek()).flatMap((work) =>
    damage.every((place) => place.includes(work.project.id)) ? work.project : [],
  );
  return {
    ...warning,
    text: `Some saved data could not be read, and was left untouched. Check ${project ? `“${project.name}”` : 'your rows'}.`,
    onDismiss: () => settings$.knownUnreadable.set(cupboard.damage),
  };
}

export function useSignIn(): () => void {
  const { account, prompts } = useApp();
  return () => void account.signIn().catch((error: Error) => prompts.toast(error.message));
}

export function useSignInBanner(): BannerProps | null {
  const standing = useValue(useApp().account.state$.standing);
  const onPress = useSignIn();
  if (standing !== 'expired') return null;
  return { icon: 'cloud', text: 'Sign in again to keep syncing.', actions: [{ title: 'Sign in', onPress }] };
}
