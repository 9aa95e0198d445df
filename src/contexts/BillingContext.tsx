import type {PropsWithChildren, ReactNode} from 'react';

const BillingProvider = ({children}: PropsWithChildren): ReactNode => children;

export {BillingProvider};
