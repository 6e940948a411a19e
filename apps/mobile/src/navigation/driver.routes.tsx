import { Stack } from './stack';

export type DriverParams = {
  TripBoard: undefined;
  Feedback: undefined;
};

/** What a driver reaches after a scan. The first screen is the one that opens. */
export const driverRoutes = <Stack.Group>{null}</Stack.Group>;
