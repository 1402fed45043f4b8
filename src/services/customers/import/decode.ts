import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

/**
 * Text in UTF-8, in UTF-16 with its byte-order mark, or in Windows-1252. Hermes's own TextDecoder knows only the first.
 * The general detectors, chardet and jschardet, each take over 4 s on a list of 5,000 without a JIT.
 */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}
