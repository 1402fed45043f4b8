import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { nodeConnection } from '../../test/support/nodeConnection';
import { refusal } from '../../test/support/station';
import { migrate, storedVersion } from './migrations';
import { Queue } from './queue';
import { openRepository } from './repository';
import type { Store } from './store';

const add = (store: Store, id: number) =>
  store.records.save('profiles', [{ id, name: `Profile ${id}`, role: 'staff', active: true }]);
const ids = async (store: Store) => (await store.records.all('profiles')).map(({ id }) => id);
const pause = () => new Promise((resolve) => setTimeout(resolve, 1));

describe('the queue', () => {
  it('starts each job after the one before has ended, even in failure', async () => {
    const queue = new Queue();
    const events: string[] = [];
    const job = (name: string) => async () => {
      events.push(`${name} starts`);
      await pause();
      events.push(`${name} ends`);
      if (name === 'a') throw new Error('failed');
    };
    const results = await Promise.allSettled([queue.run(job('a')), queue.run(job('b'))]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(events).toEqual(['a starts', 'a ends', 'b starts', 'b ends']);
  });
});

describe('the repository', () => {
  it('keeps a failed write out of overlapping reads and writes, and tells listeners only of commits', async () => {
    const repository = await openRepository(nodeConnection());
    let commits = 0;
    repository.onCommit(() => commits++);
    const [, seen] = await Promise.allSettled([
      repository.write(async (store) => {
        await add(store, 1);
        await pause();
        throw new Error('failed');
      }),
      repository.read(ids),
      repository.write((store) => add(store, 2)),
    ]);
    expect(seen).toMatchObject({ value: [] });
    expect([await repository.read(ids), commits]).toEqual([[2], 1]);
  });

  it('tells of a write that is kept waiting, and not of a quick one', async () => {
    const repository = await openRepository(nodeConnection());
    const told: boolean[] = [];
    repository.onSlowWrite((waiting) => told.push(waiting));
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    await repository.write((store) => add(store, 1));
    void repository.read(() => vi.advanceTimersByTimeAsync(1000));
    await repository.write((store) => add(store, 2));
    expect(told).toEqual([false, true, false]);
  });

  it('rolls back a write whose reference is broken at commit, also after a failed replace', async () => {
    const repository = await openRepository(nodeConnection());
    await expect(repository.replace(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
    const orphan = repository.write(async (store) => {
      await add(store, 1);
      await store.records.save('runs', [
        { id: 1, driverId: 9, date: '2027-01-15', status: 'planned', stops: [] },
      ]);
    });
    await expect(orphan).rejects.toThrow('FOREIGN KEY');
    expect(await repository.read(ids)).toEqual([]);
  });
});

describe('migrations', () => {
  const steps = ['CREATE TABLE second (x)', 'CREATE TABLE third (x)'];
  const added = "SELECT name FROM sqlite_schema WHERE name IN ('second', 'third') ORDER BY name";

  async function atVersionOne() {
    const connection = nodeConnection();
    await migrate(connection, [], 1);
    return connection;
  }

  it('run each step once, in order', async () => {
    const connection = await atVersionOne();
    await migrate(connection, steps, 3);
    await migrate(connection, steps, 3);
    expect(await storedVersion(connection)).toBe(3);
    expect(await connection.query(added)).toEqual([{ name: 'second' }, { name: 'third' }]);
  });

  it('stop at the last whole step when one fails, and go on from there', async () => {
    const connection = await atVersionOne();
    await expect(migrate(connection, [steps[0]!, `${steps[1]}; NOT SQL`], 3)).rejects.toThrow();
    expect([await storedVersion(connection), await connection.query(added)]).toEqual([
      2,
      [{ name: 'second' }],
    ]);
    await migrate(connection, steps, 3);
    expect(await storedVersion(connection)).toBe(3);
  });

  it('refuse a database from a newer version, and leave it as it is', async () => {
    const connection = await atVersionOne();
    await migrate(connection, steps, 3);
    await expect(migrate(connection, [], 1)).rejects.toMatchObject(refusal('databaseNewer'));
    expect(await storedVersion(connection)).toBe(3);
  });
});
