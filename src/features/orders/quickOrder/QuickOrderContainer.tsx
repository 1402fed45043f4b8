import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { Empty, Loaded } from '../../../components/States';
import { announce } from '../../../components/Toasts';
import { useGo } from '../../../context/navigation';
import { useMay, useToday } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { useEntryDay } from '../../../context/useEntryDay';
import { useLive } from '../../../context/useLive';
import type { Sale } from '../../../domain/orders/selling';
import { viewTicket, withCustomer } from '../../../forms/orders/ticketDraft';
import { t } from '../../../i18n';
import { itemsText } from '../../../i18n/format';
import { buzzSaved } from '../../../native/haptics';
import { customerCard } from '../../../services/customers/customers';
import { listProducts } from '../../../services/inventory/products';
import { openAccount } from '../../../services/money/payments';
import { saveSale, undoSale } from '../../../services/orders/sales';
import { CustomerPicker } from '../../customers';
import { useGuarded } from '../useGuarded';
import { useUndoWindow } from '../useUndoWindow';
import { QuickOrderScreen } from './QuickOrderScreen';
import { TakeOverDialog } from './TakeOverDialog';
import { clearDraft, useDraft, type ChangeDraft } from './useDraft';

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

export function QuickOrderContainer({ customerId: askedFor }: { customerId?: number }): ReactElement {
  const go = useGo();
  const today = useToday();
  const [day, setDay] = useEntryDay('sale');
  const [draft, changeDraft] = useDraft();
  const [picking, setPicking] = useState(false);
  const [lastSale, setLastSale] = useState<Sale>();
  const undoable = useUndoWindow(lastSale?.order);
  const products = useLive(listProducts);
  const nameless = draft.customerId === undefined;
  const card = useLive(customerCard, draft.customerId ?? 0, { skip: nameless });
  const account = useLive(openAccount, draft.customerId ?? 0, { skip: nameless });
  const save = useCommand(saveSale, { instant: true });
  const undo = useGuarded(undoSale);

  // Another screen can start a ticket for a customer. One that is half made for someone else is asked about.
  const inTheWay = askedFor !== undefined && draft.items.length > 0 && draft.customerId !== askedFor;
  const answered = useCallback(() => go.to('QuickOrder', { customerId: undefined }), [go]);
  useEffect(() => {
    if (askedFor === undefined || inTheWay) return;
    changeDraft((open) => withCustomer(open, askedFor));
    answered();
  }, [askedFor, inTheWay, changeDraft, answered]);

  const onSale = products.data?.filter((product) => product.active) ?? [];
  if (onSale.length === 0) {
    return (
      <Page title={t('common.screens.quickOrder')}>
        <Loaded state={products}>{() => <NoProducts />}</Loaded>
      </Page>
    );
  }

  const customer = card.data ?? undefined;
  const view = viewTicket(draft, onSale, customer && { ...customer, ...account.data }, today, day);
  // Until the picked customer is read, the ticket would have the wrong prices and debts, and no name.
  const ticket = nameless || (card.data !== undefined && account.data) ? view.ticket : undefined;

  // A tap made while a ticket is being saved belongs to the next one.
  const change: ChangeDraft = (changed) => {
    save.clearError();
    undo.clearError();
    save.whenIdle(() => changeDraft(changed));
  };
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
        day={day}
        onDay={setDay}
        lastSale={undoable ? lastSale : undefined}
        busy={undo.busy || save.busy}
        error={save.error ?? undo.error}
        onChange={change}
        onPickCustomer={() => setPicking(true)}
        onCustomer={(id) => change((open) => withCustomer(open, id))}
        onClear={() => clearDraft(draft.key)}
        onSave={ticket && (() => save.run(ticket, saved))}
        onUndo={(sale) => undo.run(sale.order.id, undone)}
      />
      {undo.approval}
      {inTheWay && (
        <TakeOverDialog
          customerId={askedFor}
          items={itemsText(view.lines, onSale)}
          openFor={customer?.name ?? t('common.walkIn')}
          onReplace={() => clearDraft(draft.key)}
          onKeep={answered}
        />
      )}
      {picking && (
        <CustomerPicker
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setPicking(false);
            change((open) => withCustomer(open, id));
          }}
        />
      )}
    </>
  );
}
