import type { ReactElement } from 'react';

import { FirstRows } from '../../../components/FirstRows';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { MOST_LISTED } from '../../../services/money/drawer/closing';

export function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text look="caption" tone="quiet">
      {text}
    </Text>
  );
}

/** Says so when a list was cut short. */
export function CutShort({ items }: { items: readonly unknown[] }): ReactElement | null {
  return items.length < MOST_LISTED ? null : (
    <Hint text={t('money.drawer.newestOnly', { number: MOST_LISTED })} />
  );
}

interface ListedProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

/** One of a close's lists. An empty one takes no room. */
export function Listed<Item>({ items, renderRow }: ListedProps<Item>): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <>
      <FirstRows items={items} renderRow={renderRow} empty={<></>} />
      <CutShort items={items} />
    </>
  );
}
