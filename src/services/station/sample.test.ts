import { describe, expect, it } from 'vitest';

import { freshInstall, refusal, testStation } from '../../../test/support/station';
import { COLLECTIONS } from '../../domain/records';
import { listDebtors } from '../customers/customers';
import { overview } from '../insights/dashboard';
import { listMaintenance } from '../maintenance/maintenance';
import { waitingOrders } from '../runs/planning';
import { openRuns } from '../runs/sheets';
import { leaveSample, openSample } from './sample';
import { setUpStation, stationAndProfiles } from './station';

async function sampleAt(time: string) {
  const app = await freshInstall();
  app.setClock(time);
  await app.call(openSample, undefined);
  return app;
}

describe('the sample station', () => {
  it.each(['2027-01-15T14:00', '2027-02-01T00:00', '2027-02-28T23:59'])(
    'opens as the owner with work under way, and nothing in the future, at %s',
    async (time) => {
      const { call, connection, devices, repository } = await sampleAt(time);
      expect((await call(stationAndProfiles, undefined)).station?.sample).toBe(true);
      expect((await call(overview, undefined)).salesToday.centavos).toBeGreaterThan(0);
      const runs = await call(openRuns, undefined);
      expect(runs.map(({ run }) => run.status).sort()).toEqual(['active', 'done', 'planned']);
      expect((await call(waitingOrders, undefined)).length).toBeGreaterThan(5);
      expect((await call(listDebtors, undefined)).length).toBeGreaterThan(5);
      const supplies = await repository.read(({ records }) => records.all('supplies'));
      const low = supplies.filter((supply) => supply.onHand <= supply.reorderLevel);
      expect(low.map(({ name, onHand }) => [name, onHand > 0])).toEqual([['Seals', true]]);
      const items = await call(listMaintenance, undefined);
      expect(items.map(({ urgency }) => urgency)).toEqual(['soon', 'fine', 'fine', 'fine']);
      const late =
        'SELECT at FROM payments WHERE at > ?1 UNION SELECT createdAt FROM orders WHERE createdAt > ?1';
      expect(await connection.query(late, [devices.now().toISOString()])).toEqual([]);
    },
  );

  it('is the same every time', async () => {
    const orders = async () => (await sampleAt('2027-01-15T14:00')).connection.query('SELECT * FROM orders');
    expect(await orders()).toEqual(await orders());
  });

  it('is left without a trace, even by nobody, and a real station can then be set up', async () => {
    const { call, connection, gate } = await sampleAt('2027-01-15T14:00');
    gate.signOut();
    await call(leaveSample, undefined);
    for (const table of COLLECTIONS) expect(await connection.query(`SELECT id FROM ${table}`)).toEqual([]);
    await call(setUpStation, { name: 'Real' });
    expect((await call(stationAndProfiles, undefined)).station).toEqual({ name: 'Real', sample: false });
  });

  it('signs out when it is left', async () => {
    const { call, gate } = await sampleAt('2027-01-15T14:00');
    await call(leaveSample, undefined);
    expect(gate.profileId).toBeUndefined();
  });

  it('neither replaces nor clears a real station', async () => {
    const { call } = await testStation();
    await expect(call(openSample, undefined)).rejects.toMatchObject(refusal('alreadySetUp'));
    await expect(call(leaveSample, undefined)).rejects.toMatchObject(refusal('notASample'));
    expect((await call(stationAndProfiles, undefined)).station?.name).toBe('Test Station');
  });
});
