import { demand } from '../domain/refusal';
import type { ChosenFolder, OutsideFolder } from '../services/devices';
import { blobSource, storedBlob, unlessMissing } from './browserStorage';

/** Chromium has these, and TypeScript's DOM types do not. */
type Folder = FileSystemDirectoryHandle &
  Record<'queryPermission' | 'requestPermission', (access: typeof WRITE) => Promise<PermissionState>>;
type Picker = { showDirectoryPicker(access: typeof WRITE): Promise<Folder> };

const WRITE = { mode: 'readwrite' } as const;
const STORE = 'folders';

function answerOf<T>(request: IDBRequest<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Only IndexedDB can keep a folder's handle across reloads. */
async function withHandles<T>(ask: (store: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  const opening = indexedDB.open('water-station-ledger');
  opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
  const database = await answerOf(opening);
  return answerOf(ask(database.transaction(STORE, 'readwrite').objectStore(STORE))).finally(() =>
    database.close(),
  );
}

const folderAt = (place: string): Promise<Folder> =>
  withHandles((store) => store.get(place) as IDBRequest<Folder>);

/** A browser tells no path. A folder that is picked again gets the place that it had, and its files are known. */
async function placeOf(folder: Folder): Promise<string> {
  const places = (await withHandles((store) => store.getAllKeys())).map(String);
  for (const place of places) if (await folder.isSameEntry(await folderAt(place))) return place;
  return `folder-${places.length}`;
}

export const hasLastingFolders = (): boolean => 'showDirectoryPicker' in window;

export async function pickLastingFolder(): Promise<ChosenFolder | undefined> {
  const folder = await (window as unknown as Picker).showDirectoryPicker(WRITE).catch(() => undefined);
  if (!folder) return undefined;
  const place = await placeOf(folder);
  await withHandles((store) => store.put(folder, place));
  return { place, name: folder.name };
}

/** After a restart a browser may want the user's word again. It asks only in answer to a tap. */
export async function renewFolderPermission({ place }: ChosenFolder): Promise<void> {
  await folderAt(place)
    .then((folder) => folder.requestPermission(WRITE))
    .catch(() => undefined);
}

export function outsideFolder({ place }: ChosenFolder): OutsideFolder {
  const chosenFolder = (): Promise<Folder> => folderAt(place);
  return {
    isReachable: () =>
      chosenFolder()
        .then(
          async (folder) =>
            (await folder.queryPermission(WRITE)) === 'granted' && !!(await folder.keys().next()),
        )
        .catch(() => false),
    async copyIn(path) {
      const file = await storedBlob(path);
      demand(file, 'notFound');
      const target = await (await chosenFolder()).getFileHandle(file.name, { create: true });
      await file.stream().pipeTo(await target.createWritable());
      return undefined;
    },
    open: async ({ name }) => blobSource(await (await (await chosenFolder()).getFileHandle(name)).getFile()),
    remove: async ({ name }) => (await chosenFolder()).removeEntry(name).catch(unlessMissing),
  };
}
