import { countOf, valueOf } from '@/core/chain';
import type { CounterDetails, MarkerDetails, ProjectDetails } from '@/core/forms';
import { repeatOf } from '@/core/work';

import { openDevice } from '../support/device';

export type Project = Awaited<ReturnType<typeof openProject>>;

/** One project on a real device, with its counters called by name. */
export async function openProject(details: Partial<ProjectDetails> = {}) {
  const device = await openDevice();
  const id = device.newProject(details);
  const work = () => device.work(id);
  const sitting = () => device.sitting(id);
  const idOf = (name: string) => work().counters.find((counter) => counter.name === name)!.id;
  const value = (name: string) => valueOf(countOf(work().counts, idOf(name)));
  const moving =
    (action: 'add' | 'subtract' | 'reset' | 'pieceDone') =>
    (name = 'Row', times = 1) => {
      for (let done = 0; done < times; done++) sitting().move({ action, counterId: idOf(name) }, 'tap');
    };

  return {
    device,
    id,
    work,
    sitting,
    idOf,
    value,
    row: () => device.row(id),
    /** Row value / repeat value / row total. */
    figures: () => `${value('Row')}/${repeatOf(work()) ? value('Repeat') : '-'}/${device.row(id)}`,
    names: () => work().counters.map(({ name }) => name),
    events: () => device.counting.history(id),
    add: moving('add'),
    subtract: moving('subtract'),
    reset: moving('reset'),
    pieceDone: () => moving('pieceDone')('Pieces'),
    goTo: (total: number) => sitting().move({ action: 'goTo', counterId: work().rowId, total }, 'tap'),
    undo: () => sitting().undo(),
    setRepeat: (startsAfter = 0, rows = 4, repeats: number | null = 8) =>
      device.counters.setRepeat(id, { rows, repeats, startsAfter }),
    /** Adds the counter, or edits the one of that name. */
    saveCounter(name: string, { under, ...rest }: Partial<CounterDetails> & { under?: string } = {}) {
      const before = work().counters.find((counter) => counter.name === name);
      const parentCounterId = under ? idOf(under) : null;
      const defaults = {
        name,
        kind: before?.kind ?? 'custom',
        max: null,
        parentCounterId,
        restartsEachRow: true,
      };
      device.counters.save(id, before?.id, { ...defaults, ...rest });
    },
    addStep: (fromRow: number, toRow: number, text: string) =>
      device.pattern.saveStep(id, undefined, { fromRow, toRow, text }),
    addMarker(label: string, row: number, rest: Partial<MarkerDetails> = {}) {
      const plain = { stitch: null, colour: '#fe640b', every: null, times: null };
      device.pattern.saveMarker(id, undefined, { label, row, ...plain, ...rest });
    },
  };
}
