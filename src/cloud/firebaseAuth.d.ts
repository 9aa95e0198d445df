import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

declare module 'firebase/auth' {
  /** The SDK's React Native build has it, and its published types do not. */
  export const getReactNativePersistence: (
    storage: ReactNativeAsyncStorage,
  ) => Persistence;
}
