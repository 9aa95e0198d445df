import type {PickedFile} from '../../device/Files';
import type {LogChoices} from '../../formats/csv/readLog';
import type {FileFindings} from '../../formats/readFile';
import type {Tally} from './saveFound';

export type ImportFile = {
  key: number;
  picked: PickedFile;
  choices: LogChoices;
  /** Holds packed samples only: a file's bytes are let go once it is read. */
  findings?: FileFindings;
  /** Why it could not be read or saved. */
  refusal?: string;
  /** What saving it would do. */
  expected?: Tally;
  saved?: Tally;
};

export type ImportState = {
  stage: 'idle' | 'reading' | 'preview' | 'saving' | 'done';
  importId: string;
  files: ImportFile[];
  /** The file being read or saved, and which of how many it is. */
  working: {key: number; share: number; done: number; total: number} | null;
};
