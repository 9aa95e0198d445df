import type {FirebaseOptions} from 'firebase/app';

const NEEDED = ['apiKey', 'projectId', 'appId'] as const;

/** The keys that a Firebase project's settings still lack. */
export const missingKeys = (project: FirebaseOptions): string[] =>
  NEEDED.filter(key => !project[key]?.trim());
