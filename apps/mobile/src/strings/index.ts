import { account } from './account';
import { common } from './common';
import { driver } from './driver';
import { entry } from './entry';
import { feedback } from './feedback';
import { transporter } from './transporter';

/** Every sentence that the app shows or reads aloud. */
export const strings = { common, entry, driver, transporter, account, feedback };
