import type {Store} from '../Store';
import {getLogPage, LOG_PAGE_SIZE} from './log';
import type {LogFilter, LogPage, LogPlace, PageBounds} from './log';

export type LogWatch = {
  /** Adds the next page, unless it is loading or there is none. */
  more: () => void;
  stop: () => void;
};

/**
 * Keeps the pages read so far up to date. Each lies between two fixed places
 * in the log, so a new or deleted session neither repeats nor hides another.
 */
export const watchLog = (
  store: Store,
  filter: LogFilter,
  onPages: (pages: LogPage[]) => void,
  onError: (error: unknown) => void,
): LogWatch => {
  const pages: LogPage[] = [];
  const stops: (() => void)[] = [];
  let after: LogPlace | undefined;

  const watchPage = (index: number, bounds: PageBounds): void => {
    stops[index]?.();
    stops[index] = store.watch(
      db => getLogPage(db, filter, bounds),
      page => {
        pages[index] = page;
        onPages([...pages]);
      },
      onError,
    );
  };

  watchPage(0, {});
  return {
    more: () => {
      const last = stops.length - 1;
      const through = pages.at(last)?.sessions.at(LOG_PAGE_SIZE - 1);
      if (through) {
        watchPage(last, {after, through});
        after = through;
        watchPage(last + 1, {after});
      }
    },
    stop: () => stops.forEach(stop => stop()),
  };
};
