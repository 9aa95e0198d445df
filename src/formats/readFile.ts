import {PlainError} from '../training/PlainError';
import type {Question} from './csv/questions';
import {
  NO_CHOICES,
  openLog,
  openPoint,
  readLog,
  unusedHeadings,
} from './csv/readLog';
import type {LogChoices} from './csv/readLog';
import {contentOf} from './fileContent';
import type {FileKind} from './fileContent';
import type {Findings} from './FoundSession';
import {unwatched} from './Progress';
import type {Progress} from './Progress';
import {measureRides} from './rides/measureRides';
import {readRides} from './rides/readRides';

export type FileFindings = Findings & {
  kind: FileKind;
  /** What the rider must settle first. Until then there are no sessions. */
  openPoint: string | null;
  questions: Question[];
  unusedHeadings: string[];
};

/** The sessions in a file of any kind, with their figures. A bad file throws a `PlainError`. */
export const readFile = async (
  file: Uint8Array,
  now: number,
  choices: LogChoices = NO_CHOICES,
  progress: Progress = unwatched,
): Promise<FileFindings> => {
  const content = await contentOf(file, progress);
  const {kind, bytes} = content;
  if (kind !== 'csv') {
    const found = measureRides(await readRides(content, progress), now);
    if (found.sessions.length === 0) {
      throw new PlainError(found.problems[0]);
    }
    return {...found, kind, openPoint: null, questions: [], unusedHeadings: []};
  }
  const log = openLog(bytes, choices);
  const open = openPoint(log);
  return {
    ...(open
      ? {sessions: [], problems: []}
      : await readLog(log, now, progress)),
    kind,
    openPoint: open,
    questions: log.questions,
    unusedHeadings: unusedHeadings(log),
  };
};
