import { useRef, useState } from 'react';

import { noteFault } from '../../../context/faults';
import { dayOf } from '../../../domain/days';
import type { ReceiptReading } from '../../../domain/expenses/receipt';
import { askForCamera } from '../../../native/camera';
import { preparePhoto, type PreparedPhoto } from '../../../native/photo';
import { recogniseText } from '../../../native/recognition';
import type { ReceiptChoice } from '../../../services/expenses/receipts';

export type ReceiptStatus =
  'preparing' | 'reading' | 'read' | 'unread' | 'notAnImage' | 'denied' | 'noCamera';

interface State {
  /** The stored receipt, until a new photo replaces it. */
  receiptId?: number;
  photo?: PreparedPhoto;
  reading?: ReceiptReading;
  status?: ReceiptStatus;
}

export interface ReceiptCapture extends State {
  /** What the form saves. */
  choice: ReceiptChoice;
  changed: boolean;
  /** Gives the URI of a photo, or nothing if the user cancels. */
  attach(source: () => Promise<string | undefined>): Promise<void>;
  mayUseCamera(): Promise<boolean>;
  report(status: ReceiptStatus): void;
  remove(): void;
}

interface Listeners {
  /** A photo has taken the place of any earlier one, and is about to be read. */
  onPhoto(): void;
  onRead(reading: ReceiptReading): void;
}

async function readPhoto(uri: string): Promise<ReceiptReading> {
  const [lines, { readReceipt }] = await Promise.all([
    recogniseText(uri),
    import('../../../domain/expenses/receipt'),
  ]);
  return readReceipt(lines, dayOf(new Date()));
}

/** A form's receipt, from the camera or the gallery to what was read on it. */
export function useReceipt(storedId: number | undefined, { onPhoto, onRead }: Listeners): ReceiptCapture {
  const [state, setState] = useState<State>({ receiptId: storedId });
  // A slow scan must not fill the form after its photo was removed or replaced.
  const shown = useRef<PreparedPhoto>(undefined);
  const report = (status: ReceiptStatus): void => setState((before) => ({ ...before, status }));

  async function prepare(source: () => Promise<string | undefined>): Promise<PreparedPhoto | undefined> {
    const uri = await source();
    if (!uri) return undefined;
    report('preparing');
    return preparePhoto(uri);
  }

  const { receiptId, photo, reading } = state;
  return {
    ...state,
    choice: { receiptId, newReceipt: photo && { bytes: photo.bytes, ocrText: reading?.text } },
    changed: photo !== undefined || receiptId !== storedId,
    report,
    async attach(source) {
      const taken = await prepare(source).catch((error: unknown) => {
        noteFault('preparePhoto', error);
        report('notAnImage');
      });
      if (!taken) return;
      shown.current = taken;
      onPhoto();
      setState({ photo: taken, status: 'reading' });
      const found = await readPhoto(taken.uri).catch((error: unknown) => void noteFault('readPhoto', error));
      if (shown.current !== taken) return;
      setState({ photo: taken, reading: found, status: found?.totalCentavos ? 'read' : 'unread' });
      if (found) onRead(found);
    },
    async mayUseCamera() {
      const allowed = await askForCamera().catch(() => false);
      if (!allowed) report('denied');
      return allowed;
    },
    remove() {
      shown.current = undefined;
      setState({});
    },
  };
}
