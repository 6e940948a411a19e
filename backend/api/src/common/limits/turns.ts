interface Line {
  running: number;
  waiting: (() => void)[];
}

/** Runs only so many jobs of one key at once. The others wait, in order. */
export class Turns {
  private readonly lines = new Map<string, Line>();

  constructor(private readonly atOnce: number) {}

  async take<T>(key: string, job: () => Promise<T>): Promise<T> {
    const line = this.lines.get(key) ?? { running: 0, waiting: [] };
    this.lines.set(key, line);
    if (line.running < this.atOnce) line.running++;
    else await new Promise<void>((start) => line.waiting.push(start));
    try {
      return await job();
    } finally {
      const startNext = line.waiting.shift();
      if (startNext) startNext();
      else if (--line.running === 0) this.lines.delete(key);
    }
  }
}
