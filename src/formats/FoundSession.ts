import type {SessionStart} from '../training/days';
import type {Discipline} from '../training/disciplines';
import {PlainError} from '../training/PlainError';
import type {Figures, Remarks} from '../training/records/session';
import type {Newcomer} from '../training/sameSession';
import type {PackedSamples} from '../training/samples';

/** A session as a file has it, before it belongs to a horse. */
export type FoundSession = {
  start: SessionStart;
  /** False for a row that gives only a date. */
  timed: boolean;
  figures: Figures;
  /** Null where the rider's choice applies. */
  discipline: Discipline | null;
  remarks: Remarks;
  samples: PackedSamples | null;
};

export const asNewcomer = (found: FoundSession): Newcomer => ({
  startAt: found.start.startAt,
  day: found.start.day,
  durationSec: found.figures.durationSec,
  distanceM: found.figures.distanceM,
  discipline: found.discipline,
  recorded: found.samples !== null,
  timed: found.timed,
});

export type Findings = {
  sessions: FoundSession[];
  /** What had to be left out, and why: "Row 4: ...". */
  problems: string[];
};

/** Reads one part of a file. A part that is refused becomes a problem, and stops no other. */
export const addFinding = (
  findings: Findings,
  label: string,
  read: () => FoundSession,
): void => {
  try {
    findings.sessions.push(read());
  } catch (error) {
    if (!(error instanceof PlainError)) {
      throw error;
    }
    findings.problems.push(label + error.message);
  }
};
