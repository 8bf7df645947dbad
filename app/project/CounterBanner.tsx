import { useValue } from '@legendapp/state/react';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Banner, type BannerProps } from '@/components/Banner';
import { repeatOf } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { useSitting, useWork } from '@/helpers/useWork';
import { markerText } from '@/helpers/wording';

import { useSignInBanner, useStorageBanner } from '../appBanners';
import { useConflictBanner } from './useConflictBanner';
import { useVoiceBanner } from './useVoiceBanner';

function useMarkerBanner(): BannerProps | null {
  const { markers } = useSitting().state$;
  // A marker may be edited or deleted while its banner is up.
  const due = useWork((work) =>
    markers
      .peek()
      .flatMap(({ marker: { id }, row }) =>
        work.markers.filter((marker) => marker.id === id).map((marker) => ({ marker, row })),
      ),
  );
  if (!due[0]) return null;
  const text = due.map(({ marker, row }) => `Row ${row}: ${markerText(marker)}`).join(' · ');
  return { icon: 'marker', colour: due[0].marker.colour, text, onDismiss: () => markers.set([]) };
}

function useRepeatsCompleteBanner(): BannerProps | null {
  const { counters } = useApp();
  const { projectId, state$ } = useSitting();
  const complete = useValue(state$.repeatsComplete);
  const repeatId = useWork((work) => repeatOf(work)?.counterId);
  if (!complete) return null;
  return {
    icon: 'repeat',
    text: 'Repeats complete',
    actions:
      complete.counterId === repeatId
        ? [{ title: 'End repeat', onPress: () => counters.endRepeat(projectId) }]
        : [],
    onDismiss: () => state$.repeatsComplete.set(null),
  };
}

function useFinishedBanner(): BannerProps | null {
  const { projects } = useApp();
  const { projectId } = useSitting();
  const isFinished = useWork(({ project }) => project.status === 'finished');
  const reopen = { title: 'Reopen project', onPress: () => projects.setStatus(projectId, 'active') };
  return isFinished ? { icon: 'finish', text: 'Read-only until reopened', actions: [reopen] } : null;
}

/** One banner at a time. The others wait their turn. */
export function CounterBanner(): ReactNode {
  const { prompts } = useApp();
  const voiceProblem = useVoiceBanner();
  const banner = [
    useStorageBanner(),
    useConflictBanner(),
    useMarkerBanner(),
    useRepeatsCompleteBanner(),
    voiceProblem,
    useFinishedBanner(),
    useSignInBanner(),
  ].find(Boolean);

  // Voice must not stop without a word just because another banner is up.
  const toastIfWaiting = useEffectEvent(() => {
    if (voiceProblem && banner !== voiceProblem) prompts.toast(voiceProblem.text);
  });
  useEffect(() => toastIfWaiting(), [voiceProblem?.text]);

  return banner && <Banner {...banner} />;
}
