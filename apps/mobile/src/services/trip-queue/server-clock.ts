import { MINUTE_MS } from '@school-transport/rules';
import { z } from 'zod';
import type { ClockDoubt } from './entry';

export interface PhoneClocks {
  /** The time of day, which the user or the network may change at any moment. */
  wall(): number;
  /** Never set, but it may stand still while the phone sleeps. */
  steady(): number;
}

/** What is stored of the clock. `resets` is as in `ClockDoubt`. */
export const clockSettingSchema = z.object({ offset: z.number(), resets: z.int() });
export type ClockSetting = z.infer<typeof clockSettingSchema>;

/** The server has given the time: it is `now`, and the phone's clock was `error` ms behind. */
export interface Contact {
  now: number;
  error: number;
  resets: number;
}

interface Listener {
  onSetting(setting: ClockSetting): void;
  /** The first contact since the clock may have changed. */
  onContact(contact: Contact): void;
}

/** If the wall clock and the steady clock move apart by more than this, the time was changed. */
const JUMP_MS = 2000;
/** A clock that is out by less is not worth correcting a tap for. */
export const CLOSE_ENOUGH_MS = MINUTE_MS;

/** The server's time, as well as the phone can tell it: its own clock plus a known offset. */
export class ServerClock {
  private offset = 0;
  private resets = 0;
  private heardAt = 0;
  /** The clock cannot have changed unnoticed since the server last gave the time. */
  private isChecked = false;
  private awake = true;
  private last: { wall: number; steady: number };

  constructor(
    readonly phone: PhoneClocks,
    private readonly listener: Listener,
  ) {
    this.last = { wall: phone.wall(), steady: phone.steady() };
  }

  /** What to store with a tap made now, if the clock is unchecked. */
  get doubt(): ClockDoubt | undefined {
    return this.isChecked ? undefined : { after: this.heardAt, resets: this.resets };
  }

  now(): number {
    const clocks = { wall: this.phone.wall(), steady: this.phone.steady() };
    const jump = clocks.wall - this.last.wall - (clocks.steady - this.last.steady);
    this.last = clocks;
    // In the background a jump forward looks just like sleep, which is far more common.
    if (jump > JUMP_MS && !this.awake) this.isChecked = false;
    else if (Math.abs(jump) > JUMP_MS) this.shift(-jump);
    return clocks.wall + this.offset;
  }

  /** Loads a stored setting. It cannot now be earlier than the last contact or the last tap. */
  restore({ offset, resets }: ClockSetting, heardAt: number, lastTapAt: number): void {
    this.offset = offset;
    this.resets = resets;
    this.heardAt = heardAt;
    const behind = Math.max(heardAt, lastTapAt) - this.now();
    if (behind > CLOSE_ENOUGH_MS) this.reset(behind);
    else if (behind > 0) this.shift(behind);
  }

  /** Moves a clock that is known to be wrong to a better guess. */
  reset(by: number): void {
    this.resets++;
    this.isChecked = false;
    this.shift(by);
  }

  setAwake(awake: boolean): void {
    this.now();
    this.awake = awake;
  }

  /** Runs a request and sets the clock by its reply. */
  async setBy<Reply extends { serverTime: string }>(request: () => Promise<Reply>): Promise<Reply> {
    const { wall, steady } = this.phone;
    const sent = { wall: wall(), steady: steady() };
    const reply = await request();
    this.observe(reply.serverTime, Math.max(wall() - sent.wall, steady() - sent.steady));
    return reply;
  }

  /** Moves the clock as little as it takes to agree with a server time up to `maxAge` old. */
  observe(serverTime: string, maxAge: number): void {
    const before = this.now();
    this.heardAt = Date.parse(serverTime);
    const now = Math.min(Math.max(before, this.heardAt), this.heardAt + maxAge);
    const { resets, isChecked } = this;
    this.isChecked = true;
    this.resets = 0;
    // The taps are corrected first: once the offset is stored, their error is unknown.
    if (!isChecked) this.listener.onContact({ now, error: now - before, resets });
    if (now !== before || resets > 0) this.shift(now - before);
  }

  private shift(by: number): void {
    this.offset += Math.round(by);
    this.listener.onSetting({ offset: this.offset, resets: this.resets });
  }
}
