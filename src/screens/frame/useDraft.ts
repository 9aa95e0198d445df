import {useEffect} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useOwnPreferences} from '../../contexts/usePreference';

/** The form still holds what a full phone could not store, and Save reports its own failure. */
const ignore = (): void => {};

/**
 * Keeps the named fields on the phone as they are typed, and fills them in when the
 * form is next opened. The returned function forgets them.
 */
export const useDraft = <Entry extends FieldValues, Checked>(
  id: string,
  {setValue, getValues, subscribe}: UseFormReturn<Entry, unknown, Checked>,
  names: readonly FieldPath<Entry>[] | undefined,
): (() => void) => {
  const preferences = useOwnPreferences();
  const key = `draft/${id}`;

  useEffect(() => {
    if (!names) {
      return;
    }
    const fillIn = (stored: string | null): void => {
      const draft = JSON.parse(stored ?? '{}');
      for (const name of names.filter(each => each in draft)) {
        setValue(name, draft[name], {shouldDirty: true});
      }
    };
    const keep = (): void => {
      const draft = Object.fromEntries(
        names.map(name => [name, getValues(name)]),
      );
      preferences.setItem(key, JSON.stringify(draft)).catch(ignore);
    };
    const keeping = preferences
      .getItem(key)
      .then(fillIn)
      .catch(ignore)
      .then(() => subscribe({formState: {values: true}, callback: keep}));
    return () => {
      keeping.then(stop => stop());
    };
  }, [preferences, key, names, setValue, getValues, subscribe]);

  return () => {
    preferences.removeItem(key).catch(ignore);
  };
};
