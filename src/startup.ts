import { openRepository } from './data/repository';
import { demand } from './domain/refusal';
import { claimLedger } from './native/claim';
import { openDatabase } from './native/database';
import { devices } from './native/devices';
import { Gate } from './services/gate';

/** Opens the ledger, or refuses by name when it is newer, damaged or open in another tab. */
export async function startLedger(): Promise<Gate> {
  demand(await claimLedger(), 'openElsewhere');
  return new Gate(await openRepository(await openDatabase('ledger.db')), devices);
}
