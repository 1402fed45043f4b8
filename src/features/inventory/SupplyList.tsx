import type { ReactElement } from 'react';

import { Rows } from '../../components/Card';
import { Empty } from '../../components/States';
import { t } from '../../i18n';
import type { SupplyCard } from '../../services/inventory/supplies';
import { SupplyRow } from './SupplyRow';

interface SupplyListProps {
  supplies: readonly SupplyCard[];
  onOpen: (id: number) => void;
}

export function SupplyList({ supplies, onOpen }: SupplyListProps): ReactElement {
  return (
    <Rows>
      {supplies.map((supply) => (
        <SupplyRow key={supply.id} supply={supply} onPress={() => onOpen(supply.id)} />
      ))}
      {supplies.length === 0 && (
        <Empty icon="box" title={t('inventory.empty')} hint={t('inventory.emptyHint')} />
      )}
    </Rows>
  );
}
