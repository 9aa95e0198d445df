import {
  invitationOf,
  inviteCodeSchema,
  openInvitesOf,
} from '../../src/training/invites';
import {aShare} from '../support/records';

const anInvite = changes =>
  aShare({
    status: 'pending',
    viewerId: null,
    code: 'ABCD2345',
    expiresAt: new Date(2026, 8, 21, 12).getTime(),
    ...changes,
  });

test.each([
  'ABCD2345',
  'abcd-2345',
  ' ab cd\u00a023 45\n',
  'ABCD\u20132345',
  invitationOf(anInvite()),
  invitationOf(anInvite({horseName: 'Dress Code: Red'})).replaceAll('\n', ' '),
])('%j is the code ABCD2345', typed => {
  expect(inviteCodeSchema.parse(typed)).toBe('ABCD2345');
});

test.each([
  ['', 'A code has 8 letters and digits.'],
  ['ABCD-23456', 'A code has 8 letters and digits.'],
  ...[...'01ILO!'].map(odd => [
    `ABCD234${odd}`,
    'A code has only letters and digits, and never 0, 1, I, L or O.',
  ]),
])('%j is no code', (typed, message) => {
  expect(inviteCodeSchema.safeParse(typed).error.issues[0].message).toBe(
    message,
  );
});

test('an invitation says who, where and until when', () => {
  expect(invitationOf(anInvite())).toBe(
    'Rider invites you to the training log of Storm. In the Canterline app, open Horses and choose "Join shared log". The invite works once and expires on 21 Sep 2026.\n\nCode: ABCD-2345',
  );
});

test("a horse's open invites are those not yet expired, newest first", () => {
  const shares = [
    anInvite({id: 'older', expiresAt: 101, createdAt: 1}),
    anInvite({id: 'newer', expiresAt: 200, createdAt: 2}),
    anInvite({id: 'expired', expiresAt: 100}),
    anInvite({id: 'of another horse', horseId: 'comet'}),
    aShare(),
  ];
  expect(openInvitesOf(shares, 'storm', 100).map(({id}) => id)).toEqual([
    'newer',
    'older',
  ]);
});
