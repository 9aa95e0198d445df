import {setTimeout as pause} from 'node:timers/promises';

export const settled = () => new Promise(setImmediate);

/** Waits for a trigger to make the expectations hold. */
export const eventually = async (check, deadline = Date.now() + 40_000) => {
  try {
    await check();
  } catch (error) {
    if (Date.now() > deadline) {
      throw error;
    }
    await pause(50);
    await eventually(check, deadline);
  }
};
