import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { Inline } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Tap } from '../../../components/Tap';
import { useLive } from '../../../context/useLive';
import { radius, space } from '../../../design/tokens';
import { t } from '../../../i18n';
import { displayUri } from '../../../native/files';
import { ImageViewer } from '../../../native/imageViewer';
import { receiptImage } from '../../../services/expenses/receipts';

/** A thumbnail that opens full screen. */
export function ReceiptPhoto({ uri }: { uri: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const header = (
    <Inline style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
      <Button label={t('common.close')} icon="x" tone="quiet" onPress={close} />
    </Inline>
  );
  return (
    <>
      <Tap label={t('expenses.receipts.view')} onPress={() => setOpen(true)} testID="receipt-photo">
        <Image aria-hidden source={{ uri }} style={styles.thumbnail} />
      </Tap>
      {open && (
        <ImageViewer uri={uri} label={t('expenses.receipts.receipt')} header={header} onClose={close} />
      )}
    </>
  );
}

export function StoredReceiptPhoto({ id }: { id: number }): ReactElement | null {
  const path = useLive(receiptImage, id).data;
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    if (!path) return;
    const opened = displayUri(path).catch(() => undefined);
    void opened.then((image) => setUri(image?.uri ?? null));
    return () => void opened.then((image) => image?.release());
  }, [path]);
  if (uri === null) return <Notice tone="accent" text={t('expenses.receipts.missing')} />;
  return uri ? <ReceiptPhoto uri={uri} /> : null;
}

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 104, borderRadius: radius.field },
  header: { justifyContent: 'flex-end', padding: space.md },
});
