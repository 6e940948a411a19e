import { Stack } from './stack';

export type TransporterParams = {
  BusList: undefined;
  SwitchSchool: undefined;
  Feedback: undefined;
};

/** What a signed-in transporter reaches. The first screen is the one that opens. */
export const transporterRoutes = <Stack.Group>{null}</Stack.Group>;
