// The package has no types for this file system.
declare module '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js' {
  export const AccessHandlePoolVFS: new (
    folder: string,
    wasm: object,
  ) => SQLiteVFS & {
    jWrite(file: number, bytes: Uint8Array, offset: number): number;
    jSync(file: number, flags: number): number;
    jDelete(name: string, syncFolder: number): number;
  };
}
