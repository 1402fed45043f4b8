import type { CameraView } from 'expo-camera';
import { lazy, Suspense, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';

const Preview = lazy(async () => ({ default: (await import('expo-camera')).CameraView }));

/** Shows the system's question the first time. After a lasting refusal it answers false at once. */
export async function askForCamera(): Promise<boolean> {
  const { Camera } = await import('expo-camera');
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export interface Shutter {
  /** The URI of a temporary file. Call it only after `onReady`. */
  takePhoto(): Promise<string | undefined>;
}

interface Props {
  ref: Ref<Shutter>;
  onReady(): void;
  onFailure(): void;
}

export function Viewfinder({ ref, onReady, onFailure }: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await camera.current?.takePictureAsync())?.uri,
  }));
  return (
    <Suspense>
      <Preview
        ref={camera}
        style={{ flex: 1 }}
        facing="back"
        onCameraReady={onReady}
        onMountError={onFailure}
      />
    </Suspense>
  );
}
