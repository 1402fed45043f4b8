import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function CheckDataContainer(): ReactElement {
  return <Page title="CheckDataContainer">{null}</Page>;
}
