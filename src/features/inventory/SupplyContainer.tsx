import { useState, type ReactElement } from 'react';

import { AbsentPage } from '../../components/LoadedPage';
import { useGo } from '../../context/navigation';
import { useLeaveWhenDeleted } from '../../context/useLeaveWhenDeleted';
import { together, useLive, usePaged } from '../../context/useLive';
import { t } from '../../i18n';
import { listProducts } from '../../services/inventory/products';
import { listSupplies, stockLog, type LoggedMove } from '../../services/inventory/supplies';
import { AdjustDialog } from './AdjustDialog';
import { DeleteAdjustmentDialog } from './DeleteAdjustmentDialog';
import { PurchaseDialog } from './PurchaseDialog';
import { SupplyScreen } from './SupplyScreen';

type Open =
  | { dialog: 'adjust' }
  | { dialog: 'purchase'; purchase?: LoggedMove }
  | { dialog: 'delete'; move: LoggedMove };

export function SupplyContainer({ id }: { id: number }): ReactElement {
  const go = useGo();
  const lists = together({ products: useLive(listProducts), supplies: useLive(listSupplies) });
  const log = usePaged(stockLog, { supplyId: id });
  const [open, setOpen] = useState<Open>();
  const supply = lists.data?.supplies.find((each) => each.id === id);
  useLeaveWhenDeleted(lists.data && supply !== undefined);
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
        onPurchase={() => setOpen({ dialog: 'purchase' })}
        onOpen={(move) =>
          setOpen(
            move.reason === 'purchase' ? { dialog: 'purchase', purchase: move } : { dialog: 'delete', move },
          )
        }
      />
      {open?.dialog === 'adjust' && <AdjustDialog supply={supply} onClose={close} />}
      {open?.dialog === 'delete' && (
        <DeleteAdjustmentDialog supply={supply} move={open.move} onClose={close} />
      )}
      {open?.dialog === 'purchase' && (
        <PurchaseDialog supply={supply} purchase={open.purchase} onClose={close} />
      )}
    </>
  );
}
