import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import type {FallbackProps} from 'react-error-boundary';
import Backdrop from '../../components/Backdrop';
import Button from '../../components/Button';
import Failure from '../../components/feedback/Failure';
import TabBar from '../../components/TabBar';
import {TAB_ROUTES} from '../../routes';
import type {Navigation, RouteName} from '../../routes';
import SyncBar from '../account/SyncBar';
import RideBar from '../ride/RideBar';
import HorseGate from './HorseGate';
import {openTab, startOver} from './moves';
import {useKeyboardShown} from './useKeyboardShown';

const NEEDS_HORSE: RouteName[] = [...TAB_ROUTES, 'GoalForm', 'PlanForm'];

const ScreenFailure = (props: FallbackProps): ReactElement => {
  const navigation = useNavigation<Navigation>();
  return (
    <Failure {...props}>
      <Button
        label="Go to Horses"
        look="outlined"
        onPress={() => startOver(navigation, 'Horses')}
      />
    </Failure>
  );
};

/** What surrounds each screen of a signed-in rider. */
const ScreenFrame = ({
  name,
  children,
}: PropsWithChildren<{name: RouteName}>): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const tab = TAB_ROUTES.find(route => route === name);
  // Over a keyboard the bars would leave a small phone no room for what is typed.
  const typing = useKeyboardShown();
  return (
    <Backdrop>
      <ErrorBoundary FallbackComponent={ScreenFailure}>
        {NEEDS_HORSE.includes(name) ? (
          <HorseGate>{children}</HorseGate>
        ) : (
          children
        )}
      </ErrorBoundary>
      {!typing && (
        <>
          {(tab || name === 'Horses' || name === 'Feed') && <SyncBar />}
          <RideBar route={name} />
          {tab && (
            <TabBar
              current={tab}
              onSelect={next => openTab(navigation, next)}
            />
          )}
        </>
      )}
    </Backdrop>
  );
};

export default ScreenFrame;
