import {useEffect, useState} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import Loading from '../components/Loading';
import {requiredContext} from '../components/requiredContext';
import {openStore} from '../store/openStore';
import type {Store} from '../store/Store';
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
    const opening = openStore(openSqlFile, userId);
    opening.then(setStore, showBoundary);
    return () => {
      opening.then(
        opened => opened.close(),
        () => undefined,
      );
    };
  }, [openSqlFile, userId, showBoundary]);

  return store?.userId === userId ? (
    <StoreContext value={store}>{children}</StoreContext>
  ) : (
    <Loading />
  );
};

export {StoreProvider, useStore};
