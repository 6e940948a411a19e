import dayjs from 'dayjs';
import type { ResultPromise } from 'execa';
import { readTour, type Tour } from '../../e2e/support/demo';
import { Driver } from '../../e2e/support/driver';
import { startCli } from '../lib/built-cli';

const SETTABLE_CLOCK = new URL('settable-clock.js', import.meta.url);

/** Next Monday. */
const DAY = dayjs().day(8).format('YYYY-MM-DD');

const momentAt = (time: string): Date => dayjs(`${DAY} ${time}`).toDate();

/** The demo on a clock that can be set. */
export class SchoolDay {
  private constructor(
    private readonly demo: ResultPromise,
    readonly tour: Tour,
  ) {}

  static async open(folder: string, time: string): Promise<SchoolDay> {
    const demo = startCli(['demo', '--port', '0', '--data', folder], {
      env: {
        NODE_OPTIONS: `--import=${SETTABLE_CLOCK.href}`,
        START_AT: `${momentAt(time).getTime()}`,
      },
      ipc: true,
    });
    return new SchoolDay(demo, await readTour(demo));
  }

  /** Moves the clock on to a time such as "07:15", and returns it. */
  async at(time: string): Promise<Date> {
    const moment = momentAt(time);
    await Promise.all([this.demo.getOneMessage?.(), this.demo.sendMessage?.(moment.getTime())]);
    return moment;
  }

  async close(): Promise<void> {
    this.demo.kill();
    await this.demo;
  }

  async driver(number: string): Promise<Driver> {
    const { api } = this.tour;
    const [school] = (await api.account.read()).schools;
    const buses = school ? await api.fleet.buses(school.id) : [];
    const bus = buses.find((each) => each.number === number);
    if (!bus) throw new Error(`The demo has no Bus ${number}.`);
    return Driver.scan(api, (await api.fleet.generateCode(bus.id)).qr);
  }
}
