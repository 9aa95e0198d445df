import {useEffect, useState} from 'react';
import type {Db} from '../store/Store';
import {useStore} from './StoreContext';

type Outcome<T> = {result?: T; error?: unknown};

/**
 * The result of a named query, kept up to date: `useLiveQuery(getSession, id)`.
 * It is undefined until first read, and keeps its last result while new
 * arguments load. Arguments must survive JSON. A failure goes to the screen's
 * error boundary.
 */
export const useLiveQuery = <Args extends unknown[], T>(
  query: (db: Db, ...args: Args) => Promise<T>,
  ...args: Args
): T | undefined => {
  const store = useStore();
  const [outcome, setOutcome] = useState<Outcome<T>>({});
  const argsJson = JSON.stringify(args);

  useEffect(
    () =>
      store.watch(
        db => query(db, ...(JSON.parse(argsJson) as Args)),
        result => setOutcome({result}),
        error => setOutcome({error}),
      ),
    [store, query, argsJson],
  );

  if ('error' in outcome) {
    throw outcome.error;
  }
  return outcome.result;
};
