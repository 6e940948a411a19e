import { FakeAppState } from './fakes/app-state';
import { FakeCamera } from './fakes/camera';
import { FakeNetInfo } from './fakes/net-info';
import { FakeSpeaker } from './fakes/speaker';
import { FakeStorage } from './fakes/storage';

let run = 0;

/** The phone under the app. It keeps its state across a relaunch and is new for every test. */
export const device = {
  disk: new FakeStorage(),
  keychain: new FakeStorage(),
  camera: new FakeCamera(),
  netInfo: new FakeNetInfo(),
  speaker: new FakeSpeaker(),
  appState: new FakeAppState(),
  languages: ['en'],
};

/** A gate for the app's current run: once that run is killed, whatever awaits it stops for good. */
export function lifeOfThisRun() {
  const mine = run;
  return () => (mine === run ? Promise.resolve() : new Promise<void>(() => {}));
}

export function endRun() {
  run += 1;
  device.netInfo.forgetListeners();
  device.appState.forgetListeners();
}

export function resetDevice() {
  device.languages = ['en'];
  [device.disk, device.keychain, device.camera, device.netInfo, device.speaker].forEach((part) =>
    part.reset(),
  );
}
