import { useState, type ReactElement, type ReactNode } from 'react';

import { Dialog } from '../../components/Dialog';
import { PinField } from '../../components/fields/PinField';
import { Notice } from '../../components/Notice';
import { isPin } from '../../domain/people/pins';
import { t } from '../../i18n';

interface PinDialogProps {
  /** Whose PIN is asked for. */
  name: string;
  error: string | undefined;
  /** Called at the fourth digit, with no button to tap. */
  onPin: (pin: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function PinDialog({ name, error, onPin, onClose, children }: PinDialogProps): ReactElement {
  const [tries, setTries] = useState(0);
  const typed = (pin: string): void => {
    if (!isPin(pin)) return;
    setTries(tries + 1);
    onPin(pin);
  };
  return (
    <Dialog title={t('people.pinFor', { name })} onClose={onClose}>
      <PinField key={tries} label={t('people.pin')} bare autoFocus onChange={typed} />
      <Notice text={error} testID="pin-error" />
      {children}
    </Dialog>
  );
}
