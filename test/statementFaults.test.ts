import { describe, expect, it } from 'vitest';

import type { Connection } from '../src/data/connection';
import { saveSale } from '../src/services/orders/sales';
import { checkMyData } from '../src/services/station/checkData';
import { catalogue } from './catalogue';
import { stageFor } from './catalogue/example';
import { smallStage } from './catalogue/stage';
import { fingerprint, watchedConnection } from './support/watchedConnection';

/** The two states that SQLite can be in after a failed statement. */
const FAULTS: Record<string, (real: Connection) => Promise<unknown>> = {
  'disk I/O error': async () => 'The transaction stays open.',
  'database or disk is full': (real) => real.execute('ROLLBACK').catch(() => 'None was open yet.'),
};

const { entries } = await catalogue();
// The sample repeats the same statements for each of its days, so its later ones are tried at intervals.
const nextAfter = (position: number) => (position < 30 ? position + 1 : position * 2);

describe('a failure at any statement', () => {
  it.each(entries.filter(({ useCase }) => useCase.kind === 'command'))(
    'of $name is reported and saves nothing, and the same call then works',
    async (entry) => {
      const { real, connection, watching } = watchedConnection();
      const stage = await stageFor(entry, connection);
      const input = await entry.prepare(stage);
      const before = { rows: await fingerprint(real), profileId: stage.gate.profileId, commits: 0 };
      let commits = 0;
      stage.gate.onCommit(() => commits++);

      for (let position = 0; ; position = nextAfter(position)) {
        for (const [message, strike] of Object.entries(FAULTS)) {
          let sent = 0;
          const outcome = await watching(
            async () => {
              if (sent++ !== position) return;
              await strike(real);
              throw new Error(message);
            },
            () =>
              stage.call(entry.useCase, input).then(
                () => 'saved',
                (error: Error) => error.message,
              ),
          );
          const after = { rows: await fingerprint(real), profileId: stage.gate.profileId, commits };
          if (sent <= position) {
            expect([outcome, commits]).toEqual(['saved', 1]);
            expect(after.rows).not.toBe(before.rows);
            return;
          }
          expect({ position, outcome, ...after }).toEqual({ position, outcome: message, ...before });
        }
      }
    },
  );
});

describe('a database that really cannot grow', () => {
  it('refuses the sale that does not fit, keeps the others, and goes on once there is room', async () => {
    const { call, connection, latest, ticket } = await smallStage();
    await connection.query('PRAGMA max_page_count = 1');
    let [lastSaved, sale] = [await latest('orders'), ticket()];
    const sellUntilFull = async () => {
      for (let tries = 0; tries < 1000; tries++, sale = ticket())
        lastSaved = (await call(saveSale, sale)).order.id;
    };
    await expect(sellUntilFull()).rejects.toThrow('disk is full');
    expect(await latest('orders')).toBe(lastSaved);
    await connection.query('PRAGMA max_page_count = 100000');
    expect((await call(saveSale, sale)).order.id).toBe(lastSaved + 1);
    expect((await call(checkMyData, undefined)).failed).toEqual([]);
  });
});
