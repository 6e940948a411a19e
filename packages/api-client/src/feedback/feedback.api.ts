import type { Feedback } from '@school-transport/types';
import type { Channel } from '../transport/channel';

export interface FeedbackApi {
  /** Goes as the driver whose token is given, else as the signed-in transporter. */
  send(feedback: Feedback, driverToken?: string): Promise<void>;
}

export function feedbackCalls(anyone: Channel, transporter: Channel): FeedbackApi {
  return {
    send: (feedback, driverToken) => {
      const sender = driverToken === undefined ? transporter : anyone.withToken(driverToken);
      return sender.tell('post', '/feedback', feedback);
    },
  };
}
