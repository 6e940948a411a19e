import { Platform, Vibration } from 'react-native';
import { device } from '../../../test/device';
import { RING_EVERY_MS, startAlarm } from './alarm';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rings from the start of its sound each time, keeps its rhythm across screens, and stops', async () => {
  const motor = jest.spyOn(Vibration, 'vibrate').mockClear();
  let stop = startAlarm();
  await jest.advanceTimersByTimeAsync(1000);
  stop();
  stop = startAlarm();
  await jest.advanceTimersByTimeAsync(1000);
  expect(device.speaker.played).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(RING_EVERY_MS);
  stop();
  await jest.advanceTimersByTimeAsync(3 * RING_EVERY_MS);
  expect(device.speaker.played).toHaveLength(2);
  expect(motor).toHaveBeenCalledTimes(2);
  expect(device.speaker.mode).toEqual(Platform.OS === 'ios' ? { playsInSilentMode: true } : null);

  // expo-audio takes a "data:audio/" address on both phones.
  const [kind, base64] = device.speaker.played[0]!.split(',');
  const wav = Buffer.from(base64!, 'base64');
  expect(kind).toBe('data:audio/wav;base64');
  expect(wav.toString('latin1', 0, 44)).toMatch(/^RIFF.{4}WAVEfmt .{20}data.{4}$/s);
  expect([wav.readUInt32LE(4), wav.readUInt32LE(40)]).toEqual([wav.length - 8, wav.length - 44]);
  expect(wav.readUInt32LE(40)).toBe(wav.readUInt32LE(28));
});
