import { randomHex } from '../devices';
import { receiptPath, writeWhole } from '../files';
import { read, task, type CommandContext } from '../useCase';

/** A photo on a form. It is stored only when the form is saved, so an abandoned form leaves nothing behind. */
export interface NewReceipt {
  bytes: Uint8Array;
  ocrText?: string;
}

/** A form's receipt: one that is already stored, a new one, or neither. */
export interface ReceiptChoice {
  receiptId?: number;
  newReceipt?: NewReceipt;
}

/** Runs `save` with the receipt's id. The image is written after the rules agree and before the commit. */
export async function withReceipt<T>(
  { book, devices }: Pick<CommandContext, 'book' | 'devices'>,
  { receiptId, newReceipt }: ReceiptChoice,
  save: (receiptId: number | undefined) => T,
): Promise<T> {
  if (!newReceipt) return save(receiptId);
  const imageUri = `${randomHex(devices)}.jpg`;
  const ocrText = newReceipt.ocrText || undefined;
  const saved = save(book.add('receipts', { imageUri, ocrText, capturedAt: book.stamp.at }).id);
  await writeWhole(devices.files, receiptPath(imageUri), newReceipt.bytes);
  return saved;
}

/** The path of the image in app storage, or null. */
export const receiptImage = read('manage', async ({ store }, id: number | undefined) => {
  const receipt = await store.records.find('receipts', id);
  return receipt ? receiptPath(receipt.imageUri) : null;
});

/** Removes a receipt that no expense or service has any more. The image goes last, so no record is left without one. */
export const releaseReceipt = task('manage', async ({ repository, devices }, id: number) => {
  const imageUri = await repository.write(async (store) => {
    await store.records.raiseCounters();
    return store.expenses.removeUnusedReceipt(id);
  });
  if (imageUri) await devices.files.remove(receiptPath(imageUri));
});
