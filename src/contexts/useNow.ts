import {useEffect, useState} from 'react';
import {useServices} from './ServicesContext';

/** Timers stand still while a phone sleeps and its clock can be set, so none waits longer. */
const LONGEST_WAIT_MS = 30_000;

/**
 * Reads something that depends on the time, and renders again when it changes.
 * `read` gives a primitive. `nextChange` is when it is next expected to change.
 */
export const useNow = <T extends string | number>(
  read: (now: number) => T,
  nextChange: (now: number) => number,
): T => {
  const {phone} = useServices();
  const [, setSeen] = useState<T>(() => read(Date.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const look = (): void => {
      const now = Date.now();
      setSeen(read(now));
      clearTimeout(timer);
      timer = setTimeout(
        look,
        Math.min(LONGEST_WAIT_MS, nextChange(now) - now),
      );
    };
    look();
    const stop = phone.onForeground(look);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [phone, read, nextChange]);

  return read(Date.now());
};
