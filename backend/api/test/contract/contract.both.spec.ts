import { beforeEach, describe } from 'vitest';
import { MONDAY_MORNING, onPostgres, TestClock, useApi, withoutSweeps } from '../support';
import { accountContract } from './account.contract';
import { fakeBackend, realBackend, type Backend } from './backends';
import { correctionsContract } from './corrections.contract';
import { driverAccessContract } from './driver-access.contract';
import { enrolmentContract } from './enrolment.contract';
import { falseAllClearsContract } from './false-all-clears.contract';
import { feedbackContract } from './feedback.contract';
import { explainingContract } from './explaining.contract';
import { flagsContract } from './flags.contract';
import { fleetContract } from './fleet.contract';
import { lateNewsContract } from './late-news.contract';
import { lookupContract } from './lookup.contract';
import { markingContract } from './marking.contract';
import { ordinaryDaysContract } from './ordinary-days.contract';
import { mishapsContract } from './mishaps.contract';
import { plansContract } from './plans.contract';
import { queuedTripsContract } from './queued-trips.contract';
import { ridingInContract } from './riding-in.contract';
import { secondThoughtsContract } from './second-thoughts.contract';
import { signInContract } from './sign-in.contract';
import { todayContract } from './today.contract';
import { tripsContract } from './trips.contract';
import { twoPhonesContract } from './two-phones.contract';
import { World } from './world';

function keepsTheContract(backend: Backend) {
  const world = new World(backend);
  beforeEach(() => backend.clock.set(MONDAY_MORNING));
  describe('driver access', () => driverAccessContract(world));
  describe('trips', () => tripsContract(world));
  describe('marking', () => markingContract(world));
  describe('queued trips', () => queuedTripsContract(world));
  describe('two phones that crossed', () => twoPhonesContract(world));
  describe('a trip that goes wrong', () => mishapsContract(world));
  describe('explanations and guests', () => explainingContract(world));
  describe('plans', () => plansContract(world));
  describe('sign-in', () => signInContract(world));
  describe('an enrolment QR', () => enrolmentContract(world));
  describe('account', () => accountContract(world));
  describe('fleet', () => fleetContract(world));
  describe('Today', () => todayContract(world));
  describe('days that must not be all clear', () => falseAllClearsContract(world));
  describe('what is learned late', () => lateNewsContract(world));
  describe('ordinary days', () => ordinaryDaysContract(world));
  describe('flags', () => flagsContract(world));
  describe('riding in', () => ridingInContract(world));
  describe('resolving and correcting', () => correctionsContract(world));
  describe('second thoughts', () => secondThoughtsContract(world));
  describe('search', () => lookupContract(world));
  describe('feedback', () => feedbackContract(world));
}

describe('the server', () => keepsTheContract(realBackend(withoutSweeps(useApi()))));

// This file runs once for each database, and the fake has none.
if (!onPostgres) describe('the fake', () => keepsTheContract(fakeBackend(new TestClock())));
