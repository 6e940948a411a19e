import { currentTrip, hasBoarded, justEndedTrip, schoolDay } from '@school-transport/rules';
import { isUnsent } from '../../src/services/trip-queue/entry';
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
    this.taps.push({ ...journalOf(phone).all.at(-1), phone: this.phones.indexOf(phone) });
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
      const run = replay.runOf(board.trip.id);
      for (const { id, studentId, undone } of [...run.records.values()].flat()) {
        const looksSaved = !undone && view.children.get(studentId)?.delivery === 'saved';
        check(!looksSaved || this.everAccepted.has(id), 'A row shows an unsent tap as saved.', id);
      }
      if (!board.trip.endedAt && !board.trip.resumedAt) this.seeBoarded(phone, run);
    }
  }

  /** A child whose last unsent tap is a boarding is on that phone's board, and counted. */
  private seeBoarded(phone, run) {
    const { replay, entries, snapshot } = journalOf(phone);
    const onTrip = entries.filter((entry) => isUnsent(entry) && replay.runOf(entry.tripId) === run);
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
      check(this.tookEffect(tap), 'A tap vanished.', tap);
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

  private tookEffect(tap) {
    const { id, type, busChecked } = tap.action;
    if (tap.studentId) {
      return this.log.some(
        ({ action, result }) => action.id === id && result.outcome !== 'refused',
      );
    }
    const { trip } = this.tripOf(tap) ?? {};
    if (type === 'cancel') return trip?.state === 'void';
    if (type !== 'end') return trip;
    return trip?.resumedAt ?? (busChecked ? trip?.busCheckedAt : trip?.endedAt);
  }

  private seeAgreement(phone) {
    const trips = this.bus.trips.map(({ trip }) => trip);
    const today = schoolDay(Date.now(), 0);
    const trip = currentTrip(trips, today) ?? justEndedTrip(trips, today, Date.now()) ?? null;
    expect([phone.board.trip, phone.state.unsent]).toEqual([trip, 0]);
    if (trip) expectAgreement(phone, this.bus.trips[trips.indexOf(trip)]);
  }
}
