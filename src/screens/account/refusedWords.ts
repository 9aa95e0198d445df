import type {RefusedExample, RefusedWork} from '../../store/sync/refused';
import type {TypeCount} from '../../store/sync/uploads';
import {
  capitalised,
  showCount,
  showDate,
  showDuration,
} from '../../training/readouts';

/** Why the work was refused, and what the rider can do. Its horse has no name once deleted. */
export const showReason = (
  {refusal, counts}: RefusedWork,
  horseName: string | undefined,
): string => {
  switch (refusal) {
    case 'lapsed':
      return `${horseName} is read-only because Premium has ended. This stays on the phone and uploads when you renew.`;
    case 'noHorse':
      return horseName
        ? `Your account already has its free horse, so ${horseName} is on this phone only. It uploads once you have Premium.`
        : 'This horse was deleted on another phone before these changes had synced.';
    case 'noAccess':
      return 'This log is not shared with you now. Your comments are sent if sharing resumes.';
    case 'denied':
      return counts.every(({type}) => type === 'comment')
        ? 'The server did not accept this. Its session may have been deleted.'
        : 'The server did not accept this. It stays on the phone until you discard it.';
  }
};

/** "2 sessions, 1 goal". */
export const showContents = (counts: TypeCount[]): string =>
  counts
    .map(({type, count}) =>
      type === 'profile' ? 'settings' : showCount(count, type),
    )
    .join(', ');

export const showExample = ({type, record}: RefusedExample): string => {
  if (record === null) {
    return `Deleting a ${type}`;
  }
  switch (type) {
    case 'session':
      return `${capitalised(record.discipline)}, ${showDate(record.day)}, ${showDuration(record.durationSec)}`;
    case 'plan':
      return `Plan for ${showDate(record.day)}`;
    case 'goal':
      return `Goal from ${showDate(record.startDay)}`;
    case 'comment':
      return `“${record.text}”`;
    case 'horse':
      return `Details of ${record.name}`;
    default:
      return 'Your settings';
  }
};
