import {initializeApp} from 'firebase/app';
import type {FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import type {Auth, ReactNativeAsyncStorage} from 'firebase/auth';

/** Firebase Auth with a sign-in that outlasts the app. */
export const phoneAuth = (
  project: FirebaseOptions,
  storage: ReactNativeAsyncStorage,
): Auth =>
  initializeAuth(initializeApp(project), {
    persistence: getReactNativePersistence(storage),
  });
