import type {Progress} from '../../formats/Progress';
import {PlainError} from '../../training/PlainError';

/** How long work may keep the screen from drawing and from taking a tap. */
const TURN_MS = 50;

/** Gives the screen its turns through one run of work, and ends the work once `signal` is aborted. */
export const pacer = (
  signal: AbortSignal,
): ((show: (share: number) => void) => Progress) => {
  let lastTurnAt = 0;
  return show => async share => {
    if (Math.abs(Date.now() - lastTurnAt) >= TURN_MS) {
      show(share);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastTurnAt = Date.now();
    }
    if (signal.aborted) {
      throw new PlainError('Cancelled.');
    }
  };
};
