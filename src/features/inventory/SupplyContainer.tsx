import { useState, type ReactElement } from 'react';

import { AbsentPage } from '../../components/LoadedPage';
import { useGo } from '../../context/navigation';
import { together, useLive, usePaged } from '../../context/useLive';
import { t } from '../../i18n';
import { listProducts } from '../../services/inventory/products';
import { listSupplies, stockLog, type LoggedMove } from '../../services/inventory/supplies';
import { AdjustDialog } from './AdjustDialog';
import { PurchaseDialog } from './PurchaseDialog';
import { SupplyScreen } from './SupplyScreen';

type Open = { dialog: 'adjust' } | { dialog: 'purchase'; purchase?: LoggedMove };

export function SupplyContainer({ id }: { id: number }): ReactElement {
  const go = useGo();
  const lists = together({ products: useLive(listProducts), supplies: useLive(listSupplies) });
  const log = usePaged(stockLog, { supplyId: id });
  const [open, setOpen] = useState<Open>();
  const supply = lists.data?.supplies.find((each) => each.id === id);
  if (!lists.data || !supply) return <AbsentPage title={t('inventory.supply')} state={lists} />;

  const close = (): void => setOpen(undefined);
  return (
    <>
      <SupplyScreen
        supply={supply}
        products={lists.data.products}
        log={log}
        onEdit={() => go.to('EditSupply', { id })}
        onAdjust={() => setOpen({ dialog: 'adjust' })}
        onPurchase={(purchase) => setOpen({ dialog: 'purchase', purchase })}
      />
      {open?.dialog === 'adjust' && <AdjustDialog supply={supply} onClose={close} />}
      {open?.dialog === 'purchase' && (
        <PurchaseDialog supply={supply} purchase={open.purchase} onClose={close} />
      )}
    </>
  );
}
