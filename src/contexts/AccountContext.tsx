import {useEffect, useMemo, useState} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import type {Account} from '../cloud/auth';
import Loading from '../components/feedback/Loading';
import {requiredContext} from '../components/requiredContext';
import {PlainError} from '../training/PlainError';
import {useServices} from './ServicesContext';

const STORED_ACCOUNT = 'signedIn';

type AccountValue = {
  /** Null when signed out. */
  account: Account | null;
  signIn: (email: string, password: string) => Promise<void>;
  signUp: (email: string, password: string) => Promise<void>;
  sendReset: (email: string) => Promise<void>;
  /** Renews the open account's sign-in, also when Firebase has lost it. */
  confirmPassword: (password: string) => Promise<void>;
  signOut: () => Promise<void>;
};

const [AccountContext, useAccount] =
  requiredContext<AccountValue>('AccountProvider');

/** The account is read from the phone, since Firebase can take a minute on a stalled network. */
const AccountProvider = ({children}: PropsWithChildren): ReactElement => {
  const {cloud, preferences} = useServices();
  const {showBoundary} = useErrorBoundary();
  const [account, setAccount] = useState<Account | null>();

  useEffect(() => {
    preferences
      .getItem(STORED_ACCOUNT)
      .then(stored => setAccount(stored === null ? null : JSON.parse(stored)))
      .catch(showBoundary);
  }, [preferences, showBoundary]);

  const value = useMemo((): AccountValue => {
    const enter = async (entered: Account): Promise<void> => {
      await preferences.setItem(STORED_ACCOUNT, JSON.stringify(entered));
      setAccount(entered);
    };
    return {
      account: account ?? null,
      signIn: (email, password) =>
        cloud.auth.signIn(email, password).then(enter),
      signUp: (email, password) =>
        cloud.auth.signUp(email, password).then(enter),
      sendReset: cloud.auth.sendReset,
      confirmPassword: async password => {
        const {userId} = await cloud.auth.signIn(
          account?.email ?? '',
          password,
        );
        if (userId !== account?.userId) {
          await cloud.auth.signOut();
          throw new PlainError(
            'This email now belongs to a new account. Sign out to use that one.',
          );
        }
      },
      signOut: async () => {
        await preferences.removeItem(STORED_ACCOUNT);
        setAccount(null);
        await cloud.auth.signOut();
      },
    };
  }, [account, cloud, preferences]);

  return account === undefined ? (
    <Loading />
  ) : (
    <AccountContext value={value}>{children}</AccountContext>
  );
};

export {AccountProvider, useAccount};
