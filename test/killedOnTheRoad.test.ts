import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';

import { Dice } from '../src/domain/station/sample/dice';
import { acceptReport } from '../src/services/phone/receiving';
import { sendRun } from '../src/services/phone/sending';
import { addStops } from '../src/services/runs/planning';
import { runDetail } from '../src/services/runs/sheets';
import { asPhone, pairedPhone } from './support/driversPhone';
import { nodeConnection } from './support/nodeConnection';
import { scratchFolder } from './support/scratchFolder';
import { DRIVER, freshInstall, testStation } from './support/station';

const [KILLS, STOPS] = [15, 90];

it(
  `a phone loses no mark when killed ${KILLS} times while it takes passes, marks and reports`,
  { timeout: 300_000 },
  async () => {
    const folder = scratchFolder();
    const [script, path, passesPath] = ['child.js', 'phone.db', 'passes.json'].map((name) =>
      join(folder, name),
    ) as [string, string, string];
    await build({
      entryPoints: ['test/drivingChild.ts'],
      bundle: true,
      platform: 'node',
      external: ['better-sqlite3'],
      outfile: script,
    });

    const tablet = await testStation();
    const orderFor = async (house: number) => tablet.order(await tablet.addCustomer(`House ${house}`), 1);
    const runId = await tablet.plan([await orderFor(0)]);
    const first = await pairedPhone(tablet, DRIVER, nodeConnection(path));
    const passes = [await tablet.call(sendRun, runId)];
    while (passes.length < STOPS) {
      await tablet.call(addStops, { runId, orderIds: [(await orderFor(passes.length)).id] });
      passes.push(await tablet.call(sendRun, runId));
    }
    writeFileSync(passesPath, JSON.stringify(passes));
    await first.scan(passes[0]!);
    await first.repository.close();

    const dice = new Dice(12);
    let delivered = 0;
    for (let kill = 0; kill < KILLS && delivered < STOPS - 20; kill++) {
      const env = { ...process.env, NODE_PATH: resolve('node_modules') };
      const child = spawn(process.execPath, [script, path, passesPath], {
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const closed = once(child, 'close');
      let printed = '';
      child.stdout.on('data', (text) => (printed += text));
      // Once it has done a stop, so that a slow machine still gets somewhere.
      while (printed.split('\n').length < 3 && child.exitCode === null) await sleep(1);
      await sleep(dice.between(0, 30));
      child.kill('SIGKILL');
      expect(await closed).toEqual([null, 'SIGKILL']);

      const phone = asPhone(await freshInstall(nodeConnection(path)));
      await phone.signIn(DRIVER);
      const { progress } = await phone.sheet();
      // The stop in hand may have been committed just before the kill.
      expect([0, 1]).toContain(progress.delivered - Number(printed.trim().split('\n').at(-1)));
      ({ delivered } = progress);
      await tablet.call(acceptReport, { text: await phone.report() });
      const expected = (await tablet.call(runDetail, runId)).progress.cashCentavos;
      expect([progress.cashCentavos, expected]).toEqual([delivered * 2500, delivered * 2500]);
      await phone.repository.close();
    }
    expect(delivered).toBeGreaterThanOrEqual(KILLS);
  },
);
