import { account } from './account';
import { alerts } from './alerts';
import { calendar } from './calendar';
import { common } from './common';
import { driver } from './driver';
import { entry } from './entry';
import { feedback } from './feedback';
import { install } from './install';
import { plans } from './plans';
import { refusal } from './refusals';
import { transporter } from './transporter';

/** Every sentence that the app shows or reads aloud. */
export const strings = {
  common,
  calendar,
  refusal,
  entry,
  driver,
  alerts,
  transporter,
  plans,
  account,
  feedback,
  install,
};
