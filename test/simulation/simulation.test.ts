import { describe, expect, it } from 'vitest';

import { dayOf } from '../../src/domain/days';
import { Refusal } from '../../src/domain/refusal';
import { Dice } from '../../src/domain/station/sample/dice';
import { exportBackup } from '../../src/services/backup/exporting';
import { previewRestore, restoreBackup } from '../../src/services/backup/restoring';
import { overview } from '../../src/services/insights/dashboard';
import { drawerNow } from '../../src/services/money/drawer/closing';
import { checkMyData } from '../../src/services/station/checkData';
import { findUseCases } from '../catalogue/useCases';
import { freshInstall } from '../support/station';
import { drawerOf } from './areas/drawer';
import { sum } from './books';
import { DRIVERS, GOODS, OWNER, STAFF, SUPPLIES } from './picker';
import { expectedFigures, expectedRows, storedRows } from './statement';
import { newAuditor, workload } from './workload';

const STEPS = 800;
/** Set SIMULATION_SEEDS to a larger number for a longer search. */
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 4) }, (_, index) => index + 1);
/** The auditor has no entry for these, because they move no money, stock or containers. */
const NO_ENTRY = ['setUpStation', 'saveProfile', 'saveMaintenanceItem', 'enterRemittance'];
const MANILA_MS = 8 * 3_600_000;

const useCases = await findUseCases();

class Simulation {
  readonly auditor = newAuditor();
  readonly accepted = new Set<string>();
  private time = Date.parse('2027-01-29T08:00:00+08:00');

  constructor(public app: Awaited<ReturnType<typeof freshInstall>>) {}

  pass(seconds: number) {
    this.time += seconds * 1000;
    this.app.setClock(new Date(this.time + MANILA_MS).toISOString().slice(0, 19));
    this.auditor.now = { day: dayOf(new Date(this.time)), at: new Date(this.time).toISOString() };
  }

  async perform(name: string, input: unknown) {
    const output = (await this.app.call(useCases.get(name)!, input)) as
      { changeCentavos?: number } | undefined;
    this.accepted.add(name);
    const enter = this.auditor[name as never] as (input: unknown, output: unknown) => unknown;
    if (!NO_ENTRY.includes(name))
      expect(output?.changeCentavos, 'change').toBe(enter.call(this.auditor, input, output));
    drawerOf(this.auditor).follow(name, input as never, this.app.gate.profileId);
  }

  async setUp() {
    this.pass(0);
    await this.perform('setUpStation', { name: 'Simulated' });
    for (const [index, role] of ['staff', 'driver', 'driver'].entries())
      await this.perform('saveProfile', { name: `Person ${index}`, role });
    for (const product of GOODS) await this.perform('saveProduct', product);
    for (const name of ['Ana', 'Ben', 'Cora']) await this.perform('saveCustomer', { name });
    await this.perform('saveMaintenanceItem', {
      name: 'Filter',
      kind: 'filter',
      intervalDays: 30,
      start: { day: '2027-01-01' },
    });
    for (const supply of SUPPLIES) await this.perform('saveSupply', supply);
    await this.perform('closeDay', { floatCentavos: 50000, countedCentavos: 50000 });
  }

  async moveToNewTablet() {
    const { path } = await this.app.call(exportBackup, {});
    const source = (await this.app.devices.files.open(path))!;
    this.app = await freshInstall();
    this.pass(60);
    const { bundle } = await this.app.call(previewRestore, { source });
    await this.app.call(restoreBackup, { bundle });
  }

  async audit(after: string) {
    const { call, connection, signIn } = this.app;
    await signIn(OWNER);
    const [stored, expected] = [await storedRows((sql) => connection.query(sql)), expectedRows(this.auditor)];
    // Comparing as text first is many times quicker than a deep comparison at every step.
    for (const [table, rows] of Object.entries(expected)) {
      const [got, wanted] = [stored[table as 'orders'], rows].map((each) =>
        each.map((row) => JSON.stringify(row)),
      );
      if (got.join() === wanted.join()) continue;
      const only = (these: string[], those: string[]) => these.filter((row) => !those.includes(row));
      throw new Error(`${table} has ${only(got, wanted)} and not ${only(wanted, got)} after ${after}`);
    }
    const handIns = await connection.query<{ id: number; cash: number }>(
      "SELECT id, handIn ->> 'cashCentavos' AS cash FROM runs WHERE handIn IS NOT NULL",
    );
    drawerOf(this.auditor).handIns = new Map(handIns.map(({ id, cash }) => [id, cash]));
    const figures = Object.entries(expectedFigures(this.auditor)).map(([name, centavos]) => [
      name,
      { centavos },
    ]);
    expect(await call(overview, undefined), after).toMatchObject(Object.fromEntries(figures));
    await this.auditDrawer(after);
  }

  /** Money in − money out = drawer + with drivers + e-wallet + taken out ± counted differences. */
  async auditDrawer(after: string) {
    const drawer = drawerOf(this.auditor);
    const { last, owner, withDrivers } = await this.app.call(drawerNow, undefined);
    const expected = last!.leftCentavos + sum(owner!.lines, ({ centavos }) => centavos);
    expect(expected, `the drawer after ${after}`).toBe(drawer.expected);
    const [{ ewallet, takenAtCloses, over, enteredLater }] = await this.app.connection.query<
      Record<string, number>
    >(
      `SELECT * FROM
         (SELECT total(ewalletCentavos) AS ewallet, total(countedCentavos) AS enteredLater FROM sums WHERE voided IS NULL),
         (SELECT total(countedCentavos - leftCentavos) AS takenAtCloses, total(countedCentavos - expectedCentavos) AS over
          FROM closes)`,
    );
    const held = expected + sum(withDrivers, ({ centavos }) => centavos) + ewallet;
    const differences = over - enteredLater + drawer.wronglyExpected;
    expect(held + takenAtCloses + drawer.takenByOwner - differences, `all money after ${after}`).toBe(
      drawer.net,
    );
  }
}

describe('random work by every role', () => {
  it.each(SEEDS)(
    'agrees with an independent auditor at every step, and across a restore (seed %i)',
    async (seed) => {
      const dice = new Dice(seed);
      const simulation = new Simulation(await freshInstall());
      const nextWork = () => workload(dice, simulation.app.connection, () => simulation.auditor.now.day);
      await simulation.setUp();
      for (let step = 1; step <= STEPS; step++) {
        simulation.pass(dice.chance(0.01) ? 20 * 3600 : dice.between(1, 90));
        const { name, move } = await nextWork().next();
        if (move) {
          const [usual, input] = move;
          const label = `step ${step}: ${name} ${JSON.stringify(input)}`;
          await simulation.app.signIn(dice.chance(0.85) ? usual : dice.pick([OWNER, STAFF, ...DRIVERS]));
          await simulation.perform(name, input).catch((error: unknown) => {
            // Every id here is real, so "not found" would mean that the app failed to load a record.
            if (!(error instanceof Refusal) || error.reason === 'notFound')
              throw new Error(label, { cause: error });
          });
          await simulation.audit(label);
        }
        if (step % (STEPS / 4) === 0) {
          await simulation.app.signIn(OWNER);
          await simulation.moveToNewTablet();
          await simulation.audit(`the restore after step ${step}`);
          expect((await simulation.app.call(checkMyData, undefined)).failed).toEqual([]);
        }
      }
      const neverAccepted = nextWork().names.filter((name) => !simulation.accepted.has(name));
      expect(neverAccepted.length, `never accepted: ${neverAccepted}`).toBeLessThanOrEqual(4);
    },
  );
});
