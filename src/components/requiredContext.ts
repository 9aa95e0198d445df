import {createContext, useContext} from 'react';
import type {Context} from 'react';

/** A context, and a hook for it that throws outside its provider. */
export const requiredContext = <T>(
  providerName: string,
): [Context<T | undefined>, () => T] => {
  const context = createContext<T | undefined>(undefined);
  const useValue = (): T => {
    const value = useContext(context);
    if (value === undefined) {
      throw new Error(`This component must be inside <${providerName}>.`);
    }
    return value;
  };
  return [context, useValue];
};
