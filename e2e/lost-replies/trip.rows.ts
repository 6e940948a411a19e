import { HOUR_MS, toInstant } from '@school-transport/rules';
import { expect } from '../support';
import { TripBoard } from '../support/trip-board';
import type { Row, Scene } from './row';

/** The phone on Bus 7, and a second one that reads what the server has. */
async function onBoard({ school, phone }: Scene) {
  const board = await TripBoard.open(phone, await school.driverCode('7'));
  const attendant = await school.drive('7');
  const [child] = await school.children('7');
  return {
    board,
    child: child!,
    /** The server's board, once the phone has nothing left to send and was refused nothing. */
    async settled() {
      await phone.seeNo(/waiting|Not saved|Sending/);
      expect(await phone.text(/refused/i).count()).toBe(0);
      return attendant.board();
    },
  };
}

export const tripRows: Row[] = [
  {
    route: 'POST /buses/{busId}/trips',
    outcome: 'the driver marks on, and there is one trip',
    async play(scene) {
      const { board, child, settled } = await onBoard(scene);
      await scene.losingReply(() => board.start('to_school'));
      await board.tap([child]);
      await board.seeCount('1/20');
      expect(await settled()).toMatchObject({ trips: { length: 1 }, marks: { length: 1 } });
    },
  },
  {
    route: 'POST /buses/{busId}/trips/{tripId}/actions',
    outcome: 'the child is counted once',
    async play(scene) {
      const { board, child, settled } = await onBoard(scene);
      await board.start('to_school');
      await scene.losingReply(() => board.tap([child]));
      await board.seeCount('1/20');
      expect((await settled()).marks).toMatchObject([{ studentId: child.id, undone: false }]);
    },
  },
  {
    route: 'POST /buses/{busId}/trips/{tripId}/end',
    outcome: 'the trip is ended, with its bus check',
    async play(scene) {
      const { board, child, settled } = await onBoard(scene);
      await board.start('to_school');
      await board.tap([child]);
      await scene.losingReply(() => board.end());
      const { trip } = await settled();
      expect(trip).toMatchObject({ state: 'completed', busCheckedAt: trip!.endedAt });
    },
  },
  {
    route: 'POST /buses/{busId}/trips/{tripId}/cancel',
    outcome: 'the trip that is started next stands',
    async play(scene) {
      const { phone, losingReply } = scene;
      const { board, settled } = await onBoard(scene);
      await board.start('to_school');
      await phone.tap('Menu');
      await phone.tap('Cancel trip');
      await phone.see('Cancel this trip?');
      await losingReply(() => phone.tap('Cancel trip'));
      await board.start('to_school');
      expect((await settled()).trips).toMatchObject([{ state: 'in_progress' }]);
    },
  },
  {
    route: 'POST /buses/{busId}/trips/{tripId}/resume',
    outcome: 'the trip runs again and takes marks',
    async play(scene) {
      const { phone, losingReply } = scene;
      const { board, child, settled } = await onBoard(scene);
      await board.start('to_school');
      await board.end();
      await phone.tap('Resume trip');
      await losingReply(() => phone.tap(/^Resume$/));
      await board.tap([child]);
      await board.seeCount('1/20');
      expect(await settled()).toMatchObject({
        trip: { state: 'in_progress', busCheckedAt: null },
        marks: { length: 1 },
      });
    },
  },
  {
    route: 'POST /buses/{busId}/trips/{tripId}/switch',
    outcome: 'the direction changes once, with its boarding',
    async play(scene) {
      const { phone, losingReply } = scene;
      const { board, child, settled } = await onBoard(scene);
      await board.start('from_school');
      await board.tap([child]);
      await phone.tap('Menu');
      await phone.tap('Wrong direction?');
      await losingReply(() => phone.tap('Change to'));
      await board.seeCount('1/20');
      expect(await settled()).toMatchObject({
        trips: [{ direction: 'to_school', state: 'in_progress' }],
        marks: [{ studentId: child.id }],
      });
    },
  },
  {
    route: 'POST /buses/{busId}/trips/{tripId}/still-driving',
    outcome: 'the question is not asked again',
    async play(scene) {
      const { phone, school, losingReply } = scene;
      const { board, settled } = await onBoard(scene);
      const { line } = await school.drive('7');
      await line.startTrip('to_school', { at: toInstant(Date.now() - 4 * HOUR_MS) });
      await losingReply(() => phone.tap('Still driving'));
      await board.seeCount('0/20');
      expect((await settled()).trip?.stillDrivingAt).toEqual(expect.any(String));
      await phone.see('End trip');
    },
  },
  {
    route: 'POST /buses/{busId}/help',
    outcome: 'the driver is told that it is sent only once the school has answered',
    async play(scene) {
      const { phone, losingReply } = scene;
      const { settled } = await onBoard(scene);
      await phone.tap('Menu');
      await phone.tap('Need help');
      await losingReply(() => phone.tap('Tell the school'));
      await phone.see('make a phone call too');
      await settled();
    },
  },
];
