import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { byRule } from '../../../components/fields/checks';
import { Notice } from '../../../components/Notice';
import { NO_CONTAINERS } from '../../../domain/containers/containers';
import { checkedTotal, priceItems, type Item } from '../../../domain/orders/lines';
import type { Containers, Product } from '../../../domain/records';
import type { Candidate } from '../../../domain/runs/planCandidates';
import { readContainers, typedContainers } from '../../../forms/containers/typedContainers';
import { readItems, typedItems } from '../../../forms/orders/typedItems';
import { t } from '../../../i18n';
import { ContainerCounts } from '../../containers';
import { ItemsEditor } from '../../orders';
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
    <ConfirmDialog
      title={t('runs.run.spares')}
      action={t('common.done')}
      disabled={!counts}
      onAction={() => counts && onDone(counts)}
      onClose={onClose}
    >
      <ContainerCounts label={t('runs.spares')} value={typed} onChange={setTyped} testID="spares" />
    </ConfirmDialog>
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
    <ConfirmDialog
      title={candidateName(candidate)}
      action={t('common.done')}
      disabled={!items?.length || !!error}
      onAction={() => items && onDone(items)}
      onClose={onClose}
    >
      <ItemsEditor items={typed} onChange={setTyped} products={products} />
      <Notice text={error} />
    </ConfirmDialog>
  );
}
