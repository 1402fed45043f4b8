import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function QuickOrderContainer(): ReactElement {
  return <Page title="QuickOrderContainer">{null}</Page>;
}
