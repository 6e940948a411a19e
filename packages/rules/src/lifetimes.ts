import { HOUR_MS, MINUTE_MS } from './time';

export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;
/** How long a sign-in waits for its second factor. */
export const CHALLENGE_LIFE_MS = 5 * MINUTE_MS;
export const ENROLMENT_LIFE_MS = 72 * HOUR_MS;
