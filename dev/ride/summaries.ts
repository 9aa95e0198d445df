import {unpackSamples} from '../../src/formats/packedSamples';
import {getPackedSamples} from '../../src/store/samples';
import {findSessions} from '../../src/store/sessions';
import type {Db} from '../../src/store/Store';
import {paceRunsOf, PACES, paceTotals} from '../../src/training/analysis/paces';
import type {Draft} from '../../src/training/records/fields';
import type {Horse} from '../../src/training/records/horse';
import type {Session} from '../../src/training/records/session';
import type {PackedSamples} from '../../src/training/samples';
import {zoneSeconds} from '../../src/training/zones';

const paceSecondsOf = (
  packed: PackedSamples | null,
  {paceLimits}: Draft<Horse>,
): Record<string, number> | null => {
  const runs = packed ? paceRunsOf(unpackSamples(packed), paceLimits) : [];
  const totals = paceTotals(runs);
  return runs.length > 0
    ? Object.fromEntries(PACES.map(pace => [pace, totals[pace].seconds]))
    : null;
};

const summaryOf = (
  session: Session,
  packed: PackedSamples | null,
  horse: Draft<Horse>,
): object => ({
  startAt: new Date(session.startAt).toISOString(),
  discipline: session.discipline,
  durationSec: session.durationSec,
  distanceM: session.distanceM,
  avgSpeedKmh: session.avgSpeedKmh,
  maxSpeedKmh: session.maxSpeedKmh,
  avgHr: session.avgHr,
  maxHr: session.maxHr,
  zoneSeconds: session.bpmSeconds && zoneSeconds(session.bpmSeconds, horse),
  effort: session.effort,
  notes: session.notes,
  paceSeconds: paceSecondsOf(packed, horse),
  v140Kmh: session.v140Kmh,
});

/** The stored sessions as `npm run ride` prints them, oldest first. */
export const summariesIn = async (
  db: Db,
  horse: Draft<Horse>,
): Promise<object[]> => {
  const summaries: object[] = [];
  for (const session of (await findSessions(db, undefined)).reverse()) {
    const packed = session.samplesRevision
      ? await getPackedSamples(db, session)
      : null;
    summaries.push(summaryOf(session, packed, horse));
  }
  return summaries;
};
