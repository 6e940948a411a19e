import {
  claimOf,
  currentTrip,
  hasBoarded,
  justEndedTrip,
  schoolDay,
} from '@school-transport/rules';
import { sumBy } from 'es-toolkit';
import { isHelp, isUnsent } from '../../src/services/trip-queue/entry';
import { startInQuestion } from '../../src/services/trip-queue/true-times';
import { expectAgreement } from './handset';

function check(holds, fault, about?) {
  if (!holds) throw new Error(`${fault} ${JSON.stringify(about) ?? ''}`);
}

const journalOf = (phone) => phone.tripQueue.journal;
const isBoarding = ({ action }) => action.type === 'guest' || action.kind === 'boarded';

/** Notes every tap that a phone accepted, and checks what becomes of it. */
export class Audit {
  private readonly taps = [];
  private readonly shownAsRefused = new Set();
  private readonly everAccepted = new Set();
  /** Taps that a restore took from the server, and those of them that a phone must send again. */
  private readonly rolledBack = new Set();
  private owed = [];

  constructor(
    private readonly bus,
    private readonly phones,
  ) {}

  private get log() {
    return this.bus.trips.flatMap(({ log }) => log);
  }

  private tripOf({ tripId }) {
    return this.bus.trips.find(({ trip, openings }) =>
      [trip, ...openings].some(({ id }) => id === tripId),
    );
  }

  noteTap(phone) {
    const day = schoolDay(Date.now(), 0);
    this.taps.push({ ...journalOf(phone).all.at(-1), phone: this.phones.indexOf(phone), day });
  }

  /** The true answer to the phone's question, if it has one. */
  dayAskedOf(phone) {
    const question = phone.state.view?.dayQuestion;
    if (!question) return undefined;
    const { id } = startInQuestion(journalOf(phone).entries).action;
    const { day } = this.taps.find(({ action }) => action.id === id);
    check(question.days.includes(day), 'The true day is not offered.', { day, question });
    return day;
  }

  /** Once a phone has been heard, the server knows how many taps it holds. */
  seeHeldKnown(phone) {
    if (phone.revoked) return;
    const held = journalOf(phone).entries.filter((it) => isUnsent(it) && !isHelp(it));
    const { held: known } = this.bus.phones.get(phone.deviceId);
    const placed = held.filter((it) => this.tripOf(it) || journalOf(phone).replay.find(it.tripId));
    check(sumBy(known, ({ count }) => count) === placed.length, 'Held taps are not known.', known);
  }

  noteRevocation() {
    this.owed = [];
  }

  /** A phone owes the server its own standing marks of the running trips on its board. */
  noteRestore(restore) {
    this.watch();
    const pending = this.phones.flatMap((phone) => journalOf(phone).all.filter(isUnsent));
    const sent = this.taps.filter(
      (tap) => !pending.some(({ action }) => action.id === tap.action.id),
    );
    this.owed = sent.filter(({ action, phone: index }) => {
      const phone = this.phones[index];
      const { snapshot } = journalOf(phone);
      const isRunning = (tripId) => snapshot.trips.some((it) => it.id === tripId && !it.endedAt);
      const stands = ({ id, undone, tripId }) => id === action.id && !undone && isRunning(tripId);
      return (
        phone.code === this.bus.code &&
        snapshot?.marks.concat(snapshot.otherTrips.marks).some(stands)
      );
    });
    // One whose reply was lost may go too, if a snapshot has since shown it to be stored.
    const logged = new Set(this.log.map(({ action }) => action.id));
    const reached = this.taps.filter(
      (tap) => logged.has(tap.action.id) || (!tap.studentId && this.tripOf(tap)),
    );
    for (const { action } of [...sent, ...reached]) this.rolledBack.add(action.id);
    restore();
  }

  /** What must hold at every moment. */
  watch() {
    for (const { action, result } of this.log) {
      if (result.outcome !== 'refused') this.everAccepted.add(action.id);
    }
    for (const phone of this.phones) {
      const { board, view } = phone.state;
      const { replay } = journalOf(phone);
      check(!phone.isLooping, 'A phone never stops calling.', phone.requests.slice(-3));
      if (!view) continue;
      for (const { action } of view.refusals) this.shownAsRefused.add(action.id);
      if (!board.trip) continue;
      const replayed = replay.find(board.trip.id);
      for (const { id, studentId, undone } of [...replayed.records.values()].flat()) {
        const looksSaved = !undone && view.children.get(studentId)?.delivery === 'saved';
        check(!looksSaved || this.everAccepted.has(id), 'A row shows an unsent tap as saved.', id);
      }
      if (!board.trip.endedAt && !board.trip.resumedAt) this.seeBoarded(phone, replayed);
    }
  }

  /** A child whose last unsent tap is a boarding is on that phone's board, and counted. */
  private seeBoarded(phone, replayed) {
    const { replay, entries, snapshot } = journalOf(phone);
    const onTrip = entries.filter(
      (entry) => isUnsent(entry) && replay.find(entry.tripId) === replayed,
    );
    for (const entry of new Map(onTrip.map((it) => [it.studentId, it])).values()) {
      const { studentId, action } = entry;
      if (!isBoarding(entry) || snapshot.marks.some(({ id }) => id === action.id)) continue;
      const isListed = phone.board.students.some(({ id }) => id === studentId);
      const { status } = phone.view.children.get(studentId) ?? {};
      check(isListed && hasBoarded(status), 'A boarded child is hidden.', entry);
    }
  }

  /** What must hold once everything has been sent. */
  close() {
    const { log } = this;
    const applied = log
      .filter(({ result }) => result.outcome === 'applied')
      .map(({ action: { id: _, ...tap } }) => JSON.stringify(tap));
    check(new Set(applied).size === applied.length, 'A tap was applied twice.');

    const lastInLane = new Map();
    for (const tap of this.taps) {
      const { id } = tap.action;
      if (this.shownAsRefused.has(id) || this.rolledBack.has(id)) continue;
      if (this.isMadeGood(tap)) continue;
      check(this.tookEffect(tap), 'A tap vanished.', tap);
      const start = this.tripOf(tap)?.openings.find((opening) => opening.id === id);
      const isOnItsDay =
        tap.action.type !== 'start' || !start || start.tappedAt.startsWith(tap.day);
      check(isOnItsDay, 'A trip is filed under a wrong day.', { tap, start });
      if (!tap.studentId || this.rolledBack.size > 0) continue;
      const lane = [tap.phone, tap.studentId, this.tripOf(tap).trip.id].join();
      const place = log.findIndex(({ action }) => action.id === id);
      check(!(place < lastInLane.get(lane)), "A child's taps arrived out of order.", tap);
      lastInLane.set(lane, place);
    }
    for (const tap of this.owed) {
      const { id, kind } = tap.action;
      const same = ({ action }) =>
        action.id === id || (action.studentId === tap.studentId && action.kind === kind);
      check(log.some(same) || this.shownAsRefused.has(id), 'A restore lost a tap.', tap);
    }
    this.phones.forEach((phone) => this.seeAgreement(phone));
  }

  /** It was refused, and another tap recorded the same, so the driver need not be told. */
  private isMadeGood(tap) {
    const { action, studentId } = tap;
    const wasRefused =
      this.log.some(({ result }) => result.id === action.id && result.outcome === 'refused') ||
      this.phones[tap.phone].forbidden.some((body) => body?.includes(action.id));
    const isSame = (record) =>
      action.type === 'undo'
        ? record.id === action.markId && record.undone
        : record.studentId === studentId && record.kind === claimOf(action).kind;
    return studentId && wasRefused && this.tripOf(tap)?.marks.some(isSame);
  }

  private tookEffect(tap) {
    const { id, type, busChecked } = tap.action;
    if (tap.studentId) {
      return this.log.some(
        ({ action, result }) => action.id === id && result.outcome !== 'refused',
      );
    }
    if (type === 'help') return this.bus.helpRequests.some((request) => request.id === id);
    const { trip } = this.tripOf(tap) ?? {};
    if (type === 'cancel') return trip?.state === 'void';
    if (type !== 'end') return trip;
    return (
      trip?.resumedAt ?? (busChecked ? (trip?.busCheckedAt ?? trip?.otherBusChecks) : trip?.endedAt)
    );
  }

  private seeAgreement(phone) {
    const trips = this.bus.trips.map(({ trip }) => trip);
    const today = schoolDay(Date.now(), 0);
    const trip = currentTrip(trips, today) ?? justEndedTrip(trips, today, Date.now()) ?? null;
    expect([phone.board.trip, phone.state.unsent]).toEqual([trip, 0]);
    if (trip) expectAgreement(phone, this.bus.trips[trips.indexOf(trip)]);
  }
}
