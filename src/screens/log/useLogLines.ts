import {useEffect, useMemo, useRef, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useStore} from '../../contexts/StoreContext';
import type {LogFilter, LogPage, WeekTotal} from '../../store/reports/log';
import {watchLog} from '../../store/reports/watchLog';
import type {LogWatch} from '../../store/reports/watchLog';
import type {StoredSession} from '../../store/sessions';

export type LogLine = WeekTotal | StoredSession;

export const isWeek = (line: LogLine): line is WeekTotal => 'monday' in line;

const linesOf = (pages: LogPage[]): LogLine[] => {
  let current: WeekTotal | undefined;
  return pages.flatMap(({sessions, weeks}) =>
    sessions.flatMap((session): LogLine[] => {
      const week = weeks.find(({monday}) => monday <= session.day);
      const opensWeek = week && week.monday !== current?.monday;
      current = week;
      return opensWeek ? [week, session] : [session];
    }),
  );
};

/** The sessions read so far, each week under its heading. Undefined until the first are. */
export const useLogLines = (
  filter: LogFilter,
): {lines: LogLine[] | undefined; more: () => void} => {
  const store = useStore();
  const {showBoundary} = useErrorBoundary();
  const [pages, setPages] = useState<LogPage[]>();
  const watch = useRef<LogWatch>(null);
  const filterJson = JSON.stringify(filter);

  useEffect(() => {
    watch.current = watchLog(
      store,
      JSON.parse(filterJson),
      setPages,
      showBoundary,
    );
    return watch.current.stop;
  }, [store, filterJson, showBoundary]);

  return {
    lines: useMemo(() => pages && linesOf(pages), [pages]),
    more: () => watch.current?.more(),
  };
};
