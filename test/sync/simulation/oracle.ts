import assert from 'node:assert/strict';

import { UNCOUNTED } from '@/core/chain';
import type { Offer } from '@/core/conflicts';
import type { Counts, Tally, VersionedRecord } from '@/core/records';
import { isVersioned, projectIdOf } from '@/core/versions';

import type { Device } from '../../support/device';

/** What a person did: `tap` is +1, −1 or undoing one's own, `sum` is Add both, and `set` is anything else. */
export interface Deed {
  kind: 'tap' | 'sum' | 'set';
  answered?: VersionedRecord;
}

interface Node {
  record: VersionedRecord;
  kind: Deed['kind'];
  before?: VersionedRecord;
  /** This version, and every version that its writer had in front of them. */
  lineage: Set<Node>;
  isSaved: boolean;
}

const recordKey = ({ entity, id }: VersionedRecord) => `${entity}:${id}`;
const versionKey = (record: VersionedRecord) => `${recordKey(record)}:${record.updatedAt}:${record.by}`;
const totalOf = (counts: Counts, id: string) => counts[id]?.total ?? 0;

const versionsOn = (device: Device) =>
  device.ledger.folders().flatMap((folder) =>
    folder
      .all()
      .map(({ record }) => record)
      .filter(isVersioned),
  );

function describeCounts(counts: Counts, withTotals: boolean) {
  return Object.entries(counts)
    .map(([id, count]) => {
      const { total, max, parentCounterId, startsAfter, restartsEachRow } = count;
      const facts = [withTotals && total, max, parentCounterId, startsAfter, restartsEachRow];
      return facts.some(Boolean) ? `${id}=${facts};` : '';
    })
    .sort()
    .join('');
}

/** What a person sees of a version. */
function lookOf(record: VersionedRecord) {
  if (record.entity === 'tally') return describeCounts(record.counts, true);
  const unseen = ['updatedAt', 'by', 'seen', 'deleted', 'deletedAt', 'order'];
  return JSON.stringify(
    record,
    Object.keys(record)
      .filter((field) => !unseen.includes(field))
      .sort(),
  );
}

/**
 * Knows which version was built on which by watching the devices. It never reads `seen`, `taps` or `setBy`,
 * so it cannot share a mistake with them.
 */
export function createOracle() {
  const nodes = new Map<string, Node>();
  const declined: VersionedRecord[] = [];
  const lastDeletes = new Map<string, number>();
  const nodeOf = (record: VersionedRecord) =>
    nodes.get(versionKey(record)) ?? assert.fail(`Nobody wrote ${versionKey(record)}`);

  function watch(device: Device, act: () => Deed | void) {
    const held = new Map(versionsOn(device).map((record) => [recordKey(record), record]));
    const deed = act() ?? { kind: 'set' };
    const known = new Set([...held.values()].map(versionKey));
    const written = versionsOn(device).filter((record) => !known.has(versionKey(record)));
    if (deed.answered && written.length === 0) declined.push(deed.answered);

    for (const record of written) {
      const before = held.get(recordKey(record));
      const rules = (tally?: VersionedRecord) =>
        tally?.entity === 'tally' && describeCounts(tally.counts, false);
      const kind = rules(before) === rules(record) ? deed.kind : 'set';
      const parents = [before, deed.answered].flatMap((parent) =>
        parent ? [...nodeOf(parent).lineage] : [],
      );
      const node: Node = { record, kind, before, lineage: new Set(parents), isSaved: false };
      node.lineage.add(node);
      nodes.set(versionKey(record), node);
    }
  }

  /** Every saved version is built on, offered back or declined, or reads the same as a later one that is. */
  function checkNothingLost(device: Device, isOwn: (projectId: string) => boolean) {
    const current = versionsOn(device);
    for (const record of current) {
      assert.equal(record.deletedAt, lastDeletes.get(recordKey(record)), 'Lost a delete or a Restore');
    }

    // A question about a deleted record, or a repeat that is not in use, waits until that is back.
    const waiting = Object.values(device.ledger.works$.peek()).flatMap((work) => {
      const shown = [work.project, work.tally, ...work.counters, ...work.steps, ...work.markers].map(
        recordKey,
      );
      return [
        ...device.offers(work.project.id).map(({ conflict }) => conflict),
        ...work.conflicts.filter(({ loser }) => !shown.includes(recordKey(loser))),
      ];
    });
    const roots = [...current, ...waiting.map(({ loser }) => loser), ...declined];
    const kept = new Set(roots.flatMap((record) => [...nodeOf(record).lineage]));

    const latestFirst = [...nodes.values()].sort(
      (a, b) => b.record.updatedAt - a.record.updatedAt || (a.record.by < b.record.by ? 1 : -1),
    );
    for (const node of latestFirst) {
      const { record } = node;
      if (kept.has(node) || !node.isSaved || !isOwn(projectIdOf(record))) continue;
      const hasTwin = [...kept].some(
        ({ record: other }) =>
          recordKey(other) === recordKey(record) &&
          other.updatedAt >= record.updatedAt &&
          lookOf(other) === lookOf(record),
      );
      assert.ok(hasTwin, `Lost ${versionKey(record)}`);
      node.lineage.forEach((ancestor) => kept.add(ancestor));
    }
  }

  /** Add both is offered exactly when both sides only tapped, and then counts each tap once. */
  function checkSum({ current, conflict: { loser }, sum }: Offer) {
    if (current.entity !== 'tally') return;
    const [ours, theirs] = [nodeOf(current).lineage, nodeOf(loser).lineage];
    const onlyTheirs = [...theirs].filter((node) => !ours.has(node));
    const apart = [...onlyTheirs, ...[...ours].filter((node) => !theirs.has(node))];
    const taps = onlyTheirs.filter(({ kind }) => kind === 'tap');
    const expected = apart.some(({ kind }) => kind === 'set') ? null : replayed(current.counts, taps);
    assert.equal(sum && describeCounts(sum.counts, true), expected, 'Add both is not exact');
  }

  return {
    watch,
    checkNothingLost,
    checkSum,
    noteSaved(record: VersionedRecord) {
      nodeOf(record).isSaved = true;
      lastDeletes.set(recordKey(record), Math.max(record.deletedAt, lastDeletes.get(recordKey(record)) ?? 0));
    },
  };
}

function replayed(start: Counts, taps: Node[]) {
  const counts = structuredClone(start);
  const parents = new Set(Object.values(counts).map((count) => count.parentCounterId));
  for (const { record, before } of taps) {
    for (const [id, count] of Object.entries((record as Tally).counts)) {
      if (parents.has(id) || (count.restartsEachRow && !count.parentCounterId)) continue;
      counts[id] = {
        ...count,
        total: totalOf(counts, id) + count.total - totalOf((before as Tally).counts, id),
      };
    }
  }
  for (const [id, bottom] of Object.entries(counts)) {
    if (parents.has(id)) continue;
    if (bottom.total < 0) return null;
    for (let child = bottom; child.parentCounterId;) {
      const total = Math.floor(Math.max(0, child.total - child.startsAfter) / child.max!);
      child = counts[child.parentCounterId] = { ...UNCOUNTED, ...counts[child.parentCounterId], total };
    }
  }
  const result = describeCounts(counts, true);
  return result === describeCounts(start, true) ? null : result;
}
