import { useState, type ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Empty, Loaded } from '../../components/States';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useProfile, useSaveKey, useToday } from '../../context/session';
import { useOnce } from '../../context/useLive';
import type { OrderEdit } from '../../domain/orders/editing';
import type { Customer } from '../../domain/records';
import { t } from '../../i18n';
import { editOrder, orderDetail, recordsForEdit } from '../../services/orders/orders';
import { EditOrderScreen } from './EditOrderScreen';
import { useGuarded } from './useGuarded';

export function EditOrderContainer({ id }: { id: number }): ReactElement {
  const go = useGo();
  const today = useToday();
  const profileId = useProfile()?.id ?? 0;
  const [key] = useSaveKey();
  const [picked, setPicked] = useState<Customer>();
  const found = useOnce(orderDetail, id);
  const records = useOnce(recordsForEdit, { orderId: id, customerId: picked?.id });
  const command = useGuarded(editOrder);
  const save = (edit: OrderEdit): void =>
    command.run({ ...edit, key }, () => {
      announce(t('common.saved'));
      go.back();
    });
  if (found.data) {
    return (
      <>
        <EditOrderScreen
          detail={found.data}
          records={records.data}
          stamp={{ at: new Date().toISOString(), day: today, by: profileId }}
          picked={picked}
          command={command}
          onPick={setPicked}
          onSave={save}
        />
        {command.approval}
      </>
    );
  }
  return (
    <Page title={t('orders.edit.title')} narrow>
      <Loaded state={found}>{() => <Empty icon="file-text" title={t('orders.missing')} />}</Loaded>
    </Page>
  );
}
