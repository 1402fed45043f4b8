import type { ReactElement } from 'react';

import { Page } from './Page';
import { Loaded, NotFound, type ReadState } from './States';

interface Props<Data> {
  title: string;
  state: ReadState<Data>;
}

/** Keeps the top bar and the way back while a screen's record is being read, cannot be, or does not exist. */
export function AbsentPage({ title, state }: Props<unknown>): ReactElement {
  return (
    <Page title={title}>
      <Loaded state={state}>{() => <NotFound />}</Loaded>
    </Page>
  );
}

export function LoadedPage<Data>({
  children,
  ...page
}: Props<Data> & { children: (data: Data) => ReactElement }): ReactElement {
  return page.state.data === undefined ? <AbsentPage {...page} /> : children(page.state.data);
}
