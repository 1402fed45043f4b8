import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { base32nopad } from '@scure/base';
import { deflateSync, inflateSync } from 'fflate';

import { group } from '../../../domain/fields';
import type { Link } from '../../../domain/phone/links';
import { MESSAGE_VERSION, MESSAGES, type Message, type MessageKind } from '../../../domain/phone/messages';
import { demand, refuse, type RefusalName } from '../../../domain/refusal';
import type { Devices } from '../../devices';
import { pack, unpack } from './packing';

// A code is this mark and then, in base32: version (1 byte), type (1), whole length (2), link (6), nonce (12),
// for a pairing the key (32), and the packed body, deflated and encrypted. The tag covers all that precedes it.
export const CODE_MARK = 'WSL-';

const KINDS = Object.keys(MESSAGES) as MessageKind[];
const [LINK_AT, NONCE_AT, HEAD_BYTES] = [4, 10, 22];
export const KEY_BYTES = 32;
const TAG_BYTES = 16;

/** A run of 500 stops with full addresses takes about 25,000. */
export const MAX_CODE_BYTES = 60_000;
export const MAX_UNPACKED_BYTES = 400_000;
/** Leaves room for the line breaks that a chat adds to the longest code. */
export const MAX_TEXT_LENGTH = 200_000;

const lettersFor = (bytes: number): number => Math.ceil((bytes * 8) / 5);

/** Libraries throw their own errors for bytes that they cannot read. */
function orRefuse<Output>(reason: RefusalName, work: () => Output): Output {
  try {
    return work();
  } catch {
    return refuse(reason);
  }
}

type Sealer = Pick<Link, 'id' | 'key'>;

export function sealBytes(link: Sealer, kind: MessageKind, packed: Uint8Array, nonce: Uint8Array): string {
  const key = hexToBytes(link.key);
  const plain = deflateSync(packed, { level: 9 });
  const shownKey = kind === 'pairing' ? key : new Uint8Array();
  const length = HEAD_BYTES + shownKey.length + plain.length + TAG_BYTES;
  demand(length <= MAX_CODE_BYTES, 'codeTooLarge');
  const start = Uint8Array.of(MESSAGE_VERSION, KINDS.indexOf(kind), length >> 8, length & 255);
  const head = concatBytes(start, hexToBytes(link.id), nonce, shownKey);
  return CODE_MARK + base32nopad.encode(concatBytes(head, chacha20poly1305(key, nonce, head).encrypt(plain)));
}

export function seal(devices: Pick<Devices, 'randomBytes'>, link: Sealer, { kind, body }: Message): string {
  const packed = pack(group(MESSAGES[kind]), body);
  demand(packed.length <= MAX_UNPACKED_BYTES, 'codeTooLarge');
  return sealBytes(link, kind, packed, devices.randomBytes(HEAD_BYTES - NONCE_AT));
}

/** A code that is whole, and not yet known to be genuine. */
export interface Envelope {
  kind: MessageKind;
  linkId: string;
  /** A pairing carries the key that opens it. */
  key?: string;
  open(key: string): Message;
}

/** Takes text as a chat hands it over: with words around it, line breaks in it, in any case. The last code counts. */
export function readEnvelope(text: string): Envelope {
  demand(text.length <= MAX_TEXT_LENGTH, 'codeTooLarge');
  const squeezed = text.replace(/[\s\u00ad\u200b-\u200f\u2060]/g, '').toUpperCase();
  const markAt = squeezed.lastIndexOf(CODE_MARK);
  demand(markAt >= 0, 'codeForeign');
  const letters = squeezed.slice(markAt + CODE_MARK.length);
  const first = (length: number): Uint8Array => {
    demand(letters.length >= lettersFor(length), 'codeCut');
    return orRefuse('codeDamaged', () => base32nopad.decode(letters.slice(0, lettersFor(length))));
  };

  // Five bytes are a whole number of letters.
  const [version, type = 0, high = 0, low = 0] = first(5);
  demand(version === MESSAGE_VERSION, 'codeOtherVersion');
  const [kind, length] = [KINDS[type], high * 256 + low];
  const headBytes = HEAD_BYTES + (kind === 'pairing' ? KEY_BYTES : 0);
  demand(kind && length >= headBytes + TAG_BYTES, 'codeDamaged');
  demand(length <= MAX_CODE_BYTES, 'codeTooLarge');
  const bytes = first(length);
  const head = bytes.slice(0, headBytes);

  return {
    kind,
    linkId: bytesToHex(head.slice(LINK_AT, NONCE_AT)),
    key: kind === 'pairing' ? bytesToHex(head.slice(HEAD_BYTES)) : undefined,
    open(key) {
      const packed = orRefuse('codeDamaged', () => {
        const cipher = chacha20poly1305(hexToBytes(key), head.slice(NONCE_AT, HEAD_BYTES), head);
        // Given a buffer, fflate never grows it.
        return inflateSync(cipher.decrypt(bytes.slice(headBytes)), {
          out: new Uint8Array(MAX_UNPACKED_BYTES + 1),
        });
      });
      demand(packed.length <= MAX_UNPACKED_BYTES, 'codeTooLarge');
      return { kind, body: unpack(group(MESSAGES[kind]), packed) } as Message;
    },
  };
}
