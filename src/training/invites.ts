import {z} from 'zod';
import {dayOf} from './days';
import {showDate} from './readouts';
import type {Share} from './records/share';

/** Without 0, 1, I, L and O, which are mistaken for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;
export const INVITE_DAYS = 7;

/** "ABCD-2345". */
export const showCode = (code: string): string =>
  `${code.slice(0, 4)}-${code.slice(4)}`;

export type Invite = {code: string; expiresAt: number};
export type OpenInvite = Share & Invite;
export type Joined = Pick<Share, 'horseName'>;

/** The message that carries a code. */
export const invitationOf = (invite: OpenInvite): string =>
  `${invite.ownerName} invites you to the training log of ${invite.horseName}. ` +
  'In the Canterline app, open Horses and choose "Join shared log". ' +
  `The invite works once and expires on ${showDate(dayOf(invite.expiresAt))}.\n\n` +
  `Code: ${showCode(invite.code)}`;

const BEFORE_CODE = /^[\s\S]*code:/i;
const SPACES_AND_DASHES = /[\s\-\u2010-\u2015\u2212]/g;

/** A code as people type or paste it: in any case, with spaces or dashes, or with its whole invitation. */
export const inviteCodeSchema = z
  .string()
  .overwrite(typed =>
    typed.replace(BEFORE_CODE, '').replace(SPACES_AND_DASHES, '').toUpperCase(),
  )
  .length(CODE_LENGTH, `A code has ${CODE_LENGTH} letters and digits.`)
  .regex(
    new RegExp(`^[${CODE_ALPHABET}]*$`),
    'A code has only letters and digits, and never 0, 1, I, L or O.',
  );

/** Newest first. */
export const openInvitesOf = (
  shares: Share[],
  horseId: string,
  now: number,
): OpenInvite[] =>
  shares
    .filter(
      (share): share is OpenInvite =>
        share.horseId === horseId &&
        share.status === 'pending' &&
        (share.expiresAt ?? 0) > now,
    )
    .sort((a, b) => b.createdAt - a.createdAt);
