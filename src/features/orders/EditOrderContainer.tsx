import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Empty, Loaded } from '../../components/States';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useToday } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import type { OrderEdit } from '../../domain/orders/corrections';
import { t } from '../../i18n';
import { editOrder, orderDetail } from '../../services/orders/orders';
import { EditOrderScreen } from './EditOrderScreen';

export function EditOrderContainer({ id }: { id: number }): ReactElement {
  const go = useGo();
  const today = useToday();
  const found = useOnce(orderDetail, id);
  const command = useCommand(editOrder);
  const save = (edit: OrderEdit): void =>
    command.run(edit, () => {
      announce(t('common.saved'));
      go.back();
    });
  if (found.data)
    return <EditOrderScreen detail={found.data} today={today} command={command} onSave={save} />;
  return (
    <Page title={t('orders.edit.title')} narrow>
      <Loaded state={found}>{() => <Empty icon="file-text" title={t('orders.missing')} />}</Loaded>
    </Page>
  );
}
