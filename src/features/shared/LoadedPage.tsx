import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Loaded, type Pending } from '../../components/States';

interface Props<Data> {
  title: string;
  state: Pending<Data>;
  children: (data: Data) => ReactElement;
}

/** Keeps the top bar and the way back while a whole screen waits for its record. */
export function LoadedPage<Data>({ title, state, children }: Props<Data>): ReactElement {
  if (state.data !== undefined) return children(state.data);
  return (
    <Page title={title}>
      <Loaded state={state}>{() => null}</Loaded>
    </Page>
  );
}
