import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { useGo } from '../../context/navigation';
import { t } from '../../i18n';
import { CustomerPanel } from './CustomerPanel';

export function CustomerContainer({ id }: { id: number }): ReactElement {
  const go = useGo();
  return (
    <Page title={t('customers.title')}>
      <CustomerPanel id={id} roomy onDeleted={() => go.to('Customers')} />
    </Page>
  );
}
