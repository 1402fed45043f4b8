import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import type { CommandState } from '../../../components/States';
import { priceItems, totalOf, type Item } from '../../../domain/orders/lines';
import type { Customer, Product } from '../../../domain/records';
import { readItems, type TypedItem } from '../../../forms/orders/typedItems';
import { t } from '../../../i18n';
import { ItemsEditor } from '../../orders';

interface RoadSaleDialogProps {
  customer: Customer;
  products: readonly Product[];
  command: CommandState;
  onSave: (items: Item[]) => void;
  onClose: () => void;
}

export function RoadSaleDialog({ customer, products, onSave, ...asking }: RoadSaleDialogProps): ReactElement {
  const [typed, setTyped] = useState<TypedItem[]>([]);
  const items = readItems(typed) ?? [];
  return (
    <ConfirmDialog
      {...asking}
      title={t('runs.drive.road.saleTo', { name: customer.name })}
      action={t('runs.drive.road.add')}
      disabled={items.length === 0}
      onAction={() => onSave(items)}
    >
      <ItemsEditor items={typed} products={products} onChange={setTyped} />
      <Fact label={t('common.total')}>
        <Peso centavos={totalOf(priceItems(items, products, customer))} look="heading" />
      </Fact>
    </ConfirmDialog>
  );
}
