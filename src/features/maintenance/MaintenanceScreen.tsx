import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { SplitPage } from '../../components/Page';
import { Empty, type ReadState } from '../../components/States';
import type { ItemDue } from '../../domain/maintenance/maintenanceDue';
import { t } from '../../i18n';
import { MaintenanceRow } from './MaintenanceRow';

interface Props {
  standings: ReadState<ItemDue[]>;
  selectedId: number | undefined;
  detail: ReactNode;
  onOpen: (id: number) => void;
  onAdd: () => void;
}

export function MaintenanceScreen({ standings, selectedId, detail, onOpen, onAdd }: Props): ReactElement {
  const list = (
    <>
      <List
        state={standings}
        keyOf={({ item }) => item.id}
        renderRow={(standing) => (
          <MaintenanceRow
            standing={standing}
            selected={standing.item.id === selectedId}
            onPress={() => onOpen(standing.item.id)}
          />
        )}
        empty={<Empty icon="tool" title={t('maintenance.empty')} hint={t('maintenance.emptyHint')} />}
      />
      <Button
        label={t('maintenance.add')}
        icon="plus"
        kind={detail ? 'tinted' : 'solid'}
        onPress={onAdd}
        testID="item-add"
      />
    </>
  );
  return <SplitPage title={t('common.screens.maintenance')} list={list} detail={detail} fixed />;
}
