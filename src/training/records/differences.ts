const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** The fields in which two versions of a record differ, whatever the order of their keys. */
export const differingFields = (
  one: Record<string, unknown>,
  other: Record<string, unknown>,
): string[] =>
  Object.keys({...one, ...other}).filter(field => {
    const a = one[field];
    const b = other[field];
    return (
      a !== b &&
      !(isObject(a) && isObject(b) && differingFields(a, b).length === 0)
    );
  });
