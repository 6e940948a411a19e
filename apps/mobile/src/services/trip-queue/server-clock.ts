export interface PhoneClocks {
  /** The time of day, which the user or the network may change at any moment. */
  wall(): number;
  /** Never set, but it may stand still while the phone sleeps. */
  steady(): number;
}

/** Two clocks that drift apart by more than this between readings were not both just ticking. */
const JUMP_MS = 2000;

/** The server's time, as well as the phone can tell it: its own clock plus a known offset. */
export class ServerClock {
  private offset = 0;
  private awake = true;
  private last: { wall: number; steady: number };

  constructor(
    readonly phone: PhoneClocks,
    private readonly onOffset: (offset: number) => void,
  ) {
    this.last = { wall: phone.wall(), steady: phone.steady() };
  }

  now(): number {
    const reading = { wall: this.phone.wall(), steady: this.phone.steady() };
    const jump = reading.wall - this.last.wall - (reading.steady - this.last.steady);
    this.last = reading;
    // In the background a jump forward looks just like sleep, which is far more common.
    if (jump < -JUMP_MS || (jump > JUMP_MS && this.awake)) this.shift(-jump);
    return reading.wall + this.offset;
  }

  /** Takes up a stored offset. It cannot be earlier now than when the server last spoke. */
  restore(offset: number, lastServerTime: string | undefined): void {
    this.offset = offset;
    if (lastServerTime) this.observe(lastServerTime, Infinity);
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
    const age = this.now() - Date.parse(serverTime);
    if (age < 0) this.shift(-age);
    else if (age > maxAge) this.shift(maxAge - age);
  }

  private shift(by: number): void {
    this.offset += Math.round(by);
    this.onOffset(this.offset);
  }
}
