import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { contents, exported, restore } from '../../../test/support/bundles';
import { scratchFolder } from '../../../test/support/scratchFolder';
import { freshInstall, key, refusal, testStation } from '../../../test/support/station';
import { writeJson } from '../files';
import { closeDay } from '../money/drawer/closing';
import type { Progress } from './pace';
import { keepSecondCopy, makeSecondCopy, setSecondCopyFolder } from './secondCopy';
import { changeState, secondCopyState } from './secondCopyState';
import { backupStatus } from './status';

describe('the second copy', () => {
  async function stationWithCard() {
    const app = await testStation();
    const card = join(scratchFolder(), 'card');
    mkdirSync(card);
    await app.call(setSecondCopyFolder, { place: card, name: 'Card' });
    const lull = (time: string) => (
      app.setClock(`2027-01-${time}`),
      keepSecondCopy(app, {}, { ifDue: true })
    );
    const onCard = (folder = card) =>
      readdirSync(folder)
        .map((name) => name.replace(/^test-station-2027-01-|00\.akback$/g, ''))
        .sort();
    const status = async () => (await app.call(backupStatus, undefined)).secondCopy;
    return { ...app, card, lull, onCard, status };
  }

  it('is not written before the owner has chosen a folder, nor after stopping', async () => {
    const app = await stationWithCard();
    await app.call(setSecondCopyFolder, undefined);
    await app.lull('15T09:00');
    await app.call(makeSecondCopy, {});
    expect([app.onCard(), await app.status()]).toEqual([[], undefined]);
  });

  it('is written once a day and again after closing, and the last three days are kept', async () => {
    const app = await stationWithCard();
    const strangers = ['photo.jpg', 'test-station-2020-01-01-090000.akback'];
    for (const name of strangers) writeFileSync(join(app.card, name), 'not ours');
    for (const time of ['15T09:00', '16T09:00', '17T09:00', '18T09:00', '18T12:00']) await app.lull(time);
    await app.sell(1);
    app.setClock('2027-01-18T19:00');
    await app.call(makeSecondCopy, {});
    expect(app.onCard()).toEqual([
      '16-0900',
      '17-0900',
      '18-1900',
      'photo.jpg',
      'test-station-2020-01-01-0900',
    ]);
    const other = await freshInstall();
    await restore(other.gate, readFileSync(join(app.card, 'test-station-2027-01-18-190000.akback')));
    expect(await contents(other)).toEqual(await contents(app));
    expect(await app.call(backupStatus, undefined)).toMatchObject({
      lastBackupAt: '2027-01-18T11:00:00.000Z',
    });
  });

  it("never removes another station's files, though it has the same name", async () => {
    const app = await stationWithCard();
    await app.lull('15T09:00');
    await restore(app.gate, await exported((await testStation()).gate));
    for (const day of [15, 16, 17, 18]) await app.lull(`${day}T10:00`);
    expect(app.onCard()).toEqual(['15-0900', '16-1000', '17-1000', '18-1000']);
  });

  it('says that the card is missing, until it is back', async () => {
    const app = await stationWithCard();
    renameSync(app.card, `${app.card}-out`);
    await expect(app.lull('15T09:00')).rejects.toMatchObject(refusal('folderMissing'));
    expect(await app.status()).toMatchObject({ trouble: 'missing' });
    renameSync(`${app.card}-out`, app.card);
    await app.lull('15T09:05');
    expect(await app.status()).toEqual({ folderName: 'Card', lastAt: '2027-01-15T01:05:00.000Z' });
  });

  it('says that the card is missing, not full, when it is pulled out during the copy', async () => {
    const app = await stationWithCard();
    const onProgress = ({ stage }: Progress) =>
      void (stage === 'writing' && rmSync(app.card, { recursive: true, force: true }));
    await expect(app.call(makeSecondCopy, { onProgress })).rejects.toMatchObject(refusal('folderMissing'));
    expect(await app.status()).toMatchObject({ trouble: 'missing' });
  });

  it.each<[string, (bytes: Buffer) => Buffer]>([
    ['is cut short', (bytes) => bytes.subarray(0, 100)],
    ['has one wrong bit', (bytes) => bytes.fill(bytes[500]! ^ 1, 500, 501)],
  ])('keeps the older files and says so when the new one %s', async (_how, spoil) => {
    const app = await stationWithCard();
    for (const day of [15, 16, 17]) await app.lull(`${day}T09:00`);
    const folder = app.devices.outsideFolder({ place: app.card, name: '' });
    const copyIn = async (path: string) => {
      await folder.copyIn(path);
      const copy = join(app.card, path.split('/')[1]!);
      return void writeFileSync(copy, spoil(readFileSync(copy)));
    };
    app.devices.outsideFolder = () => ({ ...folder, copyIn });
    await expect(app.lull('18T09:00')).rejects.toMatchObject(refusal('folderCopyFailed'));
    expect(app.onCard()).toEqual(['15-0900', '16-0900', '17-0900']);
    expect(await app.call(backupStatus, undefined)).toMatchObject({
      days: 1,
      secondCopy: { trouble: 'full' },
    });
  });

  it('does not take one dated in the future for today’s', async () => {
    const app = await stationWithCard();
    await app.lull('30T09:00');
    await app.lull('15T09:00');
    expect(app.onCard()).toEqual(['15-0900', '30-0900']);
  });

  it('counts only what is in the chosen folder, and tidies an earlier one when it is chosen again', async () => {
    const app = await stationWithCard();
    const stick = scratchFolder();
    for (const day of [15, 16, 17]) await app.lull(`${day}T09:00`);
    await app.call(setSecondCopyFolder, { place: stick, name: 'Stick' });
    expect(await app.status()).toEqual({ folderName: 'Stick' });
    for (const day of [17, 18]) await app.lull(`${day}T10:00`);
    await app.call(setSecondCopyFolder, { place: app.card, name: 'Card' });
    await app.lull('18T11:00');
    expect(app.onCard()).toEqual(['16-0900', '17-0900', '18-1100']);
    expect(app.onCard(stick)).toEqual(['17-1000', '18-1000']);
  });

  it('goes on from the list that release 2.0.0 kept', async () => {
    const app = await stationWithCard();
    for (const day of [15, 16, 17]) await app.lull(`${day}T09:00`);
    const { folder, written } = await secondCopyState(app.devices.files);
    await writeJson(app.devices.files, 'second-copy/state.json', {
      folder,
      written: written.map(({ name, stationId, madeAt }) => ({ name, stationId, madeAt, readBack: true })),
    });
    for (const time of ['17T10:00', '18T09:00']) await app.lull(time);
    expect(app.onCard()).toEqual(['16-0900', '17-0900', '18-0900']);
  });

  it('is made at the next lull when the app was shut straight after a close', async () => {
    const app = await stationWithCard();
    await app.lull('15T09:00');
    await app.call(closeDay, { key: key(), floatCentavos: 0, countedCentavos: 0 });
    for (const time of ['15T19:00', '15T20:00']) await app.lull(time);
    expect(app.onCard()).toEqual(['15-1900']);
  });

  it('takes the place of a file that a kill cut short, on the same day', async () => {
    const app = await stationWithCard();
    await app.lull('15T09:00');
    const { written } = await secondCopyState(app.devices.files);
    const cut = { ...written[0]!, name: 'test-station-2027-01-15-100000.akback', readBack: undefined };
    writeFileSync(join(app.card, cut.name), '');
    await changeState(app.devices.files, { written: [cut, ...written] });
    await app.lull('15T11:00');
    expect(app.onCard()).toEqual(['15-1100']);
  });

  it('keeps the day’s fuller file after an older backup is restored', async () => {
    const app = await stationWithCard();
    const older = await exported(app.gate);
    await app.sell(1);
    await app.lull('15T09:00');
    await restore(app.gate, older);
    for (const time of ['18:00', '19:00']) {
      app.setClock(`2027-01-15T${time}`);
      await app.call(makeSecondCopy, {});
    }
    expect(app.onCard()).toEqual(['15-0900', '15-1900']);
  });
});
