import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { Empty, Loaded } from '../../../components/States';
import { announce } from '../../../components/Toasts';
import { useGo } from '../../../context/navigation';
import { useMay, useToday } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { useLive } from '../../../context/useLive';
import type { Sale } from '../../../domain/orders/orders';
import { viewTicket } from '../../../forms/orders/ticketDraft';
import { t } from '../../../i18n';
import { buzzSaved } from '../../../native/haptics';
import { customerCard } from '../../../services/customers/customers';
import { listProducts } from '../../../services/inventory/products';
import { saveSale, undoSale } from '../../../services/orders/sales';
import { CustomerPicker } from '../../customers';
import { QuickOrderScreen } from './QuickOrderScreen';
import { clearDraft, useDraft } from './useDraft';

function NoProducts(): ReactElement {
  const go = useGo();
  const owner = useMay('manage');
  return (
    <Empty
      icon="gallon"
      title={t('orders.quickOrder.noProducts')}
      hint={owner ? undefined : t('orders.quickOrder.askOwner')}
    >
      {owner && (
        <Button
          label={t('insights.dashboard.start.product')}
          kind="solid"
          onPress={() => go.to('NewProduct')}
        />
      )}
    </Empty>
  );
}

export function QuickOrderContainer({ customerId }: { customerId?: number }): ReactElement {
  const go = useGo();
  const today = useToday();
  const [draft, changeDraft] = useDraft();
  const [picking, setPicking] = useState(false);
  const [lastSale, setLastSale] = useState<Sale>();
  const products = useLive(listProducts);
  const card = useLive(customerCard, draft.customerId ?? 0, { skip: draft.customerId === undefined });
  const save = useCommand(saveSale, { instant: true });
  const undo = useCommand(undoSale);

  // Another screen can start a ticket for a customer.
  useEffect(() => {
    if (customerId === undefined) return;
    changeDraft((open) => ({ ...open, customerId }));
    go.to('QuickOrder', { customerId: undefined });
  }, [customerId, changeDraft, go]);

  const onSale = products.data?.filter((product) => product.active) ?? [];
  if (onSale.length === 0) {
    return (
      <Page title={t('common.screens.quickOrder')}>
        <Loaded state={products}>{() => <NoProducts />}</Loaded>
      </Page>
    );
  }

  const customer = card.data ?? undefined;
  const view = viewTicket(draft, onSale, customer, today);
  // Until the picked customer is read, the ticket would have the wrong prices and no name.
  const ticket = draft.customerId !== undefined && card.data === undefined ? undefined : view.ticket;

  const saved = (sale: Sale): void => {
    buzzSaved();
    clearDraft(draft.key);
    undo.clearError();
    setLastSale(sale);
  };
  const undone = ({ number }: Sale['order']): void => {
    setLastSale(undefined);
    announce(t('orders.quickOrder.undone', { number }));
  };

  return (
    <>
      <QuickOrderScreen
        products={onSale}
        draft={draft}
        view={view}
        customer={customer}
        today={today}
        lastSale={view.lines.length === 0 ? lastSale : undefined}
        busy={undo.busy}
        error={save.error ?? undo.error}
        onChange={(change) => {
          // A change now would keep the lines being saved on the next ticket, and sell them twice.
          if (save.isRunning()) return;
          save.clearError();
          undo.clearError();
          changeDraft(change);
        }}
        onPickCustomer={() => setPicking(true)}
        onClear={() => clearDraft(draft.key)}
        onSave={ticket && (() => save.run(ticket, saved))}
        onUndo={(sale) => undo.run(sale.order.id, undone)}
      />
      {picking && (
        <CustomerPicker
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setPicking(false);
            changeDraft((open) => ({ ...open, customerId: id }));
          }}
        />
      )}
    </>
  );
}
