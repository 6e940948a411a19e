import type { Direction, Explanation } from '@school-transport/types';
import { range, sortBy } from 'es-toolkit';
import {
  arrivalOf,
  Dice,
  isEmpty,
  placeAt,
  type Journey,
  type Place,
  type RealChild,
  type RealRide,
  type Story,
  type Tap,
} from './story';

const NAMES = ['Asha', 'Ben', 'Chen', 'Dev', 'Eli', 'Fay'];
const MORNING = 7 * 60 + 30;
/** A half day, a usual one, and an outing that comes home across midnight. */
const HOME_TIMES = [12 * 60 + 30, 15 * 60 + 30, 15 * 60 + 30, 23 * 60 + 20];
const OUTAGES = [3, 15, 45, 120, 600, 1500];
/** Minutes into a journey. */
const [BOARDING, BREAKDOWN, DROPPING, OVER] = [2, 25, 35, 50];

/** A day as it really went, and what people said of it: only true things, but not all of them. */
export function inventDay(seed: number): Story {
  const dice = new Dice(seed);
  const care = dice.pick([1, 1, 0.9, 0.6]);
  const danger = dice.pick([0, 0.15, 0.3]);
  const homeTime = dice.pick(HOME_TIMES);
  const story: Story = {
    buses: dice.pick([1, 2, 2, 3]),
    ...{ children: [], journeys: [], taps: [], office: [], outages: {}, slips: [] },
    ...{ isComplete: true, isEnded: true },
  };
  const { taps, office, journeys } = story;

  function remembers(): boolean {
    if (dice.chance(care)) return true;
    return (story.isComplete = false);
  }

  function goesWrong(): boolean {
    if (!dice.chance(danger)) return false;
    story.isComplete = false;
    return true;
  }

  function addJourney(bus: number, direction: Direction, from: number): void {
    const start = dice.between(from, from + 8);
    const usesApp = remembers() || dice.chance(0.7);
    const phones = usesApp ? dice.pick([['a'], ['b'], ['a', 'b']]).map((it) => bus + it) : [];
    const journey = { bus, direction, start, phones };
    journeys.push(journey);
    for (const phone of phones) {
      const lost = dice.between(start - 20, start + OVER + 5);
      if (dice.chance(0.6)) (story.outages[phone] ??= []).push([lost, lost + dice.pick(OUTAGES)]);
      taps.push({ at: dice.between(start, start + 1), phone, journey, type: 'start' });
    }
    const [phone] = phones;
    if (!phone || direction === 'from_school' || !dice.chance(0.1)) return;
    taps.push({ at: start - 2, phone, journey, type: 'wrong_start' });
    taps.push({ at: start - 1, phone, journey, type: 'cancel' });
  }

  function endJourney(journey: Journey): void {
    const enders = journey.phones.filter((_, index) => index === 0 || dice.chance(0.5));
    if (enders.length > 0 && !remembers() && dice.chance(0.5)) return void (story.isEnded = false);
    for (const phone of enders) {
      const at = dice.between(journey.start + OVER + 1, journey.start + OVER + 4);
      const checked = isEmpty(story, journey.bus, at) && remembers();
      taps.push({ at, phone, journey, type: 'end', checked });
    }
    const [phone] = journey.phones;
    if (!phone || !dice.chance(0.1)) return;
    const at = journey.start + BREAKDOWN - 6;
    taps.push({ at, phone, journey, type: 'end', checked: false });
    taps.push({ at: at + 1, phone, journey, type: 'resume' });
    story.slips.push([at, at + 1]);
  }

  const journeyOf = (bus: number | null, direction: Direction) =>
    journeys.find((it) => it.bus === bus && it.direction === direction);
  const otherThan = (bus: number | null, direction: Direction): Journey | undefined =>
    dice.pick(journeys.filter((it) => it.bus !== bus && it.direction === direction));
  const goes = (child: RealChild, from: number, place: Place) => child.places.push({ from, place });
  const isAware = (phone: string, at: number, of: Tap) =>
    phone === of.phone || (arrivalOf(story, of) < at && arrivalOf(story, { phone, at }) === at);

  /** A tap on the wrong row, which is undone at once. */
  function slip(tap: Tap): void {
    const { phone, journey, at } = tap;
    const key = `slip${taps.length}`;
    taps.push({ ...tap, key }, { at: at + 0.25, phone, journey, type: 'undo', of: key });
    story.slips.push([at, at + 0.25]);
  }

  function explain({ name }: RealChild, journey: Journey | undefined, what: Explanation): void {
    const phone = dice.pick(journey?.phones ?? []);
    if (!journey || !phone || !remembers()) return;
    const at = dice.between(journey.start + BOARDING + 1, journey.start + 15);
    const tap = { at, phone, journey, type: 'say', child: name, what } as const;
    if (dice.chance(0.1)) slip({ ...tap, at: at - 1, what: 'boarded' });
    taps.push(tap);
  }

  /** The child really boards. It gives a way to say how they left, which needs a tapped boarding. */
  function board(child: RealChild, journey: Journey, at: number, isListed: boolean, sure = false) {
    const ride: RealRide = { journey, from: at };
    child.rides.push(ride);
    goes(child, at, journey);
    const key = isListed ? undefined : `guest${taps.length}`;
    const sayers = journey.phones.length > 0 && (sure || remembers()) ? journey.phones : [];
    const phones = isListed && dice.chance(0.3) ? sayers : [dice.pick(sayers) ?? []].flat();
    const said = phones.map((phone, index): Tap => {
      const tap = { at: at + index / 2, phone, journey, child: child.name };
      return key ? { ...tap, type: 'guest', key } : { ...tap, type: 'say', what: 'boarded' };
    });
    taps.push(...said);
    if (said[0]) child.knownFrom = Math.min(child.knownFrom, at);
    if (said[0] && isListed && dice.chance(0.05))
      slip({ ...said[0], at: at - 0.5, type: 'say', child: child.name, what: 'other_bus' });

    function tapOf(what: 'dropped' | Explanation, when: number): Tap | undefined {
      const phone = dice.pick(
        journey.phones.filter((it) => said.some((of) => isAware(it, when, of))),
      );
      const tap = { at: when, phone, journey, type: 'say', child: child.name, what } as const;
      return phone ? { ...tap, asGuest: key } : undefined;
    }
    function leave(outcome: NonNullable<RealRide['outcome']>, when: number, place: Place): void {
      Object.assign(ride, { outcome, until: when });
      goes(child, when, place);
      const tap = outcome === 'boarded' ? undefined : tapOf(outcome, when + dice.pick([0, 0, 1]));
      if (tap && remembers()) taps.push(tap);
    }
    return { tapOf, leave };
  }

  function finishRide(child: RealChild, journey: Journey, ride: ReturnType<typeof board>): void {
    const { start, direction } = journey;
    if (goesWrong()) {
      const wrong = direction === 'from_school' && ride.tapOf('dropped', start + DROPPING);
      if (!wrong || dice.chance(0.6)) return;
      if (dice.chance(0.5)) return slip(wrong);
      const at = wrong.at + dice.pick([3, 30]);
      taps.push(wrong);
      office.push({ at, type: 'take_back_drop', child: child.name, journey });
      story.slips.push([wrong.at, at]);
    } else if (direction === 'to_school') ride.leave('boarded', start + OVER, 'school');
    else if (!goesWrong())
      ride.leave('dropped', dice.between(start + DROPPING, start + OVER - 2), 'home');
    else {
      ride.leave('returned', start + OVER - 1, 'with_nobody');
      if (dice.chance(0.5)) goes(child, start + OVER + 10, 'with_adult');
    }
  }

  function travel(child: RealChild, bus: number | null, direction: Direction, sure = false): void {
    const own = journeyOf(bus, direction);
    const first = (!own || dice.chance(0.15) ? otherThan(bus, direction) : own) ?? own!;
    if (first !== own) explain(child, own, 'other_bus');
    const at = dice.between(first.start + BOARDING, first.start + 15);
    const ride = board(child, first, at, first === own, sure);
    const next = otherThan(first.bus, direction);
    if (first !== own || !next || !dice.chance(0.2)) return finishRide(child, first, ride);

    const movedAt = first.start + BREAKDOWN;
    const boardsAt = Math.max(movedAt + dice.pick([0.1, 1]), next.start + BREAKDOWN - 4);
    // A child with a plan can be moved only once the server knows that they boarded.
    const isArranged =
      dice.chance(0.4) && !office.some((step) => step.child === child.name && step.type === 'plan');
    if (isArranged)
      office.push({ at: movedAt - 3, type: 'breakdown', child: child.name, from: own, to: next });
    ride.leave('transferred', movedAt, 'with_nobody');
    if (!goesWrong()) finishRide(child, next, board(child, next, boardsAt, isArranged));
  }

  function changeRoster({ name, bus }: RealChild, at: number): number | null {
    const to = dice.pick([null, ...range(story.buses).filter((it) => it !== bus)]);
    office.push({ at, type: 'roster', child: name, from: bus!, to });
    return to;
  }

  function goHome(child: RealChild, bus: number | null, isPlanned: boolean): void {
    const own = journeyOf(bus, 'from_school');
    if (goesWrong()) {
      if (own && !isPlanned && dice.chance(0.3)) {
        // The gate taps the wrong name, and takes it back while that day's plans can be changed.
        const [at, until] = [homeTime - 5, Math.min(homeTime + dice.pick([1, 45, 100]), 1439)];
        office.push({ at, type: 'plan', child: child.name, reason: 'collected' });
        office.push({ at: until, type: 'end_plan', child: child.name });
        story.slips.push([at, until]);
      }
      return void goes(child, (own?.start ?? homeTime) + 15, 'with_nobody');
    }
    const reason = dice.pick(['collected', 'staying'] as const);
    const plan = { at: homeTime - dice.pick([5, 60]), type: 'plan', child: child.name } as const;
    if (own && dice.chance(0.75)) {
      const isOverruled =
        !isPlanned && journeys.every(({ phones }) => phones[0]) && dice.chance(0.1);
      if (isOverruled) office.push({ ...plan, reason });
      return travel(child, bus, 'from_school', isOverruled);
    }
    child.reason = reason;
    goes(child, homeTime, reason === 'collected' ? 'with_adult' : 'school');
    if (!own) story.isComplete = false;
    else if (dice.chance(0.5)) explain(child, own, reason);
    else if (!isPlanned && remembers()) office.push({ ...plan, reason });
    else story.isComplete = false;
  }

  function live(child: RealChild): void {
    if (child.bus === null) return travel(child, null, 'from_school');
    const morning = dice.pick(['bus', 'bus', 'bus', 'bus', 'car', 'ill']);
    const isPlanned = dice.chance(morning === 'ill' ? 0.5 : 0.1);
    if (isPlanned) office.push({ at: 6 * 60, type: 'plan', child: child.name, reason: 'absent' });
    if (morning === 'bus') travel(child, child.bus, 'to_school');
    else if (!isPlanned) explain(child, journeyOf(child.bus, 'to_school'), 'absent');
    if (morning === 'car') goes(child, MORNING + 60, 'school');
    if (morning === 'ill') child.reason = 'absent';

    const change = dice.chance(0.25) ? dice.pick(['before', 'during', 'after']) : null;
    const bus = change === 'before' ? changeRoster(child, 11 * 60) : child.bus;
    if (change === 'after') changeRoster(child, homeTime + 150);
    if (change === 'during') {
      changeRoster(child, homeTime + dice.between(24, 60));
      story.isComplete = false;
    }
    if (placeAt(child, homeTime) === 'school') goHome(child, bus, isPlanned);
  }

  for (const bus of range(story.buses)) addJourney(bus, 'to_school', MORNING);
  for (const bus of range(story.buses)) addJourney(bus, 'from_school', homeTime);
  for (const [index, name] of NAMES.slice(0, story.buses + dice.pick([0, 1, 3])).entries()) {
    const isVisitor = index >= story.buses && dice.chance(0.1);
    const bus = isVisitor ? null : index % story.buses;
    story.children.push({ name, bus, places: [], rides: [], knownFrom: Infinity });
  }
  story.children.forEach(live);
  journeys.forEach(endJourney);
  return { ...story, taps: sortBy(taps, ['at']) };
}
