import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useGo } from '../../context/navigation';
import { useLive } from '../../context/useLive';
import { t } from '../../i18n';
import { containerTotals } from '../../services/containers/containers';
import { ContainersScreen } from './ContainersScreen';

export function ContainersContainer(): ReactElement {
  const go = useGo();
  return (
    <Page title={t('common.screens.containers')}>
      <Loaded state={useLive(containerTotals)}>
        {(standing) => <ContainersScreen {...standing} onCustomer={(id) => go.to('Customer', { id })} />}
      </Loaded>
    </Page>
  );
}
