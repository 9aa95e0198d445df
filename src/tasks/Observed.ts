/** A task's state, in the shape that React's `useSyncExternalStore` reads. */
export type Observed<T> = {
  get: () => T;
  subscribe: (listener: () => void) => () => void;
};

type Settable<T> = Observed<T> & {set: (value: T) => void};

export const observed = <T>(initial: T): Settable<T> => {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set: value => {
      current = value;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
