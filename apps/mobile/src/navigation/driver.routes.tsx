import { TripBoardScreen } from '../screens/driver/TripBoardScreen';
import { screenOf } from './screen-of';
import { Stack } from './stack';

/** What a driver reaches after a scan. The first screen is the one that opens. */
export const driverRoutes = (
  <Stack.Group>
    <Stack.Screen name="TripBoard" getComponent={() => TripBoardScreen} />
    <Stack.Screen name="Feedback" component={screenOf('feedback', 'FeedbackScreen')} />
  </Stack.Group>
);
