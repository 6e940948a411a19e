import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BusProgress, ChildGroup, FlagLevel, PastRide } from '@school-transport/types';

/** Every screen, and what it is opened with. */
export type RouteParams = {
  Welcome: undefined;
  /** `typed` is the search that was begun on Welcome. */
  SchoolPicker: { typed: string } | undefined;
  /** `reason` is why the two-factor step sent the user back. */
  SignIn: { reason?: string } | undefined;
  SchoolScanner: undefined;
  TwoFactor: { challenge: string; afterQr?: boolean };
  BusScanner: undefined;
  LinkSchool: undefined;

  BusList: undefined;
  BusDetail: { busId: string; busNumber: string };
  DriverQr: { busId: string; busNumber: string; schoolName: string; utcOffsetMinutes: number };
  FindChild: undefined;
  TodayBuses: { schoolId: string; progress: keyof BusProgress };
  TodayChildren: { schoolId: string; group: ChildGroup };
  /** `childId` may be a guest's. */
  Child: { schoolId: string; childId: string; name: string };
  Flags: { schoolId: string; level?: FlagLevel; busId?: string };
  Flag: { schoolId: string; flagId: string };
  Corrections: { schoolId: string };
  Correct: { schoolId: string; childId: string; name: string; ride: PastRide };
  MatchGuest: { schoolId: string; busId: string; tripId: string; guestId: string; name: string };
  SwitchSchool: undefined;
  Account: undefined;
  /** `nextDay` is the day that the form starts on. */
  NewPlan: { schoolId: string; childId: string; name: string; today: string; nextDay: string };
  GateList: { schoolId: string };
  Breakdown: { busId: string; busNumber: string };
  Password: undefined;
  TwoFactorOn: undefined;
  TwoFactorOff: undefined;
  Feedback: undefined;

  TripBoard: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how `useNavigation` learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
