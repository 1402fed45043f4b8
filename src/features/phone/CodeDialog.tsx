import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Inline } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Busy } from '../../components/States';
import { Text } from '../../components/Text';
import { useCommand } from '../../context/useCommand';
import { t } from '../../i18n';
import { FRAME_LENGTHS } from '../../services/phone/wire/frames';
import type { UseCase } from '../../services/useCase';
import { CodeFrames } from './CodeFrames';
import { useShareText } from './useShareText';

interface CodeDialogProps<Input> {
  title: string;
  /** What to do on the other device. */
  hint: string;
  /** Runs once, when the dialog opens, and answers with the code. */
  make: UseCase<Input, string>;
  input: Input;
  way: keyof typeof FRAME_LENGTHS;
  /** For a code that holds a key. */
  cameraOnly?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function CodeDialog<Input>(props: CodeDialogProps<Input>): ReactElement {
  const { title, hint, way, cameraOnly, onClose, children } = props;
  const [code, setCode] = useState<string>();
  const [shared, share] = useShareText();
  const making = useCommand(props.make, { instant: true });
  const start = useRef(() => making.run(props.input, setCode));
  useEffect(() => start.current(), []);
  const footer = (
    <>
      <Notice {...shared} />
      <Inline wrap>
        {code && !cameraOnly && (
          <Button label={t('phone.code.asText')} fill onPress={() => share(code)} testID="code-text" />
        )}
        <Button label={t('common.done')} kind="solid" fill onPress={onClose} testID="code-done" />
      </Inline>
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      {code ? <CodeFrames code={code} frameLength={FRAME_LENGTHS[way]} /> : !making.error && <Busy />}
      {making.error ? <Notice text={making.error} testID="code-error" /> : <Text center>{hint}</Text>}
      {children}
    </Dialog>
  );
}
