import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { t } from '../../i18n';
import { OrderPanel } from './OrderPanel';

export function OrderContainer({ id }: { id: number }): ReactElement {
  return (
    <Page title={t('orders.title')} narrow>
      <OrderPanel id={id} />
    </Page>
  );
}
