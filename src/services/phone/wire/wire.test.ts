import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import encodeQR from 'qr';
import { describe, expect, it } from 'vitest';

import { group, type Field } from '../../../domain/fields';
import { MESSAGES, type Message, type MessageKind } from '../../../domain/phone/messages';
import { Refusal } from '../../../domain/refusal';
import { t } from '../../../i18n';
import { MAX_TEXT_LENGTH, MAX_UNPACKED_BYTES, readEnvelope, seal, sealBytes } from './envelope';
import { FRAME_LENGTHS, FrameGatherer, framesOf } from './frames';
import { pack } from './packing';

const SEEDED = { seed: 2027, numRuns: 300 };
const LINK = { id: 'a1b2c3000001', key: '11'.repeat(32) };
const NONCE = new Uint8Array(12);
const devices = { randomBytes };

function anyValue(field: Field): fc.Arbitrary<unknown> {
  switch (field.kind) {
    case 'text':
      return fc.string({ unit: 'grapheme', maxLength: 12 }).filter((text) => !text.startsWith('\ufeff'));
    case 'day':
      return fc.constantFrom('2027-01-15', '2028-02-29');
    case 'boolean':
      return fc.boolean();
    case 'choice':
      return fc.constantFrom(...field.options);
    case 'list':
      return fc.array(anyValue(field.item), { maxLength: 4 });
    case 'group': {
      const members = Object.entries(field.fields);
      return fc.record(Object.fromEntries(members.map(([name, member]) => [name, anyValue(member)])), {
        requiredKeys: members.filter(([, { optional }]) => !optional).map(([name]) => name),
        noNullPrototype: true,
      });
    }
    default: {
      const signed = field.kind === 'integer' || (field.kind === 'money' && field.signed);
      return fc.integer({ min: signed ? -(2 ** 48) : 0, max: 2 ** 48 });
    }
  }
}

const anyKind = fc.constantFrom(...(Object.keys(MESSAGES) as MessageKind[]));
const anyMessage = anyKind.chain((kind) =>
  anyValue(group(MESSAGES[kind])).map((body) => ({ kind, body }) as Message),
);
const codeOf = ({ kind, body }: Message) => sealBytes(LINK, kind, pack(group(MESSAGES[kind]), body), NONCE);

/** The message, or the name of the refusal. Any other exception fails the test. */
function opened(text: string, key = LINK.key): Message | string {
  try {
    return readEnvelope(text).open(key);
  } catch (error) {
    if (error instanceof Refusal) return error.reason;
    throw error;
  }
}

const body = { token: 2 ** 48 - 1, copy: 2 ** 32 - 1, revision: 9999, atMinute: 40_000_000 };
const PROGRESS: Message = {
  kind: 'progress',
  body: { ...body, delivered: 500, failed: 500, total: 500, cashCentavos: -50_000_000_000 },
};

describe('a code', () => {
  it('gives back any message whole', () => {
    fc.assert(
      fc.property(
        anyMessage,
        (message) => void expect(opened(seal(devices, LINK, message))).toEqual(message),
      ),
      SEEDED,
    );
  });

  it('is different each time, and opens with no other key', () => {
    const code = seal(devices, LINK, PROGRESS);
    expect(seal(devices, LINK, PROGRESS)).not.toBe(code);
    expect(opened(code, '12'.repeat(32))).toBe('codeDamaged');
  });

  it('is read as a chat hands it over', () => {
    const wrapped = codeOf(PROGRESS).toLowerCase().replace(/.{30}/g, '$&\r\n\u200b');
    expect(opened(`[10:40] WSL-AAAA\n[10:42] Boss, eto po: ${wrapped} Salamat po!`)).toEqual(PROGRESS);
  });

  it.each([
    ['', 'codeForeign'],
    ['Hello po', 'codeForeign'],
    ['https://example.com/WSL', 'codeForeign'],
    ['WSL-', 'codeCut'],
    [`WSL-AI${codeOf(PROGRESS).slice(6)}`, 'codeOtherVersion'],
    ['WSL-AEA77777', 'codeTooLarge'],
    ['A'.repeat(MAX_TEXT_LENGTH + 1), 'codeTooLarge'],
  ])('is refused by name (case %#)', (text, reason) => {
    expect(opened(text)).toBe(reason);
  });

  it('is known to be cut, wherever it is cut', () => {
    const code = codeOf(PROGRESS);
    for (let length = 4; length < code.length; length++)
      expect(opened(code.slice(0, length))).toBe('codeCut');
  });

  it('is refused with any one letter changed', () => {
    const letters = fc.constantFrom(...'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567018=ñ');
    fc.assert(
      fc.property(anyMessage, fc.nat(), letters, (message, place, letter) => {
        const code = codeOf(message);
        const at = place % code.length;
        fc.pre(code[at] !== letter);
        expect(opened(code.slice(0, at) + letter + code.slice(at + 1))).toMatch(/^code/);
      }),
      SEEDED,
    );
  });

  it('is refused when it is any other text', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^WSL-AE[A-Z2-7]{0,200}$/));
    fc.assert(
      fc.property(text, (each) => void expect(opened(each)).toMatch(/^code/)),
      SEEDED,
    );
  });

  it('that has the right key and a broken body is refused, or gives a message that fits its description', () => {
    fc.assert(
      fc.property(
        anyMessage,
        fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 }),
        (message, changes) => {
          const packed = pack(group(MESSAGES[message.kind]), message.body);
          for (const [place, byte] of changes) packed[place % packed.length] = byte;
          const result = opened(sealBytes(LINK, message.kind, packed, NONCE));
          if (typeof result === 'string') expect(result).toBe('codeDamaged');
          else expect(opened(codeOf(result))).toEqual(result);
        },
      ),
      { ...SEEDED, numRuns: 1000 },
    );
  });

  it('is refused when it would unpack beyond the limit, or claims a list that it does not hold', () => {
    expect(opened(sealBytes(LINK, 'report', new Uint8Array(20 * MAX_UNPACKED_BYTES), NONCE))).toBe(
      'codeTooLarge',
    );
    expect(opened(sealBytes(LINK, 'regulars', Uint8Array.of(255, 255, 255, 255, 15), NONCE))).toBe(
      'codeDamaged',
    );
  });
});

it('a progress text fits one SMS, at the largest figures', () => {
  const text = `${t('phone.progress.sms', { delivered: 500, total: 500 })} ${seal(devices, LINK, PROGRESS)}`;
  expect(text).toMatch(/^[A-Za-z0-9 .,:/-]{1,160}$/);
});

describe('frames', () => {
  const anyCode = fc.stringMatching(/^WSL-[A-Z2-7]{60,3000}$/, { size: 'max' });

  it('give back the code in any order, and with repeats', () => {
    fc.assert(
      fc.property(anyCode, fc.array(fc.nat()), (code, picks) => {
        const frames = framesOf(code, FRAME_LENGTHS.toTablet);
        const gatherer = new FrameGatherer();
        gatherer.add(framesOf(`WSL-${'7'.repeat(900)}`, FRAME_LENGTHS.toTablet)[1]!);
        const seen = new Set<string>();
        for (const pick of [...picks, ...frames.keys()]) {
          const frame = frames[pick % frames.length]!;
          const have = seen.add(frame).size;
          const whole = have === frames.length ? code : undefined;
          expect(gatherer.add(frame)).toEqual({ have, total: frames.length, code: whole });
        }
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });

  it.each([
    ['toPhone', 12],
    ['toTablet', 8],
  ] as const)('going %s fit a QR code of version %i', (way, version) => {
    const longest = framesOf(`WSL-${'A'.repeat(96_000)}`, FRAME_LENGTHS[way]).at(-2)!;
    expect(encodeQR(longest, 'raw', { ecc: 'medium', border: 1 })).toHaveLength(17 + 4 * version + 2);
  });

  it.each(['https://example.com', 'WSL:ABCD:3/2:AAAA', 'WSL:ABCD:0/2:AAAA', 'WSL:ABCD:1/2:', 'WSL-AEAA'])(
    'do not include %s',
    (text) => expect(() => new FrameGatherer().add(text)).toThrow('codeForeign'),
  );
});
