/** A file read a piece at a time, so that its size never matters to memory. */
export interface FileSource {
  size: number;
  /** Gives fewer bytes than asked only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileSink {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The app's own storage. A path is "folder/name", never absolute, because iOS moves the app's folder. */
export interface FileStore {
  /** Undefined when there is no such file. */
  open(path: string): Promise<FileSource | undefined>;
  /** Makes the folder if need be, and replaces any file of that name. */
  create(path: string): Promise<FileSink>;
  /** The names of a folder's files, in no order. A folder that is not there has none. */
  list(folder: string): Promise<string[]>;
  /** Replaces any file at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}

/** A folder outside the app that the owner has picked, such as on an SD card. */
export interface ChosenFolder {
  /** By which the device finds it again. */
  place: string;
  name: string;
}

export interface OutsideFile {
  name: string;
  /** Where the folder knows its files by something other than their names. */
  uri?: string;
}

export interface OutsideFolder {
  isReachable(): Promise<boolean>;
  /** Copies a file of app storage into it under the same name, and gives its URI if it has one. */
  copyIn(path: string): Promise<string | undefined>;
  open(file: OutsideFile): Promise<FileSource>;
  /** Does nothing when there is no such file. */
  remove(file: OutsideFile): Promise<void>;
}

/** What the services need from the device. src/native has the real ones, and tests bring their own. */
export interface Devices {
  now(): Date;
  randomBytes(length: number): Uint8Array;
  /** In hexadecimal. */
  sha256(text: string): Promise<string>;
  /** SHA-256, in hexadecimal. */
  hashBytes(bytes: Uint8Array): Promise<string>;
  files: FileStore;
  outsideFolder(folder: ChosenFolder): OutsideFolder;
}

export function randomHex(devices: Devices, bytes = 16): string {
  return Array.from(devices.randomBytes(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
