import { SwitchSchoolScreen } from '../screens/entry/school/SwitchSchoolScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { AccountScreen } from '../screens/transporter/account/AccountScreen';
import { PasswordScreen } from '../screens/transporter/account/PasswordScreen';
import { TwoFactorOffScreen } from '../screens/transporter/account/TwoFactorOffScreen';
import { TwoFactorOnScreen } from '../screens/transporter/account/TwoFactorOnScreen';
import { BreakdownScreen } from '../screens/transporter/breakdown/BreakdownScreen';
import { BusDetailScreen } from '../screens/transporter/bus-detail/BusDetailScreen';
import { BusListScreen } from '../screens/transporter/bus-list/BusListScreen';
import { ChildScreen } from '../screens/transporter/child/ChildScreen';
import { CorrectScreen } from '../screens/transporter/correcting/CorrectScreen';
import { MatchGuestScreen } from '../screens/transporter/correcting/MatchGuestScreen';
import { DriverQrScreen } from '../screens/transporter/driver-qr/DriverQrScreen';
import { FindChildScreen } from '../screens/transporter/find-child/FindChildScreen';
import { withActNowBanner } from '../screens/transporter/flags/ActNowBanner';
import { CorrectionsScreen } from '../screens/transporter/flags/CorrectionsScreen';
import { FlagScreen } from '../screens/transporter/flags/FlagScreen';
import { FlagsScreen } from '../screens/transporter/flags/FlagsScreen';
import { GateListScreen } from '../screens/transporter/gate-list/GateListScreen';
import { NewPlanScreen } from '../screens/transporter/plans/NewPlanScreen';
import { TodayBusesScreen } from '../screens/transporter/today/TodayBusesScreen';
import { TodayChildrenScreen } from '../screens/transporter/today/TodayChildrenScreen';
import { Stack } from './stack';

/** What a signed-in transporter reaches. The first screen is the one that opens. */
export const transporterRoutes = (
  <Stack.Group screenLayout={withActNowBanner}>
    <Stack.Screen name="BusList" getComponent={() => BusListScreen} />
    <Stack.Screen name="BusDetail" getComponent={() => BusDetailScreen} />
    <Stack.Screen name="DriverQr" getComponent={() => DriverQrScreen} />
    <Stack.Screen name="FindChild" getComponent={() => FindChildScreen} />
    <Stack.Screen name="TodayBuses" getComponent={() => TodayBusesScreen} />
    <Stack.Screen name="TodayChildren" getComponent={() => TodayChildrenScreen} />
    <Stack.Screen name="Child" getComponent={() => ChildScreen} />
    <Stack.Screen name="Flags" getComponent={() => FlagsScreen} />
    <Stack.Screen name="Flag" getComponent={() => FlagScreen} />
    <Stack.Screen name="Corrections" getComponent={() => CorrectionsScreen} />
    <Stack.Screen name="Correct" getComponent={() => CorrectScreen} />
    <Stack.Screen name="MatchGuest" getComponent={() => MatchGuestScreen} />
    <Stack.Screen name="SwitchSchool" getComponent={() => SwitchSchoolScreen} />
    <Stack.Screen name="NewPlan" getComponent={() => NewPlanScreen} />
    <Stack.Screen name="GateList" getComponent={() => GateListScreen} />
    <Stack.Screen name="Breakdown" getComponent={() => BreakdownScreen} />
    <Stack.Screen name="Account" getComponent={() => AccountScreen} />
    <Stack.Screen name="Password" getComponent={() => PasswordScreen} />
    <Stack.Screen name="TwoFactorOn" getComponent={() => TwoFactorOnScreen} />
    <Stack.Screen name="TwoFactorOff" getComponent={() => TwoFactorOffScreen} />
    <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
  </Stack.Group>
);
