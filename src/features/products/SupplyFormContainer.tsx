import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function SupplyFormContainer(): ReactElement {
  return <Page title="SupplyFormContainer">{null}</Page>;
}
