import type {PropsWithChildren, ReactNode} from 'react';

const RideProvider = ({children}: PropsWithChildren): ReactNode => children;

/** The ride that has started and is not yet saved or discarded. */
const useRide = (): {horseId: string} | null => null;

export {RideProvider, useRide};
