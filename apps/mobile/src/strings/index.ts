import { account } from './account';
import { alerts } from './alerts';
import { common } from './common';
import { driver } from './driver';
import { entry } from './entry';
import { feedback } from './feedback';
import { install } from './install';
import { plans } from './plans';
import { transporter } from './transporter';

/** Every sentence that the app shows or reads aloud. */
export const strings = {
  common,
  entry,
  driver,
  alerts,
  transporter,
  plans,
  account,
  feedback,
  install,
};
