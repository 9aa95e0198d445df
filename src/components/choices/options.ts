import {DISCIPLINES} from '../../training/disciplines';
import type {Discipline} from '../../training/disciplines';
import {capitalised} from '../../training/readouts';
import type {Horse} from '../../training/records/horse';

export type Option<T> = {value: T; label: string};

/** The props of a control that picks one of several values. */
export type ChoiceProps<T> = {
  /** Names the whole control. */
  label: string;
  options: Option<T>[];
  value: T;
  onChange: (value: T) => unknown;
};

/** Options for values that are words already, such as disciplines. */
export const optionsOf = <T extends string>(words: readonly T[]): Option<T>[] =>
  words.map(value => ({value, label: capitalised(value)}));

/** Null stands for all of them. */
export const disciplineFilters = (
  disciplines: readonly Discipline[] = DISCIPLINES,
): Option<Discipline | null>[] => [
  {value: null, label: 'All disciplines'},
  ...optionsOf(disciplines),
];

export const horseOptions = (horses: Horse[]): Option<string>[] =>
  horses.map(({id, name}) => ({value: id, label: name}));
