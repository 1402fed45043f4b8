import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ReceivablesContainer(): ReactElement {
  return <Page title="ReceivablesContainer">{null}</Page>;
}
