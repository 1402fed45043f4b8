import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/fields/TextField';
import { Inline, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { noteFault } from '../../context/faults';
import { radius } from '../../design/tokens';
import { errorText, t } from '../../i18n';
import { openAppSettings } from '../../native/appSettings';
import { CodeCamera, type CameraFault, type Facing } from '../../native/codeCamera';
import { FrameGatherer, type Gathered } from '../../services/phone/wire/frames';

export interface Arrival {
  text: string;
  /** Read by the camera, and not pasted. */
  scanned: boolean;
}

interface ScanDialogProps {
  title: string;
  /** What to do on the other device. */
  hint: string;
  /** A pairing code is read with the camera only. */
  start?: 'camera' | 'text' | 'cameraOnly';
  /** Closes the dialog if all is well. Its refusal is shown, and the camera stays on for another code. */
  onCode: (arrival: Arrival) => Promise<void>;
  onClose: () => void;
}

function Camera(props: {
  facing: Facing;
  onText: (text: string) => void;
  onFault: (fault: CameraFault, error?: unknown) => void;
  gathered: Gathered | undefined;
  hint: string;
}): ReactElement {
  const { gathered, hint, ...camera } = props;
  const parts = gathered && t('phone.scanner.parts', { have: gathered.have, total: gathered.total });
  return (
    <Stack fill gap="sm" testID="code-scanner">
      <View style={{ flex: 1, overflow: 'hidden', borderRadius: radius.field, backgroundColor: '#000000' }}>
        <CodeCamera {...camera} />
      </View>
      <ProgressBar
        label={parts ?? t('phone.scanner.aim')}
        done={gathered?.have ?? 0}
        total={gathered?.total ?? 1}
      />
      <Text look="strong" center testID="code-parts">
        {parts ?? t('phone.scanner.aim')}
      </Text>
      <Text look="caption" tone="quiet" center>
        {hint}
      </Text>
    </Stack>
  );
}

function CameraRefused({ fault, cameraOnly }: { fault: CameraFault; cameraOnly: boolean }): ReactElement {
  const [noSettings, setNoSettings] = useState(false);
  return (
    <Stack gap="sm">
      <Notice
        tone="accent"
        text={t(cameraOnly ? `phone.scanner.${fault}Pairing` : `phone.scanner.${fault}`)}
        testID="camera-refused"
      />
      {fault === 'denied' && (
        <Button
          label={t('phone.scanner.openSettings')}
          onPress={() => void openAppSettings().then((opened) => setNoSettings(!opened))}
        />
      )}
      {noSettings && <Notice tone="quiet" text={t('phone.scanner.settingsHint')} />}
    </Stack>
  );
}

/** Takes one code, through the camera or as pasted text. */
export function ScanDialog({
  title,
  hint,
  start = 'camera',
  onCode,
  onClose,
}: ScanDialogProps): ReactElement {
  const cameraOnly = start === 'cameraOnly';
  const [filming, setFilming] = useState(start !== 'text');
  const [facing, setFacing] = useState<Facing>('back');
  const [fault, setFault] = useState<CameraFault>();
  const [gathered, setGathered] = useState<Gathered>();
  const [pasted, setPasted] = useState('');
  const [error, setError] = useState<string>();
  const [gatherer] = useState(() => new FrameGatherer());
  const working = useRef(false);
  // The camera goes on seeing a code after it is read.
  const lastCode = useRef<string>(undefined);

  function explain(cause: unknown): void {
    noteFault('reading a code', cause);
    setError(errorText(cause, t('phone.scanner.unreadable')));
  }

  function hand(arrival: Arrival): void {
    if (working.current) return;
    working.current = true;
    setError(undefined);
    void onCode(arrival)
      .catch(explain)
      .finally(() => (working.current = false));
  }

  function onFrame(frame: string): void {
    if (working.current) return;
    try {
      const now = gatherer.add(frame);
      setGathered((before) => (before?.have === now.have && before.total === now.total ? before : now));
      if (now.code === undefined) return setError(undefined);
      if (now.code !== lastCode.current) hand({ text: (lastCode.current = now.code), scanned: true });
    } catch (cause) {
      explain(cause);
    }
  }

  function film(on: boolean): void {
    lastCode.current = undefined;
    setFilming(on);
    setFault(undefined);
    setError(undefined);
  }

  function onFault(kind: CameraFault, cause?: unknown): void {
    if (cause) noteFault('starting the camera', cause);
    setFault(kind);
    setFilming(false);
  }

  const footer = (
    <>
      <Notice text={error} testID="code-error" />
      <Inline wrap>
        {filming ? (
          <Button
            label={t('phone.scanner.flip')}
            fill
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            testID="code-flip"
          />
        ) : (
          <Button label={t('phone.scanner.toCamera')} fill onPress={() => film(true)} testID="code-camera" />
        )}
        {cameraOnly ? null : filming ? (
          <Button label={t('phone.scanner.toText')} fill onPress={() => film(false)} testID="code-paste" />
        ) : (
          <Button
            label={t('phone.scanner.read')}
            kind="solid"
            fill
            disabled={pasted.trim() === ''}
            onPress={() => hand({ text: pasted, scanned: false })}
            testID="code-read"
          />
        )}
      </Inline>
    </>
  );

  return (
    <Dialog title={title} onClose={onClose} fixed={filming} footer={footer}>
      {filming && <Camera {...{ facing, gathered, hint, onFault }} onText={onFrame} />}
      {fault && <CameraRefused fault={fault} cameraOnly={cameraOnly} />}
      {!filming && !cameraOnly && (
        <TextField
          label={t('phone.scanner.paste')}
          hint={t('phone.scanner.pasteHint')}
          value={pasted}
          onChange={setPasted}
          multiline
          autoCapitalize="none"
          selectTextOnFocus
          style={{ height: 120, textAlignVertical: 'top' }}
          testID="code-pasted"
        />
      )}
    </Dialog>
  );
}
