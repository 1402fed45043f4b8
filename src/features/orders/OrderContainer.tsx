import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function OrderContainer(): ReactElement {
  return <Page title="OrderContainer">{null}</Page>;
}
