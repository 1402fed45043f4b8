import { useState, type ReactElement } from 'react';

import { t } from '../i18n';
import { Button } from './Button';
import { Card, Rows } from './Card';

const AT_FIRST = 8;
const AT_A_TAP = 50;

interface FirstRowsProps<Item> {
  items: readonly Item[];
  /** Must give the row a key. */
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** The top of a list that shares a scrolling page with other things, and a button for more of it. */
export function FirstRows<Item>({ items, renderRow, empty }: FirstRowsProps<Item>): ReactElement {
  const [shown, setShown] = useState(AT_FIRST);
  if (items.length === 0) return <Card flush>{empty}</Card>;
  const number = Math.min(AT_A_TAP, items.length - shown);
  return (
    <Rows>
      {items.slice(0, shown).map(renderRow)}
      {number > 0 && (
        <Button
          label={t('runs.showMore', { number })}
          kind="plain"
          onPress={() => setShown(shown + AT_A_TAP)}
        />
      )}
    </Rows>
  );
}
