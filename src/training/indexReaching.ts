/** In a list that ascends by a measure, the index of the first item to reach a value, or the list's length. */
export const indexReaching = <Measure extends string>(
  items: readonly Record<Measure, number>[],
  measure: Measure,
  value: number,
): number => {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (items[middle][measure] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};
