import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ServiceFormContainer(): ReactElement {
  return <Page title="ServiceFormContainer">{null}</Page>;
}
