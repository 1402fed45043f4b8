import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ProductsContainer(): ReactElement {
  return <Page title="ProductsContainer">{null}</Page>;
}
