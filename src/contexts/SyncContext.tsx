import type {PropsWithChildren, ReactNode} from 'react';

const SyncProvider = ({children}: PropsWithChildren): ReactNode => children;

export {SyncProvider};
