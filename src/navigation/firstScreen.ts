import { readAhead } from '../context/LedgerProvider';
import { may } from '../domain/people/permissions';
import type { Gate } from '../services/gate';
import { overview } from '../services/insights/dashboard';
import { listProducts } from '../services/inventory/products';
import { stationAndProfiles } from '../services/station/station';

/** Reads what decides the first screen. The figures and the products are then read while the tabs are being drawn. */
export async function readFirstScreen(gate: Gate): Promise<void> {
  const known = await readAhead(gate, stationAndProfiles);
  const role = known?.profiles.find(({ id }) => id === gate.profileId)?.role;
  if (may(role, 'manage')) void readAhead(gate, overview);
  if (may(role, 'counter')) void readAhead(gate, listProducts);
}
