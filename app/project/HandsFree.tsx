import { useValue } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore, type ReactNode } from 'react';

import { Announcement } from '@/components/Announcement';
import { countOf } from '@/core/chain';
import { countText } from '@/core/progress';
import { counterName, isEditable, repeatOf, rowOf, type Work } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { useProject, useSitting } from '@/helpers/useWork';

import { useOnLeaving } from './useOnLeaving';

function spokenCount(work: Work, pickedId: string): string {
  const others = new Set([repeatOf(work)?.counterId ?? pickedId, pickedId]);
  others.delete(work.rowId);
  const named = [...others].map((id) => `${counterName(work, id)} ${countText(countOf(work.counts, id))}`);
  return [`Row ${rowOf(work)} done`, ...named].join(', ');
}

/** What the Counter does unseen: it hears pedals, keeps the screen on, and tells a screen reader each count. */
export function HandsFree(): ReactNode {
  const { adapters, settings$, voice } = useApp();
  const sitting = useSitting();
  const editable = useProject(isEditable);
  const staysAwake =
    useValue(() => settings$.keepAwake.get() || voice.state$.status.get() !== 'off') && editable;

  const onPedal = useCallback(() => sitting.step('add', 'key'), [sitting]);
  adapters.usePedal(useIsFocused() && editable, onPedal);

  useEffect(() => (staysAwake ? adapters.screenLock.keepAwake() : undefined), [adapters, staysAwake]);

  useOnLeaving(voice.stop);
  useEffect(() => {
    if (!editable) voice.stop();
  }, [editable, voice]);

  return <CountAnnouncement />;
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
