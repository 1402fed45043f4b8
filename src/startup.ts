import { noteFault } from './context/faults';
import { demand } from './domain/refusal';
import { runJob, useSaveWaits } from './features/backup';
import { claimLedger } from './native/claim';
import { databases } from './native/database';
import { devices } from './native/devices';
import { clearLeftovers } from './services/backup/ledgerFile/leftovers';
import { openLedger } from './services/backup/ledgerFile/opening';
import { scheduleDailyCopies } from './services/backup/ledgerFile/schedule';
import type { Watch } from './services/backup/pace';
import { Gate } from './services/gate';

/** Opens the ledger, or refuses by name when it is newer, damaged or open in another tab. */
export async function startLedger(upgrade?: Watch): Promise<Gate> {
  demand(await claimLedger(), 'openElsewhere');
  const ledger = await openLedger({ databases, devices }, upgrade);
  clearLeftovers({ databases, devices }, ledger.repository).catch((error: unknown) =>
    noteFault('clearing leftovers', error),
  );
  scheduleDailyCopies({ databases, devices }, ledger, runJob);
  ledger.repository.onSlowWrite((waiting) => useSaveWaits.setState(waiting));
  return new Gate(ledger.repository, devices);
}
