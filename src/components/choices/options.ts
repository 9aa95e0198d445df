import {capitalised} from '../../training/readouts';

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
