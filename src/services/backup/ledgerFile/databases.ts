import type { Connection } from '../../../data/connection';
import type { OnProgress } from '../../../data/upgrades/step';
import type { Devices } from '../../devices';

export const LEDGER = 'ledger.db';

/** The device's SQLite databases, by name. */
export interface Databases {
  /** There all connections share one thread and SQLite keeps no log, so a long statement holds up the counter. */
  inBrowser: boolean;
  /** A browser looks its files over as it starts, and marks any damage. This waits for that. */
  started?(): Promise<unknown>;
  /** Makes an empty one when there is none. */
  open(name: string): Promise<Connection>;
  /**
   * By SQLite's own backup. A plain copy of the file would miss what is still in its log. A browser awaits `step`
   * between its parts, and the source can be used meanwhile.
   */
  copy(from: Connection, to: string, step?: OnProgress): Promise<void>;
  /** For one that is closed. Does nothing when there is none. */
  remove(name: string): Promise<void>;
  /** Moves one that is closed, however damaged, to this path in app storage. */
  setAside(name: string, path: string): Promise<void>;
}

export interface Storage {
  databases: Databases;
  devices: Devices;
}
