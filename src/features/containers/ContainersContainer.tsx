import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ContainersContainer(): ReactElement {
  return <Page title="ContainersContainer">{null}</Page>;
}
