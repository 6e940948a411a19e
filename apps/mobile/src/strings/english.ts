import { account } from './account';
import { strings as shared } from './index';
import { plans } from './plans';
import { transporter } from './transporter';

/** Adds the transporter's sentences, which have no translations and which a driver never loads. */
export const strings = { ...shared, transporter, plans, account };
