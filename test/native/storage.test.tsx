import './device';

import { describe, expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { AppState, Linking } from 'react-native';

import { openAppSettings } from '../../src/native/appSettings';
import { letScreenDraw } from '../../src/native/awake';
import { databases } from '../../src/native/database';
import { devices } from '../../src/native/devices';
import { displayUri, files } from '../../src/native/files';
import { outsideFolder, pickLastingFolder } from '../../src/native/outsideFolder';
import { pickFile } from '../../src/native/pickFile';
import { saveToFolder } from '../../src/native/saveToFolder';
import { shareFile } from '../../src/native/share';
import type { FileSource } from '../../src/services/devices';
import { deviceRoot, Directory, File, Paths } from './doubles/fileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function store(path: string, ...pieces: string[]) {
  const sink = await files.create(path);
  for (const piece of pieces) await sink.write(Buffer.from(piece));
  await sink.close();
}

async function textOf(opening: Promise<FileSource | undefined>, offset = 0, length = 100) {
  const source = (await opening)!;
  const bytes = await source.read(offset, length);
  await source.close();
  return Buffer.from(bytes).toString();
}

describe('app storage', () => {
  it('writes in pieces into a new folder, and reads from any offset', async () => {
    await store('backups/a', 'water ', 'station');
    expect(await textOf(files.open('backups/a'), 6, 4)).toBe('stat');
  });

  it('leaves nothing of a longer file that it replaces', async () => {
    await store('a', 'a long old text');
    await store('a', 'new');
    expect(await textOf(files.open('a'))).toBe('new');
  });

  it('has finished a move, over an older file, by the time that it answers', async () => {
    await store('work/a', 'new');
    await store('backups/a', 'old');
    await files.move('work/a', 'backups/a');
    expect([await files.list('work'), await textOf(files.open('backups/a'))]).toEqual([[], 'new']);
  });

  it('takes a missing file or folder as empty', async () => {
    await files.remove('gone/a');
    expect([await files.open('gone/a'), await displayUri('gone/a')]).toEqual([undefined, undefined]);
    expect(await files.list('gone')).toEqual([]);
  });

  it('keeps receipts in Documents, which the system does not purge', async () => {
    await store('receipts/a.jpg', 'photo');
    expect((await displayUri('receipts/a.jpg'))!.uri).toBe(`${Paths.document.uri}/receipts/a.jpg`);
  });
});

describe('the database', () => {
  async function ledgerWithRowsInItsLog() {
    const ledger = await databases.open('ledger.db');
    await ledger.execute('PRAGMA journal_mode = WAL; CREATE TABLE sales (centavos INTEGER)');
    await ledger.query('INSERT INTO sales VALUES (?1)', [7500]);
    expect(await files.list('SQLite')).toContain('ledger.db-wal');
    return ledger;
  }
  const salesIn = async (name: string) => (await databases.open(name)).query('SELECT centavos FROM sales');

  it('is copied with the rows that are still in its log', async () => {
    await databases.copy(await ledgerWithRowsInItsLog(), 'copy.db');
    expect(await salesIn('copy.db')).toEqual([{ centavos: 7500 }]);
  });

  it('gives a snapshot that holds up no write and sees none, and can be copied', async () => {
    const ledger = await ledgerWithRowsInItsLog();
    const snapshot = await ledger.snapshot!();
    await ledger.execute('UPDATE sales SET centavos = 1');
    await databases.copy(snapshot, 'copy.db');
    expect(await snapshot.query('SELECT centavos FROM sales')).toEqual([{ centavos: 7500 }]);
    expect(await salesIn('copy.db')).toEqual([{ centavos: 7500 }]);
  });

  it('is opened again after a failed statement, and only then', async () => {
    const ledger = await ledgerWithRowsInItsLog();
    expect(await ledger.reopenIfFailed!()).toBe(false);
    await expect(ledger.execute('NOT SQL')).rejects.toBeDefined();
    expect(await ledger.reopenIfFailed!()).toBe(true);
    expect(await ledger.query('SELECT centavos FROM sales')).toEqual([{ centavos: 7500 }]);
  });

  it('is set aside together with its log', async () => {
    await ledgerWithRowsInItsLog();
    await databases.setAside('ledger.db', 'damaged/old.db');
    expect(await files.list('SQLite')).toEqual([]);
    expect(await salesIn('../damaged/old.db')).toEqual([{ centavos: 7500 }]);
  });

  it('is removed together with its log, and may be removed twice', async () => {
    await ledgerWithRowsInItsLog();
    await databases.remove('ledger.db');
    await databases.remove('ledger.db');
    expect(await files.list('SQLite')).toEqual([]);
  });
});

describe('picking a file', () => {
  it('takes any type, reads it, and then drops its own copy and no other', async () => {
    const copy = new File(Paths.cache, 'renamed.bin');
    writeFileSync(copy.path, 'bundle');
    const assets = [{ uri: copy.uri, name: copy.name, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
    expect(await textOf(pickFile())).toBe('bundle');
    expect(await files.list('picked')).toEqual([]);
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
    expect(copy.exists).toBe(true);
  });

  it('gives nothing when the user backs out', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickFile()).toBeUndefined();
  });
});

describe('saving to a folder', () => {
  async function pickCard() {
    await store('backups/a.akback', 'the whole bundle');
    const card = new Directory(deviceRoot, 'card');
    card.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(card);
    return new File(card, 'a.akback');
  }

  it('copies the file', async () => {
    const copy = await pickCard();
    expect(await saveToFolder('backups/a.akback')).toBe(true);
    expect(readFileSync(copy.path, 'utf8')).toBe('the whole bundle');
  });

  it('finds the copy where names are opaque ids', async () => {
    const { parentDirectory: card } = await pickCard();
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
      writeFileSync(new File(card, 'msf%3A1042').path, 'the whole bundle');
    });
    expect(await saveToFolder('backups/a.akback')).toBe(true);
  });

  it('refuses when the card took only part of it', async () => {
    const copy = await pickCard();
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
      copy.create();
      truncateSync(copy.path, 4);
    });
    await expect(saveToFolder('backups/a.akback')).rejects.toMatchObject({ reason: 'folderCopyFailed' });
  });

  it('reads back and removes a second copy by its URI, and knows when the card is out', async () => {
    const { parentDirectory: card } = await pickCard();
    const folder = outsideFolder((await pickLastingFolder())!);
    const file = { name: 'a.akback', uri: await folder.copyIn('backups/a.akback') };
    expect(await textOf(folder.open(file))).toBe('the whole bundle');
    await folder.remove(file);
    expect([card.list(), await folder.isReachable()]).toEqual([[], true]);
    card.delete();
    expect(await folder.isReachable()).toBe(false);
  });

  it('is no error when the user backs out', async () => {
    expect(await saveToFolder('backups/a.akback')).toBe(false);
  });
});

it('shares a file and leaves it there, for the other app to read later', async () => {
  await store('reports/a.xlsx', 'sheet');
  await shareFile('reports/a.xlsx', 'application/zip');
  const file = new File(Paths.document, 'reports/a.xlsx');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'application/zip' }));
  expect(file.exists).toBe(true);
});

it('awaits no timer while the app is in the background, where timers stop', async () => {
  const timer = jest.spyOn(globalThis, 'setTimeout').mockClear();
  const { currentState } = AppState;
  AppState.currentState = 'background';
  await letScreenDraw();
  AppState.currentState = currentState;
  expect(timer).not.toHaveBeenCalled();
  timer.mockRestore();
});

it('hashes to hexadecimal, and draws new random bytes each time', async () => {
  expect(await devices.sha256('abc')).toMatch(/^ba7816bf[0-9a-f]{56}$/);
  expect(devices.randomBytes(16)).toHaveLength(16);
  expect(devices.randomBytes(16)).not.toEqual(devices.randomBytes(16));
});

it("says whether the system's settings opened", async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValueOnce().mockRejectedValueOnce(new Error('No settings'));
  expect([await openAppSettings(), await openAppSettings()]).toEqual([true, false]);
});
