import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import Failure from './components/feedback/Failure';
import Toasts from './components/feedback/Toasts';
import {AccountProvider, useAccount} from './contexts/AccountContext';
import {BillingProvider} from './contexts/BillingContext';
import {DialogProvider} from './contexts/DialogContext';
import {RideProvider} from './contexts/RideContext';
import {ServicesProvider} from './contexts/ServicesContext';
import {StableProvider} from './contexts/StableContext';
import {StoreProvider} from './contexts/StoreContext';
import {SyncProvider} from './contexts/SyncContext';
import {TodayProvider} from './contexts/TodayContext';
import {SignedInPages, SignedOutPages} from './Navigator';
import type {Services} from './tasks/Services';

const AccountPages = (): ReactElement => {
  const {account} = useAccount();
  return account ? (
    <StoreProvider userId={account.userId}>
      <SyncProvider>
        <StableProvider>
          <RideProvider>
            <BillingProvider>
              <TodayProvider>
                <SignedInPages />
              </TodayProvider>
            </BillingProvider>
          </RideProvider>
        </StableProvider>
      </SyncProvider>
    </StoreProvider>
  ) : (
    <SignedOutPages />
  );
};

const App = ({services}: {services: Services}): ReactElement => (
  <ServicesProvider services={services}>
    <SafeAreaProvider>
      <StatusBar barStyle="dark-content" />
      <ErrorBoundary FallbackComponent={Failure}>
        <DialogProvider>
          <AccountProvider>
            <AccountPages />
          </AccountProvider>
        </DialogProvider>
      </ErrorBoundary>
      <Toasts />
    </SafeAreaProvider>
  </ServicesProvider>
);

export default App;
