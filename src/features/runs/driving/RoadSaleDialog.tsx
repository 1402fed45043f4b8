import { useState, type ReactElement } from 'react';

import { Ask } from '../../../components/Dialog';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import type { CommandState } from '../../../context/useCommand';
import { priceItems, readItems, totalOf, type Item, type TypedItem } from '../../../domain/orders/lines';
import type { Customer, Product } from '../../../domain/records';
import { t } from '../../../i18n';
import { ItemsEditor } from '../../orders/ItemsEditor';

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
    <Ask
      {...asking}
      title={t('drive.road.saleTo', { name: customer.name })}
      action={t('drive.road.add')}
      disabled={items.length === 0}
      onAction={() => onSave(items)}
    >
      <ItemsEditor items={typed} products={products} onChange={setTyped} />
      <Fact label={t('common.total')}>
        <Peso centavos={totalOf(priceItems(items, products, customer))} look="heading" />
      </Fact>
    </Ask>
  );
}
