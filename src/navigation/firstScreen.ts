import { readAhead } from '../context/LedgerProvider';
import type { Gate } from '../services/gate';
import { overview } from '../services/insights/dashboard';
import { stationAndProfiles } from '../services/station/station';

/** Reads what decides the first screen. An owner's figures are then read while the tabs are being drawn. */
export async function readFirstScreen(gate: Gate): Promise<void> {
  const known = await readAhead(gate, stationAndProfiles);
  const role = known?.profiles.find(({ id }) => id === gate.profileId)?.role;
  if (role === 'owner') void readAhead(gate, overview);
}
