import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ItemContainer(): ReactElement {
  return <Page title="ItemContainer">{null}</Page>;
}
