/** Keeps a statement well under SQLite's 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

/** Hands `work` the items in runs short enough for one statement, and never an empty one. */
export const inSlices = async <T>(
  items: T[],
  work: (slice: T[]) => PromiseLike<unknown>,
): Promise<void> => {
  for (let from = 0; from < items.length; from += ROWS_PER_STATEMENT) {
    await work(items.slice(from, from + ROWS_PER_STATEMENT));
  }
};
