/** Reads "12,5" or "12.5". An empty field is null and anything else NaN. */
export const readNumber = (typed: string): number | null => {
  const text = typed.trim().replace(',', '.');
  if (text === '') {
    return null;
  }
  return /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
};

/** A number as a field or a sentence shows it, with no trailing zeros. */
export const showNumber = (
  value: number | null,
  decimals: number = 2,
): string => (value === null ? '' : String(Number(value.toFixed(decimals))));

/**
 * Reads a field that shows a stored value in the rider's unit, rounded. Left
 * as it was, it gives back the stored value, so that saving a form does not
 * round what the rider never touched.
 */
export const readConverted = (
  typed: string,
  stored: number | null,
  storedPerShown: number,
): number | null => {
  if (stored !== null && typed === showNumber(stored / storedPerShown)) {
    return stored;
  }
  const shown = readNumber(typed);
  return shown === null ? null : shown * storedPerShown;
};
