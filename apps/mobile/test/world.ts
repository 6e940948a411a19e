import { createFakeApi } from '@school-transport/fake-api';

/** A fake server with two schools of one bus each, a transporter of the first, and a movable clock. */
export function twoSchools() {
  let ahead = 0;
  const fake = createFakeApi({ now: () => Date.now() + ahead });
  const hillside = fake.seed.school({ name: 'Hillside School', city: 'Leeds' });
  const riverbank = fake.seed.school({ name: 'Riverbank Academy', city: 'York' });
  const bus = fake.seed.bus(hillside, { number: '7', routeName: 'North Loop', students: 2 });
  const otherBus = fake.seed.bus(riverbank, { number: '3', routeName: 'Quay Road', students: 2 });
  return {
    fake,
    hillside,
    riverbank,
    bus,
    code: fake.seed.driverCode(bus),
    otherCode: fake.seed.driverCode(otherBus),
    user: fake.seed.transporter([hillside]),
    advanceServer: (ms: number) => void (ahead += ms),
    callsTo: (route: string) => fake.requests.filter((request) => request.route === route),
  };
}
