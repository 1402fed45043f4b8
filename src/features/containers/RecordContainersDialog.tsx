import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { checks } from '../../components/fields/checks';
import { TextField } from '../../components/fields/TextField';
import { Pills } from '../../components/Pills';
import { Fact } from '../../components/Row';
import { announce } from '../../components/Toasts';
import { useSaveKey } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { COUNTER_REASONS, NO_CONTAINERS } from '../../domain/containers/containers';
import type { Customer } from '../../domain/records';
import {
  readContainers,
  typedContainers,
  type TypedContainers,
} from '../../forms/containers/typedContainers';
import { t } from '../../i18n';
import { containersText } from '../../i18n/format';
import { recordContainers } from '../../services/customers/customers';
import { ContainerCounts } from './ContainerCounts';

/** A return, loan, loss or recount at the counter. */
export function RecordContainersDialog({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}): ReactElement {
  const held = customer.containersHeld;
  const [key] = useSaveKey();
  const command = useCommand(recordContainers);
  const [reason, setReason] = useState<(typeof COUNTER_REASONS)[number]>('return');
  const [entered, setEntered] = useState<TypedContainers>();
  const [note, setNote] = useState('');
  // A recount starts from what is on record, and any other move from zero.
  const start = reason === 'recount' ? held : NO_CONTAINERS;
  const typed = entered ?? typedContainers(start);
  const counts = readContainers(typed) ?? start;
  const noteError = checks.note(note);
  const save = (): void =>
    command.run({ key, customerId: customer.id, reason, counts, note }, () => {
      announce(t('common.saved'));
      onClose();
    });
  return (
    <ConfirmDialog
      title={t('customers.containers.recordTitle')}
      action={t('common.save')}
      disabled={noteError !== undefined || (counts.gallon === start.gallon && counts.slim === start.slim)}
      command={command}
      onAction={save}
      onClose={onClose}
    >
      <Pills
        label={t('customers.containers.what')}
        options={COUNTER_REASONS.map((value) => ({
          value,
          label: t(`customers.containers.reason.${value}`),
          testID: `move-${value}`,
        }))}
        value={reason}
        onChange={(next) => {
          // A count of those that moved, read as the number held, would zero the other type.
          if (next === 'recount' || reason === 'recount') setEntered(undefined);
          setReason(next);
        }}
      />
      <Fact label={t('customers.containers.onRecord')}>{containersText(held)}</Fact>
      <ContainerCounts
        label={t(`customers.containers.counts.${reason}`)}
        value={typed}
        onChange={setEntered}
        testID="move"
      />
      <TextField
        label={t('common.optional', { label: t('common.note') })}
        value={note}
        onChange={setNote}
        error={noteError}
      />
    </ConfirmDialog>
  );
}
