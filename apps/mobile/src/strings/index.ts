import { alerts } from './alerts';
import { calendar } from './calendar';
import { common } from './common';
import { driver } from './driver';
import { entry } from './entry';
import { feedback } from './feedback';
import { install } from './install';
import { refusal } from './refusals';

/** Every sentence that a driver may see or hear, in the language that is shown. */
export const strings = {
  common,
  calendar,
  refusal,
  entry,
  driver,
  alerts,
  feedback,
  install,
};
