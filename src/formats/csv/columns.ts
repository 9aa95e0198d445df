/** Each column that a log can have: its heading in an export, and other names for it. */
export const COLUMNS = {
  date: {
    heading: 'Date',
    names: 'activitydate startdate sessiondate ridedate datetime',
  },
  time: {heading: 'Start time', names: 'start started timeofday'},
  discipline: {heading: 'Discipline', names: ''},
  duration: {heading: 'Duration', names: 'ridetime ridingtime totaltime'},
  distance: {heading: 'Distance', names: 'dist totaldistance'},
  effort: {heading: 'Effort', names: 'perceivedeffort perceivedexertion rpe'},
  notes: {heading: 'Notes', names: 'note comment comments remarks description'},
  kind: {heading: 'Kind of work', names: ''},
  ratings: {heading: 'Ratings', names: ''},
  maxSpeed: {heading: 'Top speed', names: 'maxspeed'},
  avgHr: {
    heading: 'Average heart rate',
    names: 'avghr averagehr avgheartrate averagepulse',
  },
  maxHr: {heading: 'Max heart rate', names: 'maxhr maximumheartrate maxpulse'},
  recoveryHr: {heading: 'Recovery heart rate', names: 'recoveryhr'},
  zone: {heading: 'UTC offset', names: ''},
  horse: {heading: 'Horse', names: 'horsename'},
};
export type Column = keyof typeof COLUMNS;
export const COLUMN_KEYS = Object.keys(COLUMNS) as Column[];

/** Where each column is in the file, counted from 0. */
export type Mapping = Partial<Record<Column, number>>;

const UNIT_WORDS = {
  min: 'min mins minute minutes',
  h: 'h hr hrs hour hours',
  s: 's sec secs second seconds',
  km: 'km kms k kilometre kilometres kilometer kilometers',
  mi: 'mi mile miles',
  m: 'm metre metres meter meters',
  'km/h': 'km/h kmh kph',
  mph: 'mph',
  'm/s': 'm/s',
  bpm: 'bpm',
  'h:mm': 'h:mm hh:mm h:mm:ss hh:mm:ss h:m h:min',
  'h.mm': 'h.mm hh.mm',
  'm:ss': 'm:ss mm:ss min:sec',
};
export type Unit = keyof typeof UNIT_WORDS;

/** Turns "a key and the words for it" into a look-up by word. */
export const byWord = <Key extends string>(
  words: Record<Key, string>,
): Map<string, Key> =>
  new Map(
    (Object.keys(words) as Key[]).flatMap(key =>
      words[key]
        .split(' ')
        .filter(Boolean)
        .map((word): [string, Key] => [word, key]),
    ),
  );

export const UNITS = byWord(UNIT_WORDS);

/** Lower case, with full-width signs and no-break spaces made ordinary. */
export const plain = (cell: string): string =>
  cell.normalize('NFKC').trim().toLowerCase();

export const lettersOf = (cell: string): string =>
  plain(cell).replace(/[^a-z\u00C0-\uFFFF]/g, '');

const NAMES = byWord(
  Object.fromEntries(
    COLUMN_KEYS.map(key => [
      key,
      `${lettersOf(COLUMNS[key].heading)} ${COLUMNS[key].names}`,
    ]),
  ) as Record<Column, string>,
);

type Meaning = {column?: Column; unit?: Unit};

const IMPLIED: Partial<Record<Unit, Column>> = {
  min: 'duration',
  h: 'duration',
  km: 'distance',
  mi: 'distance',
};

/** Reads "Duration (min)", "distance_km", "DurationMin" or "Miles". */
export const meaningOf = (heading: string): Meaning => {
  const name = lettersOf(heading);
  if (NAMES.has(name) || name === 'hr') {
    return {column: NAMES.get(name)};
  }
  const words = plain(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .split(/(?:[\s_()[\],-]|\.(?!mm))+/)
    .filter(word => word !== 'in');
  const unit = words.map(word => UNITS.get(word)).find(Boolean);
  const rest = lettersOf(words.filter(word => !UNITS.has(word)).join(''));
  if (unit) {
    const implied = /^(|time|length)$/.test(rest) ? IMPLIED[unit] : undefined;
    return {column: NAMES.get(rest) ?? implied, unit};
  }
  const [, stem, tail] = /^(duration|distance)(.+)/.exec(name) ?? [];
  return UNITS.has(tail)
    ? {column: NAMES.get(stem), unit: UNITS.get(tail)}
    : {column: NAMES.get(lettersOf(plain(heading).split(/[([]/)[0]))};
};

/** Matches the headings, whatever their case, spacing or order. */
export const matchHeadings = (headings: string[]): Mapping => {
  const mapping: Mapping = {};
  headings.forEach((heading, index) => {
    const {column} = meaningOf(heading);
    const otherScale = column === 'effort' && /[2-9]|100/.test(heading);
    if (column && !otherScale) {
      mapping[column] ??= index;
    }
  });
  // "Time" alone is the start only where the duration has a column of its own.
  const time = headings.findIndex(heading =>
    /^time(hh?mm)?$/.test(lettersOf(heading)),
  );
  if (time >= 0 && mapping.duration !== undefined) {
    mapping.time ??= time;
  }
  return mapping;
};
