import { files } from './files';
import { storedFile } from './storedFile';

/** Where expo-sqlite keeps its files. Its own delete throws for a missing database and leaves the log behind. */
const FOLDER = 'SQLite';
/** The log goes first, so that it can never meet another database of the same name. */
const PARTS = ['-wal', '-shm', '-journal', ''];

export async function removeDatabase(name: string): Promise<void> {
  for (const part of PARTS) await files.remove(`${FOLDER}/${name}${part}`);
}

export async function setDatabaseAside(name: string, path: string): Promise<void> {
  for (const part of PARTS) {
    const from = `${FOLDER}/${name}${part}`;
    if (storedFile(from).exists) await files.move(from, path + part);
  }
}
