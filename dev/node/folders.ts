import {join} from 'node:path';

export const ROOT = join(__dirname, '../..');

/** All that the tools write. Git ignores it. */
export const CACHE = join(ROOT, '.cache');
