import {FunctionsError, httpsCallable} from 'firebase/functions';
import type {Functions} from 'firebase/functions';
import type {CallRefusal, RefusalReason} from '../training/CallRefusal';
import {PlainError} from '../training/PlainError';
import {inPlainWords} from './failures';

/** Calls a Cloud Function. It settles within `patienceMs`, 15 s as a rule, and fails with a `PlainError`. */
export type Call = <Result>(
  name: string,
  input: object,
  patienceMs?: number,
) => Promise<Result>;

/** The function ran and said no. Its message is written for the rider. */
export class RefusedCallError extends PlainError {
  reason: RefusalReason;

  constructor({message, reason}: CallRefusal) {
    super(message);
    this.reason = reason;
  }
}

export const caller =
  (functions: Functions): Call =>
  <Result>(name: string, input: object, patienceMs?: number) =>
    inPlainWords(
      httpsCallable<object, Result>(functions, name, {timeout: patienceMs})(
        input,
      ).then(
        ({data}) => data,
        (error: unknown) => {
          // Our functions add details to each refusal. An outage has the same codes and none.
          throw error instanceof FunctionsError && error.details
            ? new RefusedCallError(error.details as CallRefusal)
            : new PlainError(
                'The server could not be reached. Check your signal and try again.',
                error,
              );
        },
      ),
      patienceMs,
    );
