import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  addReceipt,
  altered,
  contents,
  entriesOf,
  exported,
  restore,
  unpack,
  zipOf,
} from '../../../test/support/bundles';
import { busyStation, photo } from '../../../test/support/busyStation';
import { bytesSource } from '../../../test/support/nodeFiles';
import { freshInstall, OWNER, refusal, STAFF, testStation } from '../../../test/support/station';
import { readWhole, receiptPath } from '../files';
import { saveProfile } from '../people/profiles';
import { openSample } from '../station/sample';
import { exportBackup } from './exporting';
import type { Progress } from './pace';
import { previewRestore, restoreBackup } from './restoring';
import { backupsOnDevice, backupStatus } from './status';

describe('a backup', () => {
  it('restores every row and image on a fresh install, and exports the same again', async () => {
    const app = await freshInstall();
    await app.call(openSample, undefined);
    await addReceipt(app, 'large.jpg', randomBytes(700_001));
    await addReceipt(app, 'empty.jpg', new Uint8Array());
    const bytes = await exported(app.gate);

    const other = await freshInstall();
    await restore(other.gate, bytes);
    expect(other.gate.profileId).toBe(OWNER);
    expect(await contents(other)).toEqual(await contents(app));
    expect(Buffer.from(await exported(other.gate)).equals(bytes)).toBe(true);
  });

  it('is an ordinary zip with the counts in its manifest and one record a line', async () => {
    const app = await busyStation();
    const { path } = await app.call(exportBackup, {});
    expect(path).toBe('backups/test-station-2027-01-15-110000.akback');
    const { manifest, data, images } = await unpack((await readWhole(app.devices.files, path))!);
    expect(manifest).toEqual({
      app: 'water-station-ledger',
      schemaVersion: 2,
      exportedAt: '2027-01-15T03:00:00.000Z',
      counts: Object.fromEntries(Object.entries(data).map(([name, records]) => [name, records.length])),
    });
    expect(data.customers![0]).toEqual(await app.get('customers', app.ana));
    expect(data.runs![1]).toEqual(await app.get('runs', app.runId));
    expect(images).toEqual({ 'one.jpg': photo(1), 'two.jpg': photo(2) });
  });

  it('still restores when the device had lost an image, and says so', async () => {
    const app = await busyStation();
    await app.devices.files.remove(receiptPath('one.jpg'));
    expect((await app.call(exportBackup, {})).missingImages).toBe(1);
    const { bundle } = await restore((await freshInstall()).gate, await exported(app.gate));
    expect([bundle.missingImages, bundle.counts.receipts]).toEqual([1, 2]);
  });

  it('is not kept when it does not read back', async () => {
    const app = await busyStation();
    const { files } = app.devices;
    const create = files.create;
    files.create = async (path) => {
      const sink = await create(path);
      return {
        ...sink,
        write: (bytes) => sink.write(bytes.length > 3000 ? bytes.map((byte) => byte ^ 1) : bytes),
      };
    };
    await expect(app.call(exportBackup, {})).rejects.toMatchObject(refusal('backupUnverified'));
    expect(await files.list('backups')).toEqual([]);
    expect((await app.call(backupStatus, undefined)).lastBackupAt).toBeUndefined();
  });

  it('is overdue after seven days, counted from the opening until the first one', async () => {
    const app = await testStation();
    const statusOn = (time: string) => (app.setClock(time), app.call(backupStatus, undefined));
    expect(await statusOn('2027-01-22T23:00')).toMatchObject({ days: 7, overdue: false });
    expect(await statusOn('2027-01-23T01:00')).toMatchObject({ days: 8, overdue: true });
    const bytes = await exported(app.gate);
    expect(await statusOn('2027-01-24T09:00')).toMatchObject({ days: 1, overdue: false });

    const other = await freshInstall();
    other.setClock('2027-01-24T09:00');
    await restore(other.gate, bytes);
    expect((await other.call(backupStatus, undefined)).lastBackupAt).toBe('2027-01-22T17:00:00.000Z');
  });
});

describe('the preview', () => {
  it('counts the newer records that would go, and changes nothing', async () => {
    const app = await busyStation();
    const bytes = await exported(app.gate);
    await app.sell(1);
    await app.order(await app.addCustomer('Later'), 1);
    const before = await contents(app);
    const { bundle, current } = await app.call(previewRestore, { source: bytesSource(bytes) });
    expect(bundle.station.name).toBe('Test Station');
    expect(bundle.counts).toMatchObject({ customers: 2, orders: 7, runs: 2, receipts: 2 });
    expect(current).toMatchObject({
      sameStation: true,
      lost: { customers: 1, orders: 2, payments: 1, runs: 0 },
    });
    expect(await contents(app)).toEqual(before);
  });

  it('counts every record when the backup is of another station', async () => {
    const app = await busyStation();
    const source = bytesSource(await exported((await testStation()).gate));
    const { current } = await app.call(previewRestore, { source });
    expect(current).toMatchObject({ sameStation: false, lost: { customers: 2, orders: 7, runs: 2 } });
  });

  it('leaves deleted customers out of its count', async () => {
    const app = await busyStation();
    const bytes = await altered(await exported(app.gate), ({ data }) => (data.customers![1]!.deleted = true));
    expect((await restore(app.gate, bytes)).bundle.counts.customers).toBe(1);
  });
});

describe('a restore', () => {
  it('swaps images of the same name, and removes those that no receipt names', async () => {
    const [app, other] = [await busyStation(), await testStation()];
    await addReceipt(other, 'one.jpg', photo(9));
    await restore(app.gate, await exported(other.gate));
    expect(await contents(app)).toEqual(await contents(other));
  });

  it('can be undone from the backup that was made first, of which the last three are kept', async () => {
    const app = await busyStation();
    const bytes = await exported(app.gate);
    let before;
    for (let sales = 1; sales <= 4; sales++) {
      for (let sale = 0; sale < sales; sale++) await app.sell(1);
      before = await contents(app);
      await restore(app.gate, bytes);
    }
    const { beforeRestore } = await app.call(backupsOnDevice, undefined);
    expect(beforeRestore.map(({ orders }) => orders)).toEqual([11, 10, 9]);
    expect(await app.devices.files.list('before-restore')).toHaveLength(3);
    await restore(app.gate, (await readWhole(app.devices.files, beforeRestore[0]!.path))!);
    expect(await contents(app)).toEqual(before);
  });

  it('leaves foreign keys on for the next write', async () => {
    const app = await busyStation();
    await restore(app.gate, await exported(app.gate));
    await app.sell(1);
    expect(await app.connection.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  it('is for the owner alone once there is a station', async () => {
    const app = await busyStation();
    const source = bytesSource(await exported(app.gate));
    const { bundle } = await app.call(previewRestore, { source });
    for (const leave of [() => app.signIn(STAFF), () => app.gate.signOut()]) {
      await leave();
      await expect(app.call(previewRestore, { source })).rejects.toMatchObject(refusal('notAllowed'));
      await expect(app.call(restoreBackup, { bundle })).rejects.toMatchObject(refusal('notAllowed'));
    }
  });

  it('may set a new owner PIN on a fresh install only', async () => {
    const app = await testStation();
    await app.call(saveProfile, { id: OWNER, name: 'Owner', role: 'owner', pin: '1111' });
    const bytes = await exported(app.gate);
    await expect(restore(app.gate, bytes, { newPin: '2222' })).rejects.toMatchObject(refusal('notAllowed'));

    const other = await freshInstall();
    expect((await restore(other.gate, bytes, { newPin: '2222' })).recoveryCode).toMatch(
      /^\w{4}-\w{4}-\w{4}$/,
    );
    await expect(other.signIn(OWNER, '1111')).rejects.toMatchObject(refusal('wrongPin'));
    await other.signIn(OWNER, '2222');
  });

  it('changes nothing when it is cancelled at any point', async () => {
    const [app, other] = [await busyStation(), await testStation()];
    await addReceipt(other, 'one.jpg', photo(9));
    const { bundle } = await app.call(previewRestore, { source: bytesSource(await exported(other.gate)) });
    const before = await contents(app);
    let point = 0;
    for (; ; point++) {
      let asked = 0;
      const signal = Object.defineProperty({ aborted: false }, 'aborted', { get: () => asked++ >= point });
      const error = await app.call(restoreBackup, { bundle, signal }).then(
        () => undefined,
        (cause: unknown) => cause,
      );
      if (!error) break;
      expect(error).toMatchObject(refusal('cancelled'));
      expect(await contents(app)).toEqual(before);
      expect(await app.devices.files.list('before-restore')).toEqual([]);
    }
    expect(point).toBeGreaterThan(10);
  });

  it('reports its stages in order', async () => {
    const app = await busyStation();
    const stages: string[] = [];
    const onProgress = ({ stage }: Progress) => void stages.push(stage);
    await restore(app.gate, await exported(app.gate), { onProgress });
    expect([...new Set(stages)]).toEqual(['keeping', 'replacing']);
  });

  it('takes a bundle that a file manager or an editor has saved again', async () => {
    const app = await busyStation();
    const entries = Object.entries(entriesOf(await unpack(await exported(app.gate))));
    const windowsText = (content: string | Uint8Array) =>
      typeof content === 'string' ? `\ufeff${content.replace(/\n/g, '\r\n')}` : content;
    for (const repacked of [
      [
        ['__MACOSX/ledger/._manifest.json', 'x'],
        ...entries.map(([name, content]) => [`ledger/${name}`, content]),
      ],
      [
        ...entries.map(([name, content]) => [name.replace('/', '\\'), content]),
        ['receipts\\Thumbs.db', 'x'],
      ].reverse(),
      entries.map(([name, content]) => [name, windowsText(content)]),
    ]) {
      const other = await freshInstall();
      await restore(other.gate, await zipOf(Object.fromEntries(repacked)));
      expect(await contents(other)).toEqual(await contents(app));
    }
  });
});
