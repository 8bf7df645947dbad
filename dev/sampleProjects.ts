import { hues } from '@/constants/palette';
import type { ProjectDetails } from '@/core/forms';
import { piecesCounterOf } from '@/core/work';
import type { Stores } from '@/stores/stores';

type SampleStep = [fromRow: number, toRow: number, text: string];

export function addSampleProjects({ projects, pattern, counting, counters, ledger }: Stores): void {
  function add(details: Partial<ProjectDetails>, steps: SampleStep[]): string {
    const id = projects.create({
      name: '',
      type: 'other',
      targetRows: null,
      piecesTarget: null,
      notes: '',
      ...details,
    });
    for (const [fromRow, toRow, text] of steps) pattern.saveStep(id, undefined, { fromRow, toRow, text });
    return id;
  }

  function work(id: string, times: number, action: 'add' | 'pieceDone' = 'add'): void {
    const current = ledger.work(id);
    const counterId = current && (action === 'add' ? current.rowId : piecesCounterOf(current)?.id);
    for (let done = 0; counterId && done < times; done++) counting.move(id, { action, counterId }, 'tap');
  }

  const hat = add({ name: 'Ribbed beanie', type: 'garment', targetRows: 56 }, []);
  work(hat, 56);
  projects.setStatus(hat, 'finished');

  const whale = add({ name: 'Little whale', type: 'amigurumi' }, [[1, 20, 'Sc in each st around.']]);
  work(whale, 14);
  projects.setStatus(whale, 'paused');

  const coasters = add({ name: 'Fair coasters', piecesTarget: 12 }, [
    [1, 1, 'Magic ring, 12 dc.'],
    [2, 2, '2 dc in each st.'],
    [3, 3, '(2 dc, dc) around.'],
  ]);
  work(coasters, 3, 'pieceDone');
  work(coasters, 2);

  work(
    add({ name: 'Moss stitch shawl', type: 'shawl', targetRows: 90 }, [
      [1, 90, 'Sc in ch-1 space, ch 1 across.'],
    ]),
    62,
  );

  const blanket = add(
    { name: 'Baby blanket', type: 'blanket', targetRows: 120, notes: '5 mm hook, sage and cream' },
    [
      [1, 1, 'Ch 3, turn. Shell in each ch-1 space.'],
      [2, 2, 'Ch 1, turn. Sc in each st.'],
      [3, 3, 'Ch 3, turn. Dc in each st.'],
      [4, 4, 'Ch 1, turn. (Sc, ch 1, skip 1) across.'],
    ],
  );
  counters.setRepeat(blanket, { rows: 4, repeats: 30, startsAfter: 0 });
  pattern.saveMarker(blanket, undefined, {
    label: 'Change to cream',
    row: 46,
    stitch: null,
    colour: hues.peach,
    every: 24,
    times: 3,
  });
  work(blanket, 45);
}
