import { useState, type ReactElement, type ReactNode } from 'react';

import { Dialog } from '../../components/Dialog';
import { PinField } from '../../components/fields/PinField';
import { Notice } from '../../components/Notice';
import { isPin, type WrongPins } from '../../domain/people/pins';
import { refusalText, t } from '../../i18n';
import { usePinWait } from './usePinWait';

interface PinDialogProps {
  /** Whose PIN is asked for. */
  name: string;
  /** That profile's wrong tries, for counting down the delay. */
  wrongPins?: WrongPins;
  error: string | undefined;
  /** Called at the fourth digit, with no button to tap. */
  onPin: (pin: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function PinDialog({
  name,
  wrongPins = {},
  error,
  onPin,
  onClose,
  children,
}: PinDialogProps): ReactElement {
  const [tries, setTries] = useState(0);
  const seconds = usePinWait(wrongPins);
  // A try during the delay is refused with a number of seconds that is soon out of date.
  const [triedEarly, setTriedEarly] = useState(false);
  const checked = tries > 0 && !triedEarly;
  const wait = checked ? t('people.wrongThenWait', { seconds }) : refusalText('pinDelay', { seconds });
  const typed = (pin: string): void => {
    if (!isPin(pin)) return;
    setTries(tries + 1);
    setTriedEarly(seconds > 0);
    onPin(pin);
  };
  return (
    <Dialog title={t('people.pinFor', { name })} onClose={onClose}>
      <PinField key={tries} label={t('people.pin')} bare autoFocus onChange={typed} />
      <Notice text={seconds > 0 ? wait : triedEarly ? undefined : error} testID="pin-error" />
      {children}
    </Dialog>
  );
}
