import type { RouteName } from './router';

/**
 * `lost_reply` and `held` let the request take effect, then lose its reply or keep it until the
 * fault is lifted. The others stop it first. `timeout` answers nothing until the caller gives up.
 */
export type Fault =
  'offline' | 'timeout' | 'lost_reply' | 'held' | 'html' | 'locked' | 401 | 403 | 426 | 429 | 500;

interface Switch {
  fault: Fault;
  route: RouteName | undefined;
  once: boolean;
  lifted: Promise<void>;
}

/** Each setter returns the function that lifts its fault. The oldest matching switch applies. */
export class Faults {
  private readonly switches = new Set<Switch>();
  private readonly lifts = new Set<() => void>();

  once(fault: Fault, route?: RouteName): () => void {
    return this.set(fault, route, true);
  }

  until(fault: Fault, route?: RouteName): () => void {
    return this.set(fault, route, false);
  }

  liftAll(): void {
    for (const lift of this.lifts) lift();
  }

  /** The fault that a request to this route meets, if any. A `once` fault is then used up. */
  take(route: RouteName): Pick<Switch, 'fault' | 'lifted'> | undefined {
    const met = [...this.switches].find((set) => (set.route ?? route) === route);
    if (met?.once) this.switches.delete(met);
    return met;
  }

  private set(fault: Fault, route: RouteName | undefined, once: boolean): () => void {
    let release: () => void;
    const lifted = new Promise<void>((resolve) => (release = resolve));
    const added = { fault, route: route ?? (fault === 'locked' ? 'signIn' : route), once, lifted };
    const lift = (): void => {
      this.switches.delete(added);
      this.lifts.delete(lift);
      release();
    };
    this.switches.add(added);
    this.lifts.add(lift);
    return lift;
  }
}
