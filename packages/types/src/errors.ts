import { z } from 'zod';

/** Every error the API answers with: its HTTP status and a message fit to show. */
export const API_ERRORS = {
  invalid_request: [400, 'The request is not valid.'],
  not_a_bus_code: [400, 'This is not a bus code.'],
  transporter_code: [400, 'This is a transporter code'],
  not_an_enrolment_code: [400, 'This is not a school sign-in code.'],
  weak_password: [400, 'Use 8 to 64 characters, with at least one letter and one digit.'],
  same_password: [400, 'The new password must differ from the current one.'],
  start_too_old: [400, 'This trip was started over 90 days ago, so it cannot be stored.'],
  finding_does_not_fit: [400, 'That cannot be said of this flag or this ride.'],
  other_bus_needed: [400, 'Say which bus took the child, and if it has dropped them.'],
  invalid_roster: [400, 'The roster has faults, so nothing was imported.'],

  no_session: [401, 'Your session has ended. Sign in again.'],
  access_revoked: [401, 'Access revoked'],
  bus_code_invalid: [401, 'This bus code is no longer valid. Ask your transporter for a new one.'],
  enrolment_invalid: [
    401,
    'This school code is invalid or has expired. Ask your transport office for a new one.',
  ],
  wrong_credentials: [401, 'Wrong email or password.'],
  wrong_password: [401, 'That password is not right.'],
  wrong_code: [401, 'That code is not right. Enter the one your authenticator app shows now.'],
  challenge_expired: [401, 'That took too long. Sign in again.'],
  wrong_office_key: [401, 'The office key is missing or wrong.'],

  wrong_role: [403, 'This is not available in your role.'],
  other_bus: [403, 'You do not have access to this bus.'],
  other_school: [403, 'You do not have access to this school.'],

  not_found: [404, 'Nothing was found at this address.'],
  unknown_trip: [404, 'This bus has no such trip.'],
  unknown_child: [404, 'This school has no such child.'],
  unknown_flag: [404, 'This school has no such flag.'],
  unknown_bus: [404, 'This school has no such bus.'],
  unknown_plan: [404, 'This school has no such plan.'],
  no_driver_code: [404, 'This bus has no driver code yet.'],

  conflict: [409, 'This conflicts with what is already stored.'],
  earlier_trip_open: [409, 'An earlier trip is still open. End it first.'],
  other_trip_running: [409, 'A trip in the other direction is running. End it first.'],
  trip_already_run: [409, 'This trip has already been run today.'],
  trip_has_marks: [409, 'Children are marked on this trip, so it cannot be cancelled.'],
  trip_has_drops: [409, 'Children have left this trip. Ask your transporter to put it right.'],
  trip_corrected: [409, 'Your transporter has changed this trip. Ask them to put it right.'],
  direction_taken: [409, 'The other direction already has a trip. Ask your transporter for help.'],
  trip_too_long: [409, 'This trip began over 12 hours ago. End it.'],
  trip_closed: [409, 'This trip is already closed.'],
  trip_went_on: [409, 'Another phone went on with this trip afterwards, so it was left as it is.'],
  too_late_to_resume: [409, 'A trip can be resumed only within 30 minutes of its end.'],
  later_trip_started: [409, 'Another trip has started since, so this one cannot be resumed.'],
  server_restored: [409, 'The server has been restored from a backup. Read the board again.'],
  too_many_actions: [409, 'This bus has sent far more taps or guests than any real trip has.'],
  too_many_trips: [409, 'This bus has started or resumed too many trips in the last 24 hours.'],
  flag_changed: [409, 'This has been resolved or has changed since you opened it. Look again.'],
  record_changed: [409, 'This record has changed since you opened it. Look again.'],
  children_aboard: [409, 'Children are still recorded on this bus. Answer for each of them first.'],
  already_on_trip: [409, 'That child has already boarded this trip, so cannot be its guest.'],
  too_old_to_correct: [409, 'Only the last 30 days can be corrected.'],
  plan_overlaps: [409, 'This child has another plan on some of those days.'],
  list_changed: [409, 'This list has changed since you opened it. Look again.'],
  two_factor_already_on: [409, 'Two-factor is already on.'],
  two_factor_not_set_up: [409, 'Two-factor has not been set up.'],
  password_needed: [409, 'Set a password for this account first.'],
  too_many_removals: [409, 'This roster would remove over a fifth of the school.'],
  changed_meanwhile: [409, 'Someone has changed this since you opened it. Look at it again.'],
  student_id_taken: [409, 'Another child has this student id.'],
  bus_number_taken: [409, 'The school already has this bus.'],
  ids_reused: [409, 'Some student ids now name other children, so nothing was imported.'],

  too_large: [413, 'The request is too large.'],
  account_locked: [423, lockedFor(15)],
  update_required: [426, 'This app is too old for the server. Update it.'],
  too_many_requests: [429, 'Too many failed attempts. Wait a minute and try again.'],
  internal: [500, 'Something went wrong on the server. Try again.'],
  unavailable: [503, 'The server is busy or cannot reach its database. Try again.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof API_ERRORS;

export function lockedFor(minutes: number): string {
  const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`;
  return `Account locked after 5 failed attempts. Try again in ${wait}. Your transport office can unlock it now.`;
}

/** The message of the wrong password or code that locks the account. */
export const NOW_LOCKED = API_ERRORS.account_locked[1];
/** Messages of `wrong_code`: for a right code used twice, and for a wrong one during set-up. */
export const CODE_JUST_USED =
  'That code has just been used. Wait for your authenticator app to show the next one.';
export const CODE_OF_OTHER_KEY =
  'That code is not right. Check that your authenticator app has the key shown here.';

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
