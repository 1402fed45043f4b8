import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog, Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Fact } from '../../components/Row';
import { Loaded, type CommandState } from '../../components/States';
import { announce } from '../../components/Toasts';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import { hasMoneyHeld, holdsContainers } from '../../domain/customers/customerRemoval';
import { pesos } from '../../domain/pesos';
import { refusalText, t } from '../../i18n';
import { containersText } from '../../i18n/format';
import { customerDeleteBlock, deleteCustomer, type CustomerEntry } from '../../services/customers/customers';

interface DeleteCustomerDialogProps {
  customer: CustomerEntry;
  archiving: CommandState;
  onArchive: () => void;
  onDeleted: () => void;
  onClose: () => void;
}

/** Says what stands in the way or would be lost, and offers to archive in either case. */
export function DeleteCustomerDialog({
  customer,
  archiving,
  onArchive,
  onDeleted,
  onClose,
}: DeleteCustomerDialogProps): ReactElement | null {
  const { id, name, balanceCentavos } = customer;
  const block = useOnce(customerDeleteBlock, id);
  const command = useCommand(deleteCustomer);
  const holds = holdsContainers(customer);
  const remove = (): void =>
    command.run({ id, writeOff: holds }, () => {
      announce(t('customers.remove.done', { name }));
      onDeleted();
    });
  const archiveInstead = !customer.archived && (
    <>
      <Notice text={archiving.error} />
      <Button
        label={t('customers.archive.instead')}
        icon="archive"
        busy={archiving.busy}
        onPress={onArchive}
        testID="archive-instead"
      />
    </>
  );
  if (block.data === undefined && !block.error) return null;
  if (block.data !== null || hasMoneyHeld(customer)) {
    const { advanceCentavos, depositCentavos } = customer;
    return (
      <Dialog title={t('customers.remove.blockedTitle', { name })} onClose={onClose} footer={archiveInstead}>
        <Loaded state={block}>
          {(reason) => reason && <Notice tone="accent" text={refusalText(reason, { balanceCentavos })} />}
        </Loaded>
        <Notice tone="accent" text={hasMoneyHeld(customer) ? refusalText('customerHasMoney') : undefined} />
        {advanceCentavos ? (
          <Fact label={t('customers.account.advance')}>{pesos(advanceCentavos)}</Fact>
        ) : null}
        {depositCentavos ? (
          <Fact label={t('customers.account.deposit')}>{pesos(depositCentavos)}</Fact>
        ) : null}
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('customers.remove.title', { name })}
      text={t('customers.remove.text')}
      action={t(holds ? 'customers.remove.anyway' : 'common.delete')}
      tone="danger"
      command={command}
      onAction={remove}
      onClose={onClose}
    >
      {holds && (
        <>
          <Notice
            tone="accent"
            text={t('customers.remove.holds', { containers: containersText(customer.containersHeld) })}
          />
          {archiveInstead}
        </>
      )}
    </ConfirmDialog>
  );
}
