import type { BarcodeSettings, CameraType } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { askForCamera } from './camera';
import { prepareCodeReader } from './codeReader';

export type Facing = CameraType;
export type CameraFault = 'denied' | 'failed';

interface Props {
  facing: Facing;
  /** Called for each QR code in view, again and again. */
  onText(text: string): void;
  onFault(fault: CameraFault, error?: unknown): void;
}

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** Asks for the camera, then reads QR codes. `launchScanner` would need Google Play, so it is CameraView's own reader. */
export function CodeCamera(props: Props): ReactElement | null {
  const [camera, setCamera] = useState<typeof import('expo-camera')>();
  // In a browser CameraView keeps the first callback that it was given.
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  useEffect(() => {
    Promise.all([askForCamera(), import('expo-camera'), prepareCodeReader()]).then(
      ([allowed, loaded]) => (allowed ? setCamera(loaded) : latest.current.onFault('denied')),
      (error: unknown) => latest.current.onFault('failed', error),
    );
  }, []);
  if (!camera) return null;
  return (
    <camera.CameraView
      style={{ flex: 1 }}
      facing={props.facing}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => latest.current.onText(data)}
      onMountError={(error) => latest.current.onFault('failed', error)}
    />
  );
}
