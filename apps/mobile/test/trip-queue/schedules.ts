import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { explanationSchema } from '@school-transport/types';
import fc from 'fast-check';

const step = (weight, name, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), phone: fc.nat(1), ...fields }),
});
const child = fc.nat(3);
const kind = fc.constantFrom('boarded', 'boarded', 'dropped');
const direction = fc.constantFrom('from_school', 'from_school', 'to_school');
const fault = fc.oneof(
  fc.constantFrom('lost_reply', 'offline'),
  fc.constantFrom('offline', 'timeout', 'held', 'html', 403, 429, 500),
);
const route = fc.oneof(
  fc.constant(undefined),
  fc.constantFrom('sendActions', 'sendActions', 'board', 'startTrip', 'endTrip'),
);
const outage = step(10, 'outage', { fault, route });
const start = step(10, 'start', { direction });

const wrongClock = step(3, 'wrongClock', { hours: fc.constantFrom(24, 12, -12, -24, -500_000) });

const steps = fc.oneof(
  step(24, 'mark', { child, kind }),
  step(8, 'undo', { child }),
  step(6, 'slip', { child, kind }),
  step(7, 'explain', { child, explanation: fc.constantFrom(...explanationSchema.options) }),
  step(3, 'addGuest'),
  start,
  step(4, 'end', { busChecked: fc.boolean() }),
  step(3, 'cancel'),
  step(6, 'resume'),
  step(3, 'switchDirection'),
  step(1, 'stillDriving'),
  step(1, 'needHelp'),
  outage,
  step(8, 'reconnect'),
  step(4, 'wait', { ms: fc.constantFrom(1500, 16_000, MINUTE_MS) }),
  step(3, 'sleep', { ms: fc.constantFrom(11 * MINUTE_MS, 31 * MINUTE_MS, 18 * HOUR_MS) }),
  step(1, 'sleep', { ms: fc.constant(8 * DAY_MS) }),
  step(2, 'slowLink'),
  wrongClock,
  step(4, 'relaunch'),
  step(2, 'setClock', { ms: fc.constantFrom(-15 * MINUTE_MS, 0, 15 * MINUTE_MS) }),
  step(2, 'failWrites', { keys: fc.constantFrom(/board/, /entry/) }),
  step(2, 'sendNotSaved'),
  step(1, 'regenerate'),
  step(2, 'moveChild', { child }),
  step(2, 'backUp'),
  step(2, 'restore', { lifted: fc.constantFrom(true, true, false) }),
);

/** Each begins at the depot, where a phone may already have no signal or a wrong clock, with a Start. */
export const schedules = fc
  .tuple(
    fc.array(outage.arbitrary, { maxLength: 2 }),
    fc.array(wrongClock.arbitrary, { maxLength: 1 }),
    fc.array(start.arbitrary, { minLength: 1, maxLength: 2 }),
    fc.array(steps, { minLength: 10, maxLength: 50, size: 'max' }),
  )
  .map((parts) => parts.flat());
