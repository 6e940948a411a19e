export { expect } from 'vitest';
export { qrPicture } from './camera';
export type { Driver } from './driver';
export { test } from './fixtures';
export type { Phone, PhoneOptions } from './phone';
export { rosterRows } from './roster';
export { officeOf, seedSchool, type SeededSchool } from './school';
export { signIn, type Transporter } from './transporter';
