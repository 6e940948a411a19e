import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ErrorCode } from '@school-transport/types';
import { common } from './common';
import { translated } from './translated';

/** What the server, or this phone's copy of its rules, may refuse a driver. */
const refusals: Partial<Record<string, string>> = translated({
  not_a_bus_code: msg`This is not a bus code.`,
  transporter_code: msg`This is a transporter code`,
  access_revoked: msg`Access revoked`,
  bus_code_invalid: msg`This bus code is no longer valid. Ask your transporter for a new one.`,
  other_bus: msg`You do not have access to this bus.`,
  unknown_trip: msg`This bus has no such trip.`,
  start_too_old: msg`This trip is over 90 days old. It cannot be stored.`,
  earlier_trip_open: msg`An earlier trip is still open. End it first.`,
  other_trip_running: msg`Another trip is running. End it first.`,
  trip_already_run: msg`This trip is already done today.`,
  trip_has_marks: msg`Children are marked on this trip. It cannot be cancelled.`,
  trip_closed: msg`This trip has ended.`,
  trip_too_long: msg`This trip began over 12 hours ago. End it.`,
  trip_went_on: msg`Another phone went on with this trip.`,
  too_late_to_resume: msg`It is too late to resume this trip.`,
  later_trip_started: msg`Another trip has started. This one cannot be resumed.`,
  trip_has_drops: msg`A child is already dropped. Ask your transporter to correct the trip.`,
  direction_taken: msg`The other trip is already done today. Ask your transporter to correct it.`,
  trip_corrected: msg`Your transporter has changed this trip. Ask them to correct it.`,
  too_many_actions: msg`Too many taps today`,
  too_many_trips: msg`This bus has started too many trips today.`,
  update_required: msg`This app is too old for the server. Update it.`,
  too_many_requests: msg`Too many failed attempts. Wait a minute and try again.`,
  internal: msg`Something went wrong on the server. Try again.`,
  unavailable: msg`The server is busy. Try again.`,
} satisfies Partial<Record<ErrorCode, MessageDescriptor>>);

/** A newer server may send a code that this app has no sentence for. */
export function refusal(code: string): string {
  return refusals[code] ?? common.unexpected;
}
