import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import type {ZodType} from 'zod';

/**
 * A form over what the rider types, which `schema` checks and converts.
 * When `entry` changes, as by a sync, the fields not yet edited follow it.
 */
export const useEntryForm = <Entry extends FieldValues, Checked>(
  entry: Entry,
  schema: ZodType<Checked, Entry>,
): UseFormReturn<Entry, unknown, Checked> & {edited: boolean} => {
  const form = useForm<Entry, unknown, Checked>({
    values: entry,
    resolver: zodResolver(schema),
    resetOptions: {keepDirtyValues: true, keepDirty: true, keepErrors: true},
    shouldFocusError: false,
  });
  return {...form, edited: Object.keys(form.formState.dirtyFields).length > 0};
};
