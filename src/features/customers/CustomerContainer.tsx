import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function CustomerContainer(): ReactElement {
  return <Page title="CustomerContainer">{null}</Page>;
}
