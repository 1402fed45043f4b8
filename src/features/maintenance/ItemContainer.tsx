import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Loaded, NotFound } from '../../components/States';
import { useLeaveWhenDeleted } from '../../context/useLeaveWhenDeleted';
import { useLive } from '../../context/useLive';
import { t } from '../../i18n';
import { listMaintenance } from '../../services/maintenance/maintenance';
import { ItemPanel } from './ItemPanel';

export function ItemContainer({ id }: { id: number }): ReactElement {
  const standings = useLive(listMaintenance);
  const standing = standings.data?.find(({ item }) => item.id === id);
  useLeaveWhenDeleted(standings.data && standing !== undefined);
  return (
    <Page title={t('common.screens.maintenance')} narrow fixed>
      <Loaded state={standings}>{() => (standing ? <ItemPanel standing={standing} /> : <NotFound />)}</Loaded>
    </Page>
  );
}
