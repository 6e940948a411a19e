import { act, screen, waitFor } from '@testing-library/react-native';
import { device } from '../../../../test/device';
import { launchApp } from '../../../../test/launch';
import { pickSchool, scan, see, seeTripBoard, seeWelcome, tap } from '../../../../test/user';
import { twoSchools } from '../../../../test/world';
import { OUT_OF_SIGHT_MS } from './sightings';

const INVALID = 'This bus code is no longer valid. Ask your transporter for a new one.';

let world: ReturnType<typeof twoSchools>;

beforeEach(async () => {
  world = twoSchools();
  await launchApp(world.fake);
});

describe('with no school chosen', () => {
  beforeEach(() => tap('Driver'));

  test('five reports of a code make one request, and no camera stays behind the board', async () => {
    await waitFor(() => expect(device.camera.view).not.toBeNull());
    const { onBarcodeScanned } = device.camera.view!;
    await act(async () => {
      for (let frame = 0; frame < 5; frame++) onBarcodeScanned!({ data: world.code } as never);
    });
    await seeTripBoard();
    expect(world.callsTo('openSession')).toHaveLength(1);
    expect(device.camera.view).toBeNull();
  });

  test('a revoked code is refused once while it stays in view, and the new one works', async () => {
    const fresh = world.fake.seed.regenerateCode(world.bus);
    await scan(world.code);
    await see(INVALID);
    await scan(world.code);
    expect(world.callsTo('openSession')).toHaveLength(1);
    await scan(fresh);
    await seeTripBoard();
  });

  test('the app’s address, printed beside the bus’s code, is passed over', async () => {
    await scan('https://server.test');
    expect(screen.queryByText(/not a bus code/i)).toBeNull();
    await scan(world.code);
    await seeTripBoard();
  });

  test('a code that left the picture and came back is a new scan', async () => {
    world.fake.faults.once('offline');
    await scan(world.code);
    await see(/^No connection/);
    await new Promise((resolve) => setTimeout(resolve, OUT_OF_SIGHT_MS + 100));
    await scan(world.code);
    await seeTripBoard();
  });

  test.each(['https://example.org/menu', '{"t":"driver"}', '42', ''])(
    '%j is not a bus code, and costs no request',
    async (text) => {
      await scan(text);
      await see('This is not a bus code.');
      expect(world.fake.requests).toEqual([]);
    },
  );

  test('a transporter code is named, and not used up', async () => {
    await scan(world.fake.seed.enrolmentQr(world.user));
    await see('This is a transporter code');
    expect(world.fake.requests).toEqual([]);
  });

  test.each(['offline', 'html'] as const)('%s is no connection, not a bad code', async (fault) => {
    world.fake.faults.once(fault);
    await scan(world.code);
    await see(/^No connection/);
    expect(screen.queryByText(INVALID)).toBeNull();
    await tap('Try again');
    await seeTripBoard();
  });

  test('a reply that arrives after Back opens nothing, and its session is closed', async () => {
    const deliver = world.fake.faults.once('held');
    await scan(world.code);
    await see('Checking the code…');
    await tap('Back');
    await act(async () => deliver());
    await waitFor(() => expect(world.callsTo('endSession')).toHaveLength(1));
    await seeWelcome();
  });

  test('a board that cannot be stored is not opened', async () => {
    device.disk.fail('write');
    await scan(world.code);
    await see(/could not be saved on this phone/);
    expect(world.callsTo('endSession')).toHaveLength(1);
    device.disk.mend();
    await tap('Try again');
    await seeTripBoard();
  });

  test('a photo is searched for the bus code, even with the camera denied', async () => {
    device.camera.permission = 'denied';
    await launchApp(world.fake);
    device.camera.photo = ['https://example.org', world.code];
    await tap('Scan from a photo');
    await seeTripBoard();
  });

  test("the picker's copy of a photo is deleted, and an original never", async () => {
    const copy = device.camera.photoUri;
    device.camera.photo = [];
    await tap('Scan from a photo');
    await see(/^No QR code was found/);
    Object.assign(device.camera, { photo: [world.code], photoUri: 'content://media/1' });
    await tap('Scan from a photo');
    await seeTripBoard();
    expect(device.camera.deletedFiles).toEqual([copy]);
  });

  test.each([
    [[], /^No QR code was found/],
    [new Error('Not an image'), /^That photo could not be read/],
    [['hello'], 'This is not a bus code.'],
  ])('a photo holding %j says %s', async (photo, message) => {
    device.camera.photo = photo;
    await tap('Scan from a photo');
    await see(message);
  });
});

describe('with another school chosen', () => {
  beforeEach(async () => {
    await pickSchool('Hillside');
    await tap('Driver');
    await scan(world.otherCode);
    await see('You chose Hillside School. This code is for Bus 3 at Riverbank Academy.');
  });

  test('going on opens the bus and takes its school', async () => {
    await tap('Open this bus');
    await seeTripBoard();
    expect(world.callsTo('endSession')).toEqual([]);
    await tap('Menu');
    await tap(/Exit driver mode/);
    await seeWelcome();
    await see('Riverbank Academy');
  });

  test('declining closes that session, stores none of it, and scans on', async () => {
    await tap('Scan another code');
    await waitFor(() => expect(world.callsTo('endSession')).toHaveLength(1));
    expect(device.disk.contents()).not.toMatch(/Child|Riverbank/);
    expect(device.keychain.items.size).toBe(0);
    await scan(world.code);
    await seeTripBoard();
  });

  test('no other code is taken while the question is open', async () => {
    await scan(world.code);
    expect(world.callsTo('openSession')).toHaveLength(1);
  });
});
