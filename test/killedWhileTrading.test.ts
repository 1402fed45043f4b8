import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';

import { Dice } from '../src/domain/station/sample/dice';
import { checkMyData } from '../src/services/station/checkData';
import { nodeConnection } from './support/nodeConnection';
import { scratchFolder } from './support/scratchFolder';
import { freshInstall, OWNER, testStation } from './support/station';

const KILLS = 100;

/** Plain JavaScript starts several times quicker than tsx, and the child starts a hundred times. */
function compileChild(folder: string): string {
  const options = `--ignoreConfig --noCheck --module commonjs --target es2022 --rootDir . --outDir`;
  execFileSync(process.execPath, [
    'node_modules/typescript/bin/tsc',
    'test/tradingChild.ts',
    ...options.split(' '),
    folder,
  ]);
  return join(folder, 'test/tradingChild.js');
}

/** Returns the number of steps that the child had acknowledged when it died. */
async function runAndKill(script: string, path: string, first: number, afterMs: number): Promise<number> {
  const child = spawn(process.execPath, [script, path, String(first)], {
    env: { ...process.env, NODE_PATH: resolve('node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  let printed = '';
  child.stdout.on('data', (text) => (printed += text));
  await Promise.race([once(child.stdout, 'data'), closed]);
  await sleep(afterMs);
  child.kill('SIGKILL');
  expect(await closed).toEqual([null, 'SIGKILL']);
  return Number(printed.trim().split('\n').at(-1));
}

const TOTALS = `SELECT (SELECT count(*) FROM orders) AS orders, (SELECT count(*) FROM runs) AS runs,
  (SELECT total(amountCentavos) FROM payments) AS centavos, (SELECT onHand FROM supplies) AS caps,
  (SELECT containersHeld ->> 'gallon' FROM customers) AS held`;

function totalsAfter(steps: number) {
  const [walkIns, deliveries, runs, stops] = [3, 2, 1, 0].map((ahead) => Math.floor((steps + ahead) / 4));
  const refills = walkIns! * 2 + stops! * 3;
  return {
    orders: walkIns! + deliveries!,
    runs,
    centavos: refills * 2500,
    caps: 1000 - refills,
    held: stops! * 2,
  };
}

it(
  `loses nothing acknowledged, and halves or doubles nothing, when killed ${KILLS} times in sales and stops`,
  { timeout: 600_000 },
  async () => {
    const folder = scratchFolder();
    const [script, path] = [compileChild(folder), join(folder, 'ledger.db')];
    const station = await testStation(nodeConnection(path));
    await station.addCustomer();
    await station.repository.close();

    const dice = new Dice(4);
    let acknowledged = 0;
    for (let kill = 0; kill < KILLS; kill++) {
      acknowledged = await runAndKill(script, path, acknowledged, dice.between(0, 25));
      const { call, connection, repository, signIn } = await freshInstall(nodeConnection(path));
      // The step in hand may have been committed just before the kill.
      const [totals] = await connection.query(TOTALS);
      expect([totalsAfter(acknowledged), totalsAfter(acknowledged + 1)]).toContainEqual(totals);
      expect(await connection.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
      await signIn(OWNER);
      expect((await call(checkMyData, undefined)).failed).toEqual([]);
      await repository.close();
    }
    expect(acknowledged).toBeGreaterThanOrEqual(KILLS);
  },
);
