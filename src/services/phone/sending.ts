import { issuePass, regularOf } from '../../domain/phone/passes';
import { randomHex } from '../devices';
import { command, read } from '../useCase';
import { linkOfDriver } from './pairing';
import { seal } from './wire/envelope';

/** About 30 frames, which is as long as anyone will hold a phone still. */
const MAX_REGULARS = 300;

/** Answers with the code to show. */
export const sendRun = command('counter', async ({ store, book, devices, load }, runId: number) => {
  await load({ runIds: [runId] });
  book.load('passes', await store.phone.openPasses(runId));
  const link = await linkOfDriver(store, book.get('runs', runId).driverId);
  return seal(devices, link, {
    kind: 'pass',
    body: issuePass(book, runId, parseInt(randomHex(devices, 6), 16)),
  });
});

export const sendRegulars = read('manage', async ({ store, devices }, driverId: number) => {
  const link = await linkOfDriver(store, driverId);
  const customers = (await store.phone.regularCustomers(MAX_REGULARS))
    .sort((a, b) => a.id - b.id)
    .map(regularOf);
  return seal(devices, link, { kind: 'regulars', body: { customers } });
});
