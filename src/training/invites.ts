import {z} from 'zod';
import type {Share} from './records/share';

/** Without 0, 1, I, L and O, which are mistaken for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;
export const INVITE_DAYS = 7;

/** A code as people type or paste it: in any case, with spaces or dashes. */
export const inviteCodeSchema = z
  .string()
  .overwrite(typed =>
    typed.replace(/[\s\-\u2010-\u2015\u2212]/g, '').toUpperCase(),
  )
  .length(CODE_LENGTH, `A code has ${CODE_LENGTH} letters and digits.`)
  .regex(
    new RegExp(`^[${CODE_ALPHABET}]*$`),
    'A code has only letters and digits, and never 0, 1, I, L or O.',
  );

/** "ABCD-2345". */
export const showCode = (code: string): string =>
  `${code.slice(0, 4)}-${code.slice(4)}`;

export type Invite = {code: string; expiresAt: number};

export const isOpenInvite = (
  share: Share,
  now: number,
): share is Share & Invite =>
  share.status === 'pending' && (share.expiresAt ?? 0) > now;

export type Joined = Pick<Share, 'horseId' | 'horseName'>;
