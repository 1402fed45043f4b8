import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function MyRunsContainer(): ReactElement {
  return <Page title="MyRunsContainer">{null}</Page>;
}
