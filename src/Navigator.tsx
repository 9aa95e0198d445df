import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import Backdrop from './components/Backdrop';
import {useRecorder} from './contexts/RideContext';
import {useStable} from './contexts/StableContext';
import {TAB_ROUTES} from './routes';
import type {RouteName, Routes} from './routes';
import ScreenFrame from './screens/frame/ScreenFrame';
import DeleteAccount from './screens/account/DeleteAccount';
import SyncStatus from './screens/account/SyncStatus';
import ResetPassword from './screens/auth/ResetPassword';
import SignIn from './screens/auth/SignIn';
import SignUp from './screens/auth/SignUp';
import SessionDetail from './screens/detail/SessionDetail';
import GoalForm from './screens/goals/GoalForm';
import Goals from './screens/goals/Goals';
import HorseHome from './screens/home/HorseHome';
import HorseForm from './screens/horses/HorseForm';
import Horses from './screens/horses/Horses';
import Insights from './screens/insights/Insights';
import Log from './screens/log/Log';
import Paywall from './screens/premium/Paywall';
import RecordRide from './screens/ride/RecordRide';
import SensorPairing from './screens/ride/SensorPairing';
import SessionReview from './screens/ride/SessionReview';
import TrimSession from './screens/ride/TrimSession';
import PlanForm from './screens/schedule/PlanForm';
import Schedule from './screens/schedule/Schedule';
import EditSession from './screens/session/EditSession';
import ManualLog from './screens/session/ManualLog';
import Settings from './screens/settings/Settings';
import ZoneLimits from './screens/settings/ZoneLimits';
import Feed from './screens/sharing/Feed';
import JoinLog from './screens/sharing/JoinLog';
import Sharing from './screens/sharing/Sharing';
import ExportData from './screens/transfer/ExportData';
import ImportFiles from './screens/transfer/ImportFiles';

const Pages = createNativeStackNavigator<Routes>();
const OPTIONS = {headerShown: false, title: 'Canterline'};

/** Tabs swap in place, so that the bottom bar does not slide with them. */
const optionsOf = ({
  route,
}: {
  route: {name: RouteName};
}): NativeStackNavigationOptions => ({
  ...OPTIONS,
  animation: TAB_ROUTES.some(tab => tab === route.name) ? 'none' : 'default',
});

type Layout = (page: {
  route: {name: RouteName};
  children: ReactElement;
}) => ReactElement;

const onBackdrop: Layout = ({children}) => <Backdrop>{children}</Backdrop>;

const inFrame: Layout = ({route, children}) => (
  <ScreenFrame name={route.name}>{children}</ScreenFrame>
);

export const SignedOutPages = (): ReactElement => (
  <NavigationContainer>
    <Pages.Navigator screenOptions={OPTIONS} screenLayout={onBackdrop}>
      <Pages.Screen name="SignIn" component={SignIn} />
      <Pages.Screen name="SignUp" component={SignUp} />
      <Pages.Screen name="ResetPassword" component={ResetPassword} />
    </Pages.Navigator>
  </NavigationContainer>
);

/** An unsaved ride is the first thing that a reopened app shows. */
const useFirstRoutes = (): {name: RouteName}[] => {
  const home = {name: useStable().chosen ? 'HorseHome' : 'Horses'} as const;
  return useRecorder().ride.get() ? [home, {name: 'RecordRide'}] : [home];
};

export const SignedInPages = (): ReactElement => (
  <NavigationContainer initialState={{routes: useFirstRoutes()}}>
    <Pages.Navigator screenOptions={optionsOf} screenLayout={inFrame}>
      <Pages.Screen name="Horses" component={Horses} />
      <Pages.Screen name="HorseForm" component={HorseForm} />
      <Pages.Screen name="HorseHome" component={HorseHome} />
      <Pages.Screen name="Log" component={Log} />
      <Pages.Screen name="Schedule" component={Schedule} />
      <Pages.Screen name="Goals" component={Goals} />
      <Pages.Screen name="Insights" component={Insights} />
      <Pages.Screen name="RecordRide" component={RecordRide} />
      <Pages.Screen name="SensorPairing" component={SensorPairing} />
      <Pages.Screen name="SessionReview" component={SessionReview} />
      <Pages.Screen name="ManualLog" component={ManualLog} />
      <Pages.Screen name="SessionDetail" component={SessionDetail} />
      <Pages.Screen name="EditSession" component={EditSession} />
      <Pages.Screen name="TrimSession" component={TrimSession} />
      <Pages.Screen name="GoalForm" component={GoalForm} />
      <Pages.Screen name="PlanForm" component={PlanForm} />
      <Pages.Screen name="Paywall" component={Paywall} />
      <Pages.Screen name="Sharing" component={Sharing} />
      <Pages.Screen name="JoinLog" component={JoinLog} />
      <Pages.Screen name="Feed" component={Feed} />
      <Pages.Screen name="ImportFiles" component={ImportFiles} />
      <Pages.Screen name="ExportData" component={ExportData} />
      <Pages.Screen name="Settings" component={Settings} />
      <Pages.Screen name="ZoneLimits" component={ZoneLimits} />
      <Pages.Screen name="SyncStatus" component={SyncStatus} />
      <Pages.Screen name="DeleteAccount" component={DeleteAccount} />
    </Pages.Navigator>
  </NavigationContainer>
);
