import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function RunContainer(): ReactElement {
  return <Page title="RunContainer">{null}</Page>;
}
