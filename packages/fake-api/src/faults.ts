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

  /** The switch that a request to this route trips, if any. */
  trip(route: RouteName): Pick<Switch, 'fault' | 'lifted'> | undefined {
    const tripped = [...this.switches].find((set) => (set.route ?? route) === route);
    if (tripped?.once) this.switches.delete(tripped);
    return tripped;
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
