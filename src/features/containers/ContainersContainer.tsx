import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useGo } from '../../context/navigation';
import { useLive } from '../../context/useLive';
import { t } from '../../i18n';
import { containerStanding } from '../../services/containers/containers';
import { ContainersScreen } from './ContainersScreen';

export function ContainersContainer(): ReactElement {
  const go = useGo();
  return (
    <Page title={t('common.places.containers')}>
      <Loaded state={useLive(containerStanding)}>
        {(standing) => <ContainersScreen {...standing} onCustomer={(id) => go.to('Customer', { id })} />}
      </Loaded>
    </Page>
  );
}
