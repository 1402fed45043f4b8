import { useState, type ReactElement } from 'react';

import { Ask } from '../../../components/Dialog';
import { byRule } from '../../../components/fields/checks';
import { Notice } from '../../../components/Notice';
import { NO_CONTAINERS, readContainers, typedContainers } from '../../../domain/containers/containers';
import { checkedTotal, priceItems, readItems, typedItems, type Item } from '../../../domain/orders/lines';
import type { Containers, Product } from '../../../domain/records';
import type { Candidate } from '../../../domain/runs/planCandidates';
import { t } from '../../../i18n';
import { ContainerCounts } from '../../containers/ContainerCounts';
import { ItemsEditor } from '../../orders/ItemsEditor';
import { candidateName } from './wording';

interface Closing<Value> {
  onDone: (value: Value) => void;
  onClose: () => void;
}

export function SparesDialog({
  spares = NO_CONTAINERS,
  onDone,
  onClose,
}: Closing<Containers> & { spares?: Containers }): ReactElement {
  const [typed, setTyped] = useState(typedContainers(spares));
  const counts = readContainers(typed);
  return (
    <Ask
      title={t('deliveries.run.spares')}
      action={t('common.done')}
      disabled={!counts}
      onAction={() => counts && onDone(counts)}
      onClose={onClose}
    >
      <ContainerCounts label={t('deliveries.spares')} value={typed} onChange={setTyped} testID="spares" />
    </Ask>
  );
}

/** Changes a suggested order before it exists. */
export function SuggestionDialog({
  candidate,
  products,
  onDone,
  onClose,
}: Closing<Item[]> & { candidate: Candidate; products: readonly Product[] }): ReactElement {
  const [typed, setTyped] = useState(typedItems(candidate.lines));
  const items = readItems(typed);
  const error = items && byRule(() => checkedTotal(priceItems(items, products, candidate.customer)))('');
  return (
    <Ask
      title={candidateName(candidate)}
      action={t('common.done')}
      disabled={!items?.length || !!error}
      onAction={() => items && onDone(items)}
      onClose={onClose}
    >
      <ItemsEditor items={typed} onChange={setTyped} products={products} />
      <Notice text={error} />
    </Ask>
  );
}
