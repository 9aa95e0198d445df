import type {Firestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import type {CallableFunction, CallableOptions} from 'firebase-functions/https';
import {warn} from 'firebase-functions/logger';
import {z} from 'zod';
import {database} from './documents';
import {refusal} from './refusal';

export type Caller = {
  db: Firestore;
  userId: string;
  email: string;
  /** When the password was last entered. */
  signedInAt: number;
  now: number;
};

export type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

/** An id from a caller becomes part of a path, so it holds no slash or dot. */
export const documentId = z.string().regex(/^[a-z0-9][\w-]{0,256}$/i);

/** A function for signed-in riders, whose input has passed its schema. */
export const callable = <Input, Result>(
  schema: z.ZodType<Input>,
  work: (caller: Caller, input: Input) => Promise<Result>,
  options: CallableOptions = {},
): Callable<Result> =>
  onCall(options, async ({auth, data}) => {
    if (!auth) {
      throw refusal('signed-out');
    }
    const input = schema.safeParse(data);
    if (!input.success) {
      throw refusal('bad-input');
    }
    const caller = {
      db: database(),
      userId: auth.uid,
      email: auth.token.email ?? '',
      signedInAt: auth.token.auth_time * 1000,
      now: Date.now(),
    };
    return work(caller, input.data).catch((error: Error) => {
      if (error.cause) {
        warn(`${error.message} ${error.cause}`);
      }
      throw error;
    });
  });
