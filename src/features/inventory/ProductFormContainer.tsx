import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { AbsentPage } from '../../components/LoadedPage';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import { t } from '../../i18n';
import { listProducts, removeProduct, saveProduct } from '../../services/inventory/products';
import { ProductFormScreen } from './ProductFormScreen';

export function ProductFormContainer({ id }: { id?: number }): ReactElement {
  const go = useGo();
  const products = useOnce(listProducts, undefined);
  const save = useCommand(saveProduct);
  const remove = useCommand(removeProduct);
  const [asking, setAsking] = useState(false);
  const product = products.data?.find((each) => each.id === id);
  if (!products.data || product?.id !== id)
    return <AbsentPage title={t('inventory.products.title')} state={products} />;

  const leave = (news: string): void => {
    announce(news);
    go.back();
  };
  return (
    <>
      <ProductFormScreen
        product={product}
        products={products.data}
        command={{ busy: save.busy || remove.busy, error: save.error }}
        onSave={(form) => save.run(form, () => leave(t('common.saved')))}
        beside={
          product && <Button label={t('common.delete')} tone="danger" onPress={() => setAsking(true)} />
        }
      />
      {asking && product && (
        <ConfirmDialog
          title={t('inventory.products.deleteTitle', { name: product.name })}
          text={t('inventory.products.deleteText')}
          action={t('common.delete')}
          tone="danger"
          command={remove}
          onAction={() => remove.run(product.id, (outcome) => leave(t(`inventory.products.${outcome}`)))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
