import { demand } from './domain/refusal';
import { claimLedger } from './native/claim';
import { databases } from './native/database';
import { devices } from './native/devices';
import { openLedger } from './services/backup/ledgerFile/opening';
import { scheduleDailyCopies } from './services/backup/ledgerFile/schedule';
import { Gate } from './services/gate';

/** Opens the ledger, or refuses by name when it is newer, damaged or open in another tab. */
export async function startLedger(): Promise<Gate> {
  demand(await claimLedger(), 'openElsewhere');
  const ledger = await openLedger({ databases, devices });
  scheduleDailyCopies({ databases, devices }, ledger);
  return new Gate(ledger.repository, devices);
}
