/** What the services need from the device. src/native has the real ones, and tests bring their own. */
export interface Devices {
  now(): Date;
  randomBytes(length: number): Uint8Array;
  /** In hexadecimal. */
  sha256(text: string): Promise<string>;
}

export function randomHex(devices: Devices, bytes = 16): string {
  return Array.from(devices.randomBytes(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
