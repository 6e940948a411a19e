import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DriverParams } from './driver.routes';
import type { EntryParams } from './entry.routes';
import type { TransporterParams } from './transporter.routes';

export type RouteParams = EntryParams & TransporterParams & DriverParams;
export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export const Stack = createNativeStackNavigator<RouteParams>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how `useNavigation` learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
