import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { containerIcon } from '../../components/Icon';
import { Columns } from '../../components/Layout';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { Empty } from '../../components/States';
import type { Go } from '../../context/navigation';
import type { Product } from '../../domain/records';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import type { SupplyCard } from '../../services/inventory/supplies';
import { SupplyList } from './SupplyList';

interface ProductsScreenProps {
  products: readonly Product[];
  supplies: readonly SupplyCard[];
  go: Go;
}

function ProductRow({ product, onPress }: { product: Product; onPress: () => void }): ReactElement {
  const detail = joined(
    !product.active && t('inventory.products.inactive'),
    product.containerType !== 'other' && t(`common.container.${product.containerType}`),
    t(`inventory.products.kinds.${product.kind}`),
    product.soldNotLent && t('inventory.products.soldNotLent'),
  );
  return (
    <Row
      title={product.name}
      detail={detail}
      icon={containerIcon(product.containerType)}
      tone={product.active ? 'primary' : 'quiet'}
      onPress={onPress}
      testID="product-row"
    >
      <Peso centavos={product.priceCentavos} flagged={product.flagged} />
    </Row>
  );
}

export function ProductsScreen({ products, supplies, go }: ProductsScreenProps): ReactElement {
  const onSaleFirst = [...products].sort((a, b) => Number(b.active) - Number(a.active) || a.id - b.id);
  return (
    <Columns>
      <Section
        title={t('inventory.products.title')}
        action={
          <Button
            label={t('inventory.products.add')}
            icon="plus"
            kind="plain"
            onPress={() => go.to('NewProduct')}
          />
        }
      >
        <Rows>
          {onSaleFirst.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              onPress={() => go.to('EditProduct', { id: product.id })}
            />
          ))}
          {products.length === 0 && (
            <Empty
              icon="gallon"
              title={t('inventory.products.empty')}
              hint={t('inventory.products.emptyHint')}
            />
          )}
        </Rows>
      </Section>
      <Section
        title={t('inventory.title')}
        action={
          <Button label={t('inventory.add')} icon="plus" kind="plain" onPress={() => go.to('NewSupply')} />
        }
      >
        <SupplyList supplies={supplies} onOpen={(id) => go.to('Supply', { id })} />
      </Section>
    </Columns>
  );
}
