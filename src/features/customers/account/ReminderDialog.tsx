import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Inline } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useGo } from '../../../context/navigation';
import { useMay } from '../../../context/session';
import { useLive } from '../../../context/useLive';
import { localPhones } from '../../../domain/customers/phones';
import type { Customer } from '../../../domain/records';
import { t } from '../../../i18n';
import { reminderText } from '../../../i18n/customers/letters';
import { textPhone } from '../../../native/phoneCall';
import { letterhead } from '../../../services/customers/account';
import { useLetterWords } from './useLetterWords';
import { useSending } from './useSending';

interface ReminderDialogProps {
  customer: Customer;
  /** What they owe for what was handed over. */
  centavos: number;
  onClose: () => void;
}

export function ReminderDialog({ customer, centavos, onClose }: ReminderDialogProps): ReactElement {
  const { name, phone = '' } = customer;
  const go = useGo();
  const isOwner = useMay('manage');
  const station = useLive(letterhead);
  const { busy, error, send, share } = useSending(onClose);
  const { words, chooser } = useLetterWords();
  const text = station.data && words && reminderText(words, { station: station.data, customer }, centavos);
  const hasNumber = localPhones(phone).length > 0;
  const footer = text && (
    <>
      <Notice text={error} />
      <Inline wrap>
        <Button
          label={t('customers.account.share')}
          icon="share-2"
          kind={hasNumber ? 'tinted' : 'solid'}
          fill
          busy={busy}
          onPress={() => share(text)}
          testID="reminder-share"
        />
        {hasNumber && (
          <Button
            label={t('customers.account.reminder.sms')}
            icon="message-square"
            kind="solid"
            fill
            busy={busy}
            onPress={() => send(() => textPhone(phone, text), onClose)}
            testID="reminder-sms"
          />
        )}
      </Inline>
    </>
  );
  return (
    <Dialog title={t('customers.account.reminder.title', { name })} onClose={onClose} footer={footer}>
      {!station.data?.reminderWording && chooser}
      <Loaded state={station}>
        {() => (
          <Card>
            <Text selectable testID="reminder-text">
              {text}
            </Text>
          </Card>
        )}
      </Loaded>
      {isOwner && (
        <Button
          label={t('customers.account.reminder.reword')}
          kind="plain"
          onPress={() => go.to('Settings')}
        />
      )}
    </Dialog>
  );
}
