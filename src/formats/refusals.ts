import {PlainError} from '../training/PlainError';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;

export const tooLarge = (): PlainError =>
  new PlainError('This file is too large: the limit is 50 MB.');

export const cutOff = (): PlainError =>
  new PlainError(
    'This file is cut off before its end. Export or download it again.',
  );

export const damaged = (where: string, cause?: unknown): PlainError =>
  new PlainError(
    `This file is damaged: ${where}. Export or download it again.`,
    cause,
  );

export const wrongKind = (what: string): PlainError =>
  new PlainError(`${what} Choose a GPX, TCX, FIT or CSV file.`);

export const plannedRoute = (): PlainError =>
  new PlainError('This file is a planned route: it has no recorded times.');
