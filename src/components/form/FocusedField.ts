import {createContext} from 'react';
import type {View} from 'react-native';

/** Tells the page which field is being typed in, if any. */
export const FocusedField = createContext<(field: View | null) => void>(
  () => {},
);
