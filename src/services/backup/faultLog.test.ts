import { describe, expect, it } from 'vitest';

import { nodeDevices } from '../../../test/support/nodeDevices';
import { Refusal } from '../../domain/refusal';
import { logFault, readFaults } from './faultLog';

const newDevices = () => nodeDevices(() => new Date('2027-01-15T01:00:00Z'));

describe('the fault log', () => {
  it('keeps the time, the cause and the code that failed, and nothing that a user typed', async () => {
    const devices = newDevices();
    await logFault(
      devices,
      'saving',
      new TypeError('CHECK constraint failed for Rosa\n  at Blk 12 09170000001'),
    );
    const [entry] = await readFaults(devices);
    expect(entry).toMatch(
      /^2027-01-15T01:00:00.000Z while saving\nTypeError: CHECK constraint\n.*faultLog.test/,
    );
    expect(entry).not.toMatch(/Rosa|Blk|0917/);
  });

  it('keeps the latest 40, and no refusal', async () => {
    const devices = newDevices();
    await Promise.all(Array.from({ length: 45 }, (_, at) => logFault(devices, `step ${at}`, 'text')));
    await logFault(devices, 'saving', new Refusal('notAllowed'));
    const entries = await readFaults(devices);
    expect([entries.length, entries[0], entries[39]]).toEqual([
      40,
      expect.stringContaining('step 5\n'),
      expect.stringContaining('step 44\n'),
    ]);
  });
});
