import {sum} from 'simple-statistics';
import type {IconName} from '../../../components/Icon';
import type {
  ImportFile,
  ImportState,
} from '../../../tasks/transfer/ImportState';
import type {Tally} from '../../../tasks/transfer/saveFound';
import type {Tone} from '../../../theme';
import {showCount} from '../../../training/readouts';

type Status = {message: string; tone: Tone; icon: IconName};

const tallyOf = (file: ImportFile, {stage}: ImportState): Tally | undefined =>
  stage === 'preview' ? file.expected : file.saved;

const totalOf = (state: ImportState, part: 'added' | 'repeated'): number =>
  sum(state.files.map(file => tallyOf(file, state)?.[part] ?? 0));

/** The sessions that an import would add, or has added. */
export const addedIn = (state: ImportState): number => totalOf(state, 'added');

const isLeftOut = ({refusal, findings}: ImportFile): boolean =>
  refusal !== undefined || findings?.sessions.length === 0;

export const needsAttention = (file: ImportFile): boolean =>
  isLeftOut(file) || Boolean(file.findings?.problems.length);

export const overviewOf = (state: ImportState): Status => {
  const added = addedIn(state);
  const repeated = totalOf(state, 'repeated');
  const troubled = state.files.filter(needsAttention).length;
  const done = state.stage === 'done';
  const outcome = done
    ? `${added > 0 ? showCount(added, 'session') : 'Nothing'} added.`
    : `${added > 0 ? showCount(added, 'new session') : 'Nothing new'} to import.`;
  const sentences = [
    (done || added + repeated > 0) && outcome,
    repeated > 0 &&
      `${repeated} skipped as ${repeated === 1 ? 'a duplicate' : 'duplicates'}.`,
    troubled > 0 &&
      `${showCount(troubled, 'file')} ${troubled === 1 ? 'needs' : 'need'} a look.`,
  ];
  const message = sentences.filter(Boolean).join(' ');
  if (done && added > 0) {
    return {message, tone: 'green', icon: 'check-circle'};
  }
  return troubled > 0
    ? {message, tone: 'amber', icon: 'alert-circle'}
    : {message, tone: 'navy', icon: 'information'};
};

const countedStatus = ({added, repeated}: Tally, saved: boolean): Status => {
  if (added === 0) {
    return {
      message: repeated > 1 ? 'All duplicates, skipped' : 'Duplicate, skipped',
      tone: 'teal',
      icon: 'content-copy',
    };
  }
  const word = saved ? 'Added' : 'New';
  const message =
    repeated > 0
      ? `${added} ${word.toLowerCase()}, ${showCount(repeated, 'duplicate')} skipped`
      : word;
  return saved
    ? {message, tone: 'green', icon: 'check'}
    : {message, tone: 'navy', icon: 'plus'};
};

export const statusOf = (file: ImportFile, state: ImportState): Status => {
  const {refusal, findings} = file;
  const tally = tallyOf(file, state);
  const plain = {tone: 'navy', icon: 'file-outline'} as const;
  if (state.working?.key === file.key) {
    return {...plain, message: state.stage === 'saving' ? 'Saving' : 'Reading'};
  }
  if (findings?.openPoint) {
    const message =
      state.stage === 'done'
        ? 'Not imported: a question was left open.'
        : findings.openPoint;
    return {message, tone: 'amber', icon: 'help'};
  }
  if (isLeftOut(file)) {
    return {
      message: refusal ?? 'No row can be read.',
      tone: 'red',
      icon: 'close',
    };
  }
  if (tally) {
    return countedStatus(tally, tally === file.saved);
  }
  if (state.stage === 'done') {
    return {message: 'Not imported: cancelled.', tone: 'amber', icon: 'cancel'};
  }
  return {
    ...plain,
    message: findings && state.stage === 'reading' ? 'Read' : 'Waiting',
  };
};
