import pLimit from 'p-limit';

const AT_ONCE = 6;

/** After a failure no more work starts, and none is left running when that failure is thrown. */
export const sideBySide = async <T>(
  items: T[],
  work: (item: T) => Promise<unknown>,
): Promise<void> => {
  const limit = pLimit(AT_ONCE);
  const failures: unknown[] = [];
  const attempt = async (item: T): Promise<void> => {
    if (failures.length === 0) {
      await work(item).catch((error: unknown) => failures.push(error));
    }
  };
  await Promise.all(items.map(item => limit(attempt, item)));
  if (failures.length > 0) {
    throw failures[0];
  }
};
