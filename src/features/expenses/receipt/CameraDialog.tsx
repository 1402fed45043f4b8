import { useRef, useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { t } from '../../../i18n';
import { Viewfinder, type Shutter } from '../../../native/camera';

interface Props {
  onPhoto: (uri: string | undefined) => void;
  onFailure: () => void;
  onClose: () => void;
}

export function CameraDialog({ onPhoto, onFailure, onClose }: Props): ReactElement {
  const shutter = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const capture = (): void => {
    setReady(false);
    shutter.current?.takePhoto().then(onPhoto, onFailure);
  };
  const footer = (
    <Button
      label={t('expenses.receipts.shutter')}
      icon="camera"
      kind="solid"
      large
      disabled={!ready}
      onPress={capture}
      testID="receipt-shutter"
    />
  );
  return (
    <Dialog title={t('expenses.receipts.camera')} fixed footer={footer} onClose={onClose}>
      <Viewfinder ref={shutter} onReady={() => setReady(true)} onFailure={onFailure} />
    </Dialog>
  );
}
