import type { BannerProps } from '@/components/Banner';
import { changedIds, withTotal } from '@/core/chain';
import { offersOf, type Offer } from '@/core/conflicts';
import { rowOf, type Work } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { useTheme } from '@/helpers/theme';
import { useSitting, useWork } from '@/helpers/useWork';
import { answerConflict, type Answer } from '@/stores/sync/answers';

import { useGo } from '../navigation/useGo';

export function conflictTitle({ current }: Offer): string {
  return current.entity === 'tally' ? 'Counted on two devices' : 'Edited on two devices';
}

/** The answers as rows to choose between. Null where more than the row differs, and a number would not say it all. */
function rowChoices(
  { rowId, tally }: Work,
  { conflict: { loser }, sum, differences }: Offer,
): [Answer, string][] | null {
  if (loser.entity !== 'tally') return null;
  const other = rowOf({ rowId, counts: loser.counts });
  const onlyRowDiffers = [loser, sum ?? loser].every(
    ({ counts }) => changedIds(withTotal(tally.counts, rowId, rowOf({ rowId, counts })), counts).length === 0,
  );
  if (!onlyRowDiffers) return null;
  const choices: [Answer, string][] = [['keep', `Keep ${rowOf({ rowId, counts: tally.counts })}`]];
  if (differences.length > 0) choices.push(['useOther', `Use ${other}`]);
  if (sum) choices.push(['addBoth', `Add both: ${rowOf({ rowId, counts: sum.counts })}`]);
  return choices;
}

export function useAnswer(): (conflictId: string, answer: Answer) => void {
  const { ledger, feel } = useApp();
  const { projectId } = useSitting();
  return (conflictId, answer) => {
    answerConflict(ledger, projectId, conflictId, answer);
    feel('tap');
  };
}

export function useConflictBanner(): BannerProps | null {
  const go = useGo();
  const answer = useAnswer();
  // In large text, three answers would cover the row.
  const { largeText } = useTheme();
  const question = useWork((work) => {
    const [offer] = offersOf(work);
    return (
      offer && {
        id: offer.conflict.id,
        text: conflictTitle(offer),
        choices: largeText ? null : rowChoices(work, offer),
      }
    );
  });
  if (!question) return null;

  const { id, text, choices } = question;
  const actions = choices?.map(([choice, title]) => ({ title, onPress: () => answer(id, choice) }));
  return {
    icon: 'cloud',
    text,
    actions: actions ?? [{ title: 'Compare', onPress: () => go.sheet('conflict', id) }],
  };
}
