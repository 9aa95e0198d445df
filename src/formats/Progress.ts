/**
 * Long work calls this between its steps with the share done, from 0 to 1, and
 * waits for it. That lets the screen draw, and a rejection ends the work.
 */
export type Progress = (share: number) => Promise<void>;

export const unwatched: Progress = async () => undefined;
