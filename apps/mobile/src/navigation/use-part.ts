import * as feedback from '../screens/feedback/FeedbackScreen';
import * as transporter from './transporter-screens';

const PARTS = { feedback, transporter };

/** The screens that a driver's first load in a browser leaves out. */
export type Parts = typeof PARTS;

export type UsePart = <Name extends keyof Parts>(
  name: Name,
  wanted: boolean,
) => Parts[Name] | 'loading' | 'failed';

/** A phone has every part in its bundle. A browser downloads one once it is `wanted`. */
export const usePart: UsePart = (name) => PARTS[name];
