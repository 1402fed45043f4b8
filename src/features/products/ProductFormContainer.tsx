import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/places';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import { t } from '../../i18n';
import { listProducts, saveProduct } from '../../services/products';
import { ProductFormScreen } from './ProductFormScreen';

export function ProductFormContainer({ id }: { id?: number }): ReactElement {
  const go = useGo();
  const products = useOnce(listProducts, undefined);
  const save = useCommand(saveProduct);
  if (!products.data) {
    return (
      <Page title={t('products.title')}>
        <Loaded state={products}>{() => null}</Loaded>
      </Page>
    );
  }
  return (
    <ProductFormScreen
      product={products.data.find((product) => product.id === id)}
      products={products.data}
      command={save}
      onSave={(form) =>
        save.run(form, () => {
          announce(t('common.saved'));
          go.back();
        })
      }
    />
  );
}
