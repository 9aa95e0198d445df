import FitParser from 'fit-file-parser';
import type {ParsedFit} from 'fit-file-parser';
import {PlainError} from '../../training/PlainError';
import {cutOff, damaged, plannedRoute} from '../refusals';
import {endsInChecksum} from './fitChecksum';
import {tick} from './Take';
import type {Take} from './Take';

const SHORTEST_FILE_BYTES = 14;
const CHECKSUM_BYTES = 2;
/** A start or stop further than this from every record was stamped by a clock not yet set. */
const TIMER_REACH_MS = 3_600_000;
/** Records that go on longer than this after the last stop show a restart that was not written. */
const AFTER_FINISH_MS = 600_000;

const timeOf = (stamp: unknown): number =>
  stamp instanceof Date ? stamp.getTime() : NaN;

/** An app's own field can bear a standard field's name and hold text or a list. */
const numberOf = (field: unknown): number | null =>
  typeof field === 'number' ? field : null;

/** The library's strict mode checks these too, but refuses the odd fields that real watches write. */
const checkWhole = (bytes: Uint8Array): void => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const size = bytes.length < SHORTEST_FILE_BYTES ? 0 : view.getUint32(4, true);
  const end = bytes[0] + size;
  if (size === 0 || bytes.length < end) {
    throw cutOff();
  }
  const checksum =
    bytes.length < end + CHECKSUM_BYTES ? 0 : view.getUint16(end, true);
  if (
    checksum !== 0 &&
    !endsInChecksum(bytes.subarray(0, end + CHECKSUM_BYTES))
  ) {
    throw damaged('its checksum does not match');
  }
};

const applyTimer = ({readings, breaks}: Take, fit: ParsedFit): void => {
  const firstAt = readings[0].at;
  const lastAt = readings[readings.length - 1].at;
  let stoppedAt: number | null = null;
  for (const {event, event_type: type, timestamp} of fit.events ?? []) {
    const at = timeOf(timestamp);
    const near = at > firstAt - TIMER_REACH_MS && at < lastAt + TIMER_REACH_MS;
    if (event !== 'timer' || !near) {
      continue;
    }
    if (type === 'start') {
      breaks.push({from: stoppedAt ?? at, to: at});
      readings.push(tick(at));
      stoppedAt = null;
    } else if (String(type).startsWith('stop') && stoppedAt === null) {
      readings.push(tick(at));
      stoppedAt = at;
    }
  }
  if (stoppedAt !== null && lastAt - stoppedAt <= AFTER_FINISH_MS) {
    breaks.push({from: stoppedAt, to: Infinity});
  }
};

const takeOf = (fit: ParsedFit): Take => {
  const {records = [], sessions = [], activity} = fit;
  const aheadMs =
    timeOf(activity?.local_timestamp) - timeOf(activity?.timestamp);
  const take: Take = {
    readings: records
      .map(record => ({
        at: timeOf(record.timestamp),
        lat: record.position_lat ?? null,
        lon: record.position_long ?? null,
        accuracyM: record.gps_accuracy ?? null,
        bpm: numberOf(record.heart_rate) || null,
        distanceM: numberOf(record.distance),
      }))
      .filter(reading => reading.at > 0),
    breaks: [],
    // Watches that do not know their zone write UTC twice.
    utcOffsetMin: Math.round(aheadMs / 900_000) * 15 || null,
    laps: sessions.map(leg => ({
      startAt: timeOf(leg.start_time),
      durationSec: leg.total_timer_time ?? leg.total_elapsed_time ?? 0,
      distanceM: leg.total_distance ?? null,
      avgHr: leg.avg_heart_rate ?? null,
      maxHr: leg.max_heart_rate ?? null,
    })),
    kept: null,
  };
  if (take.readings.length > 0) {
    applyTimer(take, fit);
  }
  return take;
};

/** The legs of an activity are one take. A timer's stop and start are a pause. */
export const readFit = async (bytes: Uint8Array): Promise<Take[]> => {
  checkWhole(bytes);
  const chain = await new FitParser()
    .parseFilesAsync(new Uint8Array(bytes).buffer)
    .catch((error: unknown) => {
      throw damaged('its records cannot be read', error);
    });
  const type = chain[0].file_ids?.[0]?.type ?? 'activity';
  if (type === 'course') {
    throw plannedRoute();
  }
  if (type !== 'activity' && !chain[0].records?.length) {
    throw new PlainError(
      'This FIT file holds settings or health data, not a recorded activity.',
    );
  }
  return chain.map(takeOf);
};
