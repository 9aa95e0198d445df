import {useEffect, useState} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import Loading from '../components/feedback/Loading';
import {requiredContext} from '../components/requiredContext';
import type {Store} from '../store/Store';
import {leaseStore} from '../tasks/storeLeases';
import {useServices} from './ServicesContext';

const [StoreContext, useStore] = requiredContext<Store>('StoreProvider');

const StoreProvider = ({
  userId,
  children,
}: PropsWithChildren<{userId: string}>): ReactElement => {
  const {openSqlFile} = useServices();
  const {showBoundary} = useErrorBoundary();
  const [store, setStore] = useState<Store>();

  useEffect(() => {
    const {opening, release} = leaseStore(openSqlFile, userId);
    opening.then(setStore, showBoundary);
    return release;
  }, [openSqlFile, userId, showBoundary]);

  return store?.userId === userId ? (
    <StoreContext value={store}>{children}</StoreContext>
  ) : (
    <Loading />
  );
};

export {StoreProvider, useStore};
