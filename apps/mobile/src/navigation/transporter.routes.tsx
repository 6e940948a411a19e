import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { AccountScreen } from '../screens/transporter/account/AccountScreen';
import { PasswordScreen } from '../screens/transporter/account/PasswordScreen';
import { TwoFactorOffScreen } from '../screens/transporter/account/TwoFactorOffScreen';
import { TwoFactorOnScreen } from '../screens/transporter/account/TwoFactorOnScreen';
import { BusDetailScreen } from '../screens/transporter/bus-detail/BusDetailScreen';
import { BusListScreen } from '../screens/transporter/bus-list/BusListScreen';
import { DriverQrScreen } from '../screens/transporter/driver-qr/DriverQrScreen';
import { FindChildScreen } from '../screens/transporter/find-child/FindChildScreen';
import { Stack } from './stack';

export type TransporterParams = {
  BusList: undefined;
  BusDetail: { busId: string; busNumber: string };
  DriverQr: { busId: string; busNumber: string; schoolName: string; utcOffsetMinutes: number };
  FindChild: undefined;
  SwitchSchool: undefined;
  Account: undefined;
  Password: undefined;
  TwoFactorOn: undefined;
  TwoFactorOff: undefined;
  Feedback: undefined;
};

/** What a signed-in transporter reaches. The first screen is the one that opens. */
export const transporterRoutes = (
  <Stack.Group>
    <Stack.Screen name="BusList" component={BusListScreen} />
    <Stack.Screen name="BusDetail" component={BusDetailScreen} />
    <Stack.Screen name="DriverQr" component={DriverQrScreen} />
    <Stack.Screen name="FindChild" component={FindChildScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="TwoFactorOn" component={TwoFactorOnScreen} />
    <Stack.Screen name="TwoFactorOff" component={TwoFactorOffScreen} />
    <Stack.Screen name="Feedback" component={FeedbackScreen} />
  </Stack.Group>
);
