import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import { beeps, SAMPLES_PER_SECOND } from './beeps';
import { wavAddress } from './wav';

/** Android reads it as milliseconds off and on in turn; iOS as the pauses before its fixed pulses. */
const PULSES = Platform.OS === 'ios' ? [0, 800] : [0, 600, 200, 600];

let player: AudioPlayer | undefined;

async function sound(): Promise<void> {
  // Android plays with the ringer off as it is, and setting its mode would need a permission.
  if (Platform.OS === 'ios') await setAudioModeAsync({ playsInSilentMode: true });
  await player?.seekTo(0);
  player ??= createAudioPlayer({ uri: wavAddress(beeps(), SAMPLES_PER_SECOND) });
  player.play();
}

/** Only a browser has anything to prepare. */
export function prepareRinger(): void {}

/** Sounds and vibrates once. The banner is on screen either way, so a failure is let pass. */
export function ring(): void {
  Vibration.vibrate(PULSES);
  sound().catch(() => undefined);
}
