import { useValue } from '@legendapp/state/react';
import { useEffect, useLayoutEffect, useSyncExternalStore, type ReactNode } from 'react';

import { Announcement } from '@/components/Announcement';
import { countOf } from '@/core/chain';
import { countText } from '@/core/progress';
import { counterName, isEditable, repeatOf, rowOf, type Work } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { useSitting, useWork } from '@/helpers/useWork';

import { useStackDepth } from './useStackDepth';

function spokenCount(work: Work, pickedId: string): string {
  const others = new Set([repeatOf(work)?.counterId ?? pickedId, pickedId]);
  others.delete(work.rowId);
  const named = [...others].map((id) => `${counterName(work, id)} ${countText(countOf(work.counts, id))}`);
  return [`Row ${rowOf(work)} done`, ...named].join(', ');
}

/** What the Counter does unseen: it keeps the screen on, ends voice, and tells a screen reader each count. */
export function HandsFree(): ReactNode {
  const { adapters, settings$, voice } = useApp();
  const editable = useWork(isEditable);
  const staysAwake =
    useValue(() => settings$.keepAwake.get() || voice.state$.status.get() !== 'off') && editable;

  useEffect(() => (staysAwake ? adapters.screenLock.keepAwake() : undefined), [adapters, staysAwake]);

  const isOpen = useStackDepth() > 0;
  useLayoutEffect(() => (isOpen ? voice.stop : undefined), [isOpen, voice]);
  useEffect(() => {
    if (!editable) voice.stop();
  }, [editable, voice]);

  const isPaused = useValue(voice.state$.status) === 'paused';
  return (
    <>
      <CountAnnouncement />
      {isPaused && <Announcement text="Voice is paused" />}
    </>
  );
}

function CountAnnouncement(): ReactNode {
  const { ledger } = useApp();
  const { projectId, pickedId } = useSitting();
  // As a listener of the ledger, it leaves the tap's own frame to the figures.
  const text = useSyncExternalStore(ledger.onChange, () => {
    const work = ledger.work(projectId);
    return work ? spokenCount(work, pickedId(work)) : '';
  });
  return <Announcement text={text} />;
}
