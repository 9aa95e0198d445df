import type {PropsWithChildren, ReactNode} from 'react';

const RideProvider = ({children}: PropsWithChildren): ReactNode => children;

export {RideProvider};
