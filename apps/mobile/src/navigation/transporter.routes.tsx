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

/** What a signed-in transporter reaches. The first screen is the one that opens. */
export const transporterRoutes = (
  <Stack.Group>
    <Stack.Screen name="BusList" getComponent={() => BusListScreen} />
    <Stack.Screen name="BusDetail" getComponent={() => BusDetailScreen} />
    <Stack.Screen name="DriverQr" getComponent={() => DriverQrScreen} />
    <Stack.Screen name="FindChild" getComponent={() => FindChildScreen} />
    <Stack.Screen name="Account" getComponent={() => AccountScreen} />
    <Stack.Screen name="Password" getComponent={() => PasswordScreen} />
    <Stack.Screen name="TwoFactorOn" getComponent={() => TwoFactorOnScreen} />
    <Stack.Screen name="TwoFactorOff" getComponent={() => TwoFactorOffScreen} />
    <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
  </Stack.Group>
);
