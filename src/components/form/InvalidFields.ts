import {createContext} from 'react';
import type {View} from 'react-native';

/** The fields of a form that show an error, so that the form can scroll to the first. */
export const InvalidFields = createContext<Set<View> | null>(null);
