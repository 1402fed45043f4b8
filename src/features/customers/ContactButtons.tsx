import type { ReactElement } from 'react';

import { IconButton } from '../../components/Button';
import type { Customer } from '../../domain/records';
import { t } from '../../i18n';
import { callPhone, textPhone } from '../../native/phoneCall';

interface ContactButtonsProps {
  customer: Pick<Customer, 'name' | 'phone'>;
  /** Gets the sentence to show when this device cannot call or text, and undefined when it could. */
  onTried: (problem: string | undefined) => void;
}

/** Call and Text, for a customer who has a phone. */
export function ContactButtons({
  customer: { name, phone },
  onTried,
}: ContactButtonsProps): ReactElement | null {
  if (!phone) return null;
  const reach = (open: typeof callPhone, problem: string) => (): void =>
    void open(phone).then((opened) => onTried(opened ? undefined : problem));
  return (
    <>
      <IconButton
        icon="phone"
        kind="tinted"
        label={t('customers.call', { name })}
        onPress={reach(callPhone, t('customers.noDialler', { phone }))}
        testID="customer-call"
      />
      <IconButton
        icon="message-square"
        kind="tinted"
        label={t('customers.text', { name })}
        onPress={reach(textPhone, t('customers.noTexting', { phone }))}
        testID="customer-text"
      />
    </>
  );
}
