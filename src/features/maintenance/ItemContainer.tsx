import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Loaded, NotFound } from '../../components/States';
import { useLive } from '../../context/useLive';
import { t } from '../../i18n';
import { listMaintenance } from '../../services/maintenance/maintenance';
import { ItemPanel } from './ItemPanel';

export function ItemContainer({ id }: { id: number }): ReactElement {
  return (
    <Page title={t('common.screens.maintenance')} narrow fixed>
      <Loaded state={useLive(listMaintenance)}>
        {(standings) => {
          const standing = standings.find(({ item }) => item.id === id);
          return standing ? <ItemPanel standing={standing} /> : <NotFound />;
        }}
      </Loaded>
    </Page>
  );
}
