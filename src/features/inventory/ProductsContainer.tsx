import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useGo } from '../../context/navigation';
import { together, useLive } from '../../context/useLive';
import { t } from '../../i18n';
import { listProducts } from '../../services/inventory/products';
import { listSupplies } from '../../services/inventory/supplies';
import { ProductsScreen } from './ProductsScreen';

export function ProductsContainer(): ReactElement {
  const go = useGo();
  const lists = together({ products: useLive(listProducts), supplies: useLive(listSupplies) });
  return (
    <Page title={t('common.screens.products')}>
      <Loaded state={lists}>{(data) => <ProductsScreen {...data} go={go} />}</Loaded>
    </Page>
  );
}
