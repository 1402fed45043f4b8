import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function RemitContainer(): ReactElement {
  return <Page title="RemitContainer">{null}</Page>;
}
