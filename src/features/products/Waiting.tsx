import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Empty, Loaded, type Pending } from '../../components/States';
import { refusalText } from '../../i18n';

/** Stands in for a screen whose record is being read, could not be read, or does not exist. */
export function Waiting({ title, state }: { title: string; state: Pending<unknown> }): ReactElement {
  return (
    <Page title={title}>
      <Loaded state={state}>{() => <Empty icon="search" title={refusalText('notFound')} />}</Loaded>
    </Page>
  );
}
