import { TripBoardScreen } from '../screens/driver/TripBoardScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { Stack } from './stack';

/** What a driver reaches after a scan. The first screen is the one that opens. */
export const driverRoutes = (
  <Stack.Group>
    <Stack.Screen name="TripBoard" getComponent={() => TripBoardScreen} />
    <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
  </Stack.Group>
);
