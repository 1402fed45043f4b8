import { useState, type ReactElement, type ReactNode } from 'react';

import { IconButton } from '../../../components/Button';
import { Inline, Stack } from '../../../components/Layout';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { themed } from '../../../design/theme';
import { space } from '../../../design/tokens';
import { byArea } from '../../../domain/customers/byArea';
import { ticked } from '../../../domain/sorting';
import { t } from '../../../i18n';

export interface CheckGroup<Item> {
  key: string;
  title: string;
  members: readonly Item[];
}

export function areaGroups<Item>(
  items: readonly Item[],
  areaOf: (item: Item) => string | undefined,
): CheckGroup<Item>[] {
  return byArea(items, areaOf).map(({ key, area, members }) => ({
    key: `area-${key}`,
    title: area ?? t('runs.pick.noArea'),
    members,
  }));
}

interface ChecklistProps<Item> {
  groups: readonly CheckGroup<Item>[];
  isTicked: (item: Item) => boolean;
  onTick: (items: readonly Item[], on: boolean) => void;
  /** `end` goes inside the row, and `button` beside it. */
  describe: (item: Item) => { title: string; detail?: string; end?: ReactNode; button?: ReactNode };
  /** Groups start closed, for a long list. */
  folded?: boolean;
  /** No row for each group, where the screen has another way to tick one. */
  flat?: boolean;
  header?: ReactElement;
  empty: ReactElement;
}

type Entry<Item> = { group: CheckGroup<Item>; item?: Item };

/** Things to tick, one by one or a group at a time. Like a List, it fills its parent. */
export function Checklist<Item extends { id: string | number }>(props: ChecklistProps<Item>): ReactElement {
  const { groups, isTicked, onTick, describe, folded, flat, header, empty } = props;
  const styles = useStyles();
  const [opened, setOpened] = useState<string[]>([]);
  const isOpen = (group: CheckGroup<Item>): boolean => !folded || opened.includes(group.key);
  const entries = groups
    .filter(({ members }) => members.length > 0)
    .flatMap((group): Entry<Item>[] => [
      ...(flat ? [] : [{ group }]),
      ...(isOpen(group) ? group.members.map((item) => ({ group, item })) : []),
    ]);

  function groupRow(group: CheckGroup<Item>): ReactElement {
    const counts = { ticked: group.members.filter(isTicked).length, total: group.members.length };
    const [all, open] = [counts.ticked === counts.total, isOpen(group)];
    return (
      <Inline gap="none" style={styles.group}>
        <Stack fill>
          <Row
            title={group.title}
            detail={t('runs.pick.ticked', counts)}
            checked={all}
            onPress={() => onTick(group.members, !all)}
            testID="check-group"
          />
        </Stack>
        {folded && (
          <IconButton
            icon={open ? 'chevron-up' : 'chevron-down'}
            label={t(open ? 'runs.pick.close' : 'runs.pick.open', { area: group.title })}
            onPress={() => setOpened(ticked(opened, [group.key], !open))}
          />
        )}
      </Inline>
    );
  }

  function itemRow(item: Item): ReactElement {
    const { end, button, ...words } = describe(item);
    return (
      <Inline gap="none" style={styles.item}>
        <Stack fill>
          <Row
            {...words}
            checked={isTicked(item)}
            onPress={() => onTick([item], !isTicked(item))}
            testID="check-row"
          >
            {end}
          </Row>
        </Stack>
        {button}
      </Inline>
    );
  }

  return (
    <List
      state={{ data: entries, error: undefined, retry: () => undefined }}
      keyOf={({ group, item }) => item?.id ?? group.key}
      renderRow={({ group, item }) => (item ? itemRow(item) : groupRow(group))}
      header={header}
      empty={empty}
    />
  );
}

const useStyles = themed((colors) => ({
  group: { backgroundColor: colors.quietTint },
  item: { paddingLeft: space.sm },
}));
