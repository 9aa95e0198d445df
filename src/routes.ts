import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Day} from './training/days';
import type {Aspect, Discipline} from './training/disciplines';

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;

  Horses: undefined;
  HorseForm: {horseId: string} | undefined;

  HorseHome: undefined;
  Log: undefined;
  /** The week of a day, or `only` that day of it. */
  Schedule: {day: Day; only?: boolean} | undefined;
  Goals: undefined;
  Insights: undefined;

  /** `resume` undoes Finish, once Review has agreed to be left. */
  RecordRide: {resume: true} | undefined;
  SensorPairing: {horseId: string};
  SessionReview: undefined;
  /** With a plan, the form starts from it and the saved session fulfils it. */
  ManualLog: {planId: string} | undefined;
  SessionDetail: {sessionId: string};
  EditSession: {sessionId: string};
  TrimSession: {sessionId: string};

  GoalForm:
    | {goalId: string}
    | {aspect: Aspect; discipline: Discipline | null; target: number}
    | undefined;
  PlanForm: {planId: string} | {day: Day};

  Paywall: {toAddHorse: true} | undefined;
  Sharing: {horseId: string};
  JoinLog: undefined;
  Feed: undefined;

  ImportFiles: undefined;
  ExportData: undefined;

  Settings: undefined;
  ZoneLimits: undefined;
  SyncStatus: undefined;
  DeleteAccount: undefined;
};

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>;
export type Navigation = NativeStackNavigationProp<Routes>;

export const TAB_ROUTES = [
  'HorseHome',
  'Log',
  'Schedule',
  'Goals',
  'Insights',
] as const;
export type TabRoute = (typeof TAB_ROUTES)[number];
