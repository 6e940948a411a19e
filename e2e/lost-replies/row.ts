import type { Phone, SeededSchool } from '../support';
import type { OwnSchool } from '../support/past';
import type { ServerAddress } from '../support/server';

export interface Scene {
  server: ServerAddress;
  /** With Bus 7, its 20 children and a transporter. */
  school: SeededSchool;
  /** A fresh install, on Welcome. */
  phone: Phone;
  /** Runs `act`, and waits until the server has accepted the row's call and its reply is lost. */
  losingReply(act: () => Promise<unknown>): Promise<void>;
}

/** One changing call. `play` checks what the user is told, and that the call had one effect. */
export interface Row {
  /** As in the OpenAPI document, such as `POST /buses/{busId}/driver-code`. */
  route: string;
  outcome: string;
  /** For a scene that the shared server cannot set. */
  ownServer?(): Promise<OwnSchool>;
  play(scene: Scene): Promise<void>;
}
